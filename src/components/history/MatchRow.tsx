import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Game} from '../../domain/games/game';
import type {Match} from '../../domain/games/match';
import {getMatchResult, getMatchSides} from '../../domain/games/matchResult';
import {getSide, isWinningSeat, type Side} from '../../domain/games/sides';
import {getStatusLabel, rankSides} from '../../domain/games/standings';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {ResultRow} from './ResultRow';

interface MatchGameButtonProps {
  game: Game;
  gameNumber: number;
  /** In the order of the match's row. */
  sides: readonly Side[];
  isDisabled: boolean;
}

function MatchGameButton({
  game,
  gameNumber,
  sides,
  isDisabled,
}: MatchGameButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const label = getStatusLabel(game) ?? `Game ${gameNumber}`;
  const scores = sides.map(({seat}) => getSide(game, seat).score);
  return (
    <Touchable
      aria-label={`${label}, ${scores.join('–')}`}
      disabled={isDisabled}
      onPress={() => navigation.navigate('GameDetail', {gameId: game.id})}
      className="min-h-11 grow justify-center">
      <View className="min-h-8 flex-row items-center justify-center gap-1.5 rounded-lg bg-surfaceRaised px-2">
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
        <AppText variant="figure" color="textMuted" style={{fontSize: 16}}>
          {sides.map(({seat}, index) => (
            <AppText
              key={seat}
              variant="figure"
              color={isWinningSeat(game, seat) ? 'text' : 'textMuted'}
              style={{fontSize: 16}}>
              {`${index === 0 ? '' : '–'}${scores[index]}`}
            </AppText>
          ))}
        </AppText>
      </View>
    </Touchable>
  );
}

interface MatchRowProps {
  match: Match;
  games: readonly Game[];
  isDisabled: boolean;
}

/** A best of three: the games won by each side, above the score of each game. */
export function MatchRow({match, games, isDisabled}: MatchRowProps): ReactElement {
  const navigation = useAppNavigation();
  const result = getMatchResult(match, games);
  const sides = rankSides(getMatchSides(result), result.winnerSeat);
  return (
    <View>
      <ResultRow
        sides={sides}
        hasWinner={result.winnerSeat !== null}
        caption="Best of 3"
        isDisabled={isDisabled}
        status={getStatusLabel(result)}
        onPress={() => navigation.navigate('MatchSummary', {matchId: match.id})}
      />
      <View className="-mt-1.5 flex-row flex-wrap gap-x-1.5 px-3 pb-1.5">
        {result.games.map((game, index) => (
          <MatchGameButton
            key={game.id}
            game={game}
            gameNumber={index + 1}
            sides={sides}
            isDisabled={isDisabled}
          />
        ))}
      </View>
    </View>
  );
}
