import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStores} from '../../context/AppContext';
import {createRange} from '../../domain/common/lists';
import type {Game} from '../../domain/games/game';
import {EXTRA_TURN_COUNT, type RoundClock} from '../../domain/games/match';
import {
  changeEndedTurnCount,
  isRoundOver,
  proposeOutcomeAtTime,
} from '../../domain/games/roundClock';
import {formatScores, formatWin, getSide} from '../../domain/games/sides';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Icon} from '../common/Icon';
import {WinnerHeader} from './WinnerHeader';
import type {BoardActions} from './useBoardActions';

/** Turn 0 is the one in which time was called. */
function TurnMarkers({currentTurn}: {currentTurn: number}): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-2">
      {createRange(EXTRA_TURN_COUNT + 1).map(turn => {
        const color = turn === currentTurn ? 'error' : 'textMuted';
        return (
          <View
            key={turn}
            className={`h-11 w-11 items-center justify-center rounded-full border-2 ${turn === currentTurn ? 'border-error bg-errorContainer' : 'border-border'}`}>
            {turn < currentTurn ? (
              <Icon name="check" color={color} />
            ) : (
              <AppText variant="figure" color={color}>
                {turn}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface TimeDialogProps {
  game: Game;
  matchId: string;
  clock: RoundClock;
  actions: BoardActions;
}

/** Counts the turns after time is called, then proposes the result. */
export function TimeDialog({game, matchId, clock, actions}: TimeDialogProps): ReactElement {
  const {updateClock} = useStores().game;
  const currentTurn = clock.endedTurnCount;
  // Counts from the rendered `clock`, so that a double tap ends one turn.
  const changeTurn = (delta: 1 | -1): void =>
    updateClock(matchId, () => changeEndedTurnCount(clock, delta));
  const secondaryButtons = (
    <View className="flex-row gap-2">
      {currentTurn > 0 && (
        <Button
          label="Previous turn"
          variant="text"
          isCompact
          className="flex-1"
          onPress={() => changeTurn(-1)}
        />
      )}
      <Button
        label="Game options"
        variant="text"
        isCompact
        className="flex-1"
        onPress={() => actions.openPrompt({kind: 'options'})}
      />
    </View>
  );

  if (isRoundOver(clock)) {
    const outcome = proposeOutcomeAtTime(game);
    const winner = outcome.winnerSeat === null ? null : getSide(game, outcome.winnerSeat);
    return (
      <Dialog
        key="result"
        title={winner ? `${formatWin(winner)} at time` : 'A draw at time'}
        message={`${formatScores(game, winner?.seat ?? 0)}. A lead of 2 or more wins the game.`}
        header={
          winner ? (
            <WinnerHeader side={winner} />
          ) : (
            <Icon name="scale-balance" size={40} color="winner" />
          )
        }
        onClose={actions.closePrompt}>
        <Button label="Confirm result" onPress={() => actions.endGame(outcome)} />
        <Button label="Back to the board" variant="secondary" onPress={actions.closePrompt} />
        {secondaryButtons}
      </Dialog>
    );
  }

  function endTurn(): void {
    changeTurn(1);
    if (currentTurn < EXTRA_TURN_COUNT) {
      actions.closePrompt();
    }
  }

  return (
    <Dialog
      key="turns"
      title={currentTurn === 0 ? 'Time is up' : `Extra turn ${currentTurn} of ${EXTRA_TURN_COUNT}`}
      message={
        currentTurn === 0
          ? 'Finish this turn, then play three more. Tap the clock when a turn ends.'
          : undefined
      }
      header={<TurnMarkers currentTurn={currentTurn} />}
      onClose={actions.closePrompt}>
      <Button
        label={
          currentTurn < EXTRA_TURN_COUNT
            ? `Start extra turn ${currentTurn + 1}`
            : 'End the last turn'
        }
        onPress={endTurn}
      />
      <Button label="Back to the board" variant="secondary" onPress={actions.closePrompt} />
      {secondaryButtons}
    </Dialog>
  );
}
