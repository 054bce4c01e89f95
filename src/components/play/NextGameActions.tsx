import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStores} from '../../context/AppContext';
import {findChoosingSide, findGameToFollow} from '../../domain/games/matchResult';
import {endRound, isTimeCalled} from '../../domain/games/roundClock';
import {getSideName, getSides} from '../../domain/games/sides';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useGameStart} from '../../hooks/useGameStart';
import {useMatch, useMatchResult} from '../../hooks/useMatch';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';

interface NextGameActionsProps {
  matchId: string;
}

/** Starts the next game of a match in one tap. Renders only between two games. */
export function NextGameActions({matchId}: NextGameActionsProps): ReactElement | null {
  const {startNextGame, updateClock} = useStores().game;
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
        <Button
          label="End match"
          icon="flag-checkered"
          onPress={() => updateClock(matchId, endRound)}
        />
      </View>
    );
  }
  if (!choosingSide) {
    return (
      <Button
        label={`Start ${gameLabel.toLowerCase()}`}
        icon="play"
        onPress={() => startGame(previousGame.firstSeat)}
      />
    );
  }
  return (
    <View className="gap-2">
      <AppText variant="label" className="text-center">
        {gameLabel}: {getSideName(choosingSide)}{' '}
        {choosingSide.players.length === 1 ? 'chooses' : 'choose'} who goes first
      </AppText>
      <View className="flex-row gap-2">
        {getSides(previousGame).map(side => (
          <Button
            key={side.seat}
            label={`${getSideName(side)} first`}
            icon="play"
            variant={side.seat === choosingSide.seat ? 'primary' : 'secondary'}
            className="flex-1"
            onPress={() => startGame(side.seat)}
          />
        ))}
      </View>
    </View>
  );
}
