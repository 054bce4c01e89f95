import type {ReactElement} from 'react';
import type {Game} from '../../domain/games/game';
import {getMatchSides, type MatchResult} from '../../domain/games/matchResult';
import {getSideName} from '../../domain/games/sides';
import {rankSides} from '../../domain/games/standings';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';

function describeMatchScore(result: MatchResult): string {
  const [leader, other] = rankSides(getMatchSides(result), result.winnerSeat);
  const score = `${leader.score}–${other.score}`;
  if (result.status === 'abandoned') {
    return `Match abandoned at ${score}`;
  }
  if (result.status === 'finished') {
    return result.winnerSeat === null
      ? `Match drawn ${score}`
      : `${getSideName(leader)} won the match ${score}`;
  }
  const verb = leader.players.length === 1 ? 'leads' : 'lead';
  return leader.score === other.score
    ? `Match tied ${score}`
    : `${getSideName(leader)} ${verb} ${score}`;
}

interface MatchScoreRowProps {
  game: Game;
  result: MatchResult;
  onPress?: () => void;
}

/** The standing of the best of three that `game` belongs to. */
export function MatchScoreRow({game, result, onPress}: MatchScoreRowProps): ReactElement {
  const gameNumber = result.games.findIndex(({id}) => id === game.id) + 1;
  return (
    <ListGroup>
      <ListRow
        icon="trophy"
        title={describeMatchScore(result)}
        subtitle={`Best of three · game ${gameNumber}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}
