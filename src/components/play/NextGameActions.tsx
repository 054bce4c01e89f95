import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStores} from '../../context/AppContext';
import {
  findChoosingSide,
  findGameToFollow,
  type MatchResult,
  getMatchSides,
} from '../../domain/games/matchResult';
import {isTimeCalled} from '../../domain/games/roundClock';
import {formatWin, getSideName, getSides, type Side} from '../../domain/games/sides';
import {rankSides} from '../../domain/games/standings';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useGameStart} from '../../hooks/useGameStart';
import {useMatch, useMatchResult} from '../../hooks/useMatch';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/ConfirmDialog';

function formatChoice(side: Side): string {
  return `${getSideName(side)} ${side.players.length === 1 ? 'chooses' : 'choose'} who goes first`;
}

function formatEarlyResult(result: MatchResult): string {
  const [leader, runnerUp] = rankSides(getMatchSides(result), null);
  const score = `${leader.score}–${runnerUp.score}`;
  return leader.score === runnerUp.score
    ? `It counts as a ${score} draw.`
    : `${formatWin(leader)} it ${score}.`;
}

interface NextGameActionsProps {
  matchId: string;
}

/** Starts the next game of a match in one tap, or ends the match. Renders only between two games. */
export function NextGameActions({matchId}: NextGameActionsProps): ReactElement | null {
  const {startNextGame, endMatch} = useStores().game;
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const openGame = useGameStart();
  const clock = useMatch(matchId)?.clock;
  const result = useMatchResult(matchId);
  const isTimeUp = useCurrentTime(at => Boolean(clock && isTimeCalled(clock, at)));
  const previousGame = result && findGameToFollow(result);
  if (!previousGame) {
    return null;
  }

  const gameLabel = `Game ${result.games.length + 1}`;
  const choosingSide = findChoosingSide(previousGame);
  const startGame = (firstSeat: number | null): Promise<void> =>
    openGame(() => startNextGame(previousGame, firstSeat));

  if (isTimeUp) {
    return (
      <View className="gap-2">
        <AppText variant="label" className="text-center">
          Time is up, so no new game starts
        </AppText>
        <Button label="End match" icon="flag-checkered" onPress={() => endMatch(matchId)} />
      </View>
    );
  }
  return (
    <View>
      <View className="flex-row items-center gap-1">
        <AppText variant="label" className="flex-1 py-1.5">
          {gameLabel}: {choosingSide ? formatChoice(choosingSide) : 'same order after a draw'}
        </AppText>
        <Button
          label="End match"
          variant="text"
          isCompact
          className="-mr-3"
          onPress={() => setIsConfirmingEnd(true)}
        />
      </View>
      {choosingSide ? (
        <View className="flex-row gap-2">
          {getSides(previousGame).map(side => (
            <Button
              key={side.seat}
              label={`${getSideName(side)} first`}
              icon="play"
              variant={side.seat === choosingSide.seat ? 'primary' : 'secondary'}
              isCompact
              className="flex-1"
              onPress={() => startGame(side.seat)}
            />
          ))}
        </View>
      ) : (
        <Button
          label={`Start ${gameLabel.toLowerCase()}`}
          icon="play"
          onPress={() => startGame(previousGame.firstSeat)}
        />
      )}
      {isConfirmingEnd && (
        <ConfirmDialog
          title="End the match here?"
          message={formatEarlyResult(result)}
          confirmLabel="Confirm result"
          onConfirm={() => endMatch(matchId)}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </View>
  );
}
