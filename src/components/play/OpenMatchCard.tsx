import type {ReactElement} from 'react';
import {findGameToFollow, getMatchSides} from '../../domain/games/matchResult';
import {useMatchResult} from '../../hooks/useMatch';
import {NextGameActions} from './NextGameActions';
import {ScoreHero} from './ScoreHero';

interface OpenMatchCardProps {
  matchId: string;
  height: number;
}

/** Renders only while the match is between two games. */
export function OpenMatchCard({matchId, height}: OpenMatchCardProps): ReactElement | null {
  const result = useMatchResult(matchId);
  return result && findGameToFollow(result) ? (
    <ScoreHero sides={getMatchSides(result)} height={height}>
      <NextGameActions matchId={matchId} />
    </ScoreHero>
  ) : null;
}
