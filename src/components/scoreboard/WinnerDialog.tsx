import type {ReactElement} from 'react';
import {createOutcome} from '../../domain/games/ending';
import {formatScores, formatWin, getLead, getSide, getSideName} from '../../domain/games/sides';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {Icon} from '../common/Icon';
import {WinnerHeader} from './WinnerHeader';
import type {SeatPromptProps} from './seatPrompt';

/** For a side at or above the target. Without a strict lead, the rules say that play goes on. */
export function WinnerDialog({game, seat, rotation, actions}: SeatPromptProps): ReactElement {
  const side = getSide(game, seat);
  const lead = getLead(game, seat);
  const dialogProps = {rotation, closesOnBackdrop: false, onClose: actions.closePrompt};
  const confirmWinner = (): void => actions.endGame(createOutcome(game, seat));

  if (lead > 0) {
    return (
      <Dialog
        {...dialogProps}
        title={`${formatWin(side)}!`}
        message={formatScores(game, seat)}
        header={<WinnerHeader side={side} />}>
        <Button label="Confirm winner" onPress={confirmWinner} />
        <Button label="Keep playing" variant="secondary" onPress={actions.closePrompt} />
      </Dialog>
    );
  }
  return (
    <Dialog
      {...dialogProps}
      title={lead === 0 ? 'The score is tied' : 'Not in the lead'}
      message={`${getSideName(side)} reached ${side.score}, but a win needs the lead. Play goes on.`}
      header={<Icon name="scale-balance" size={40} color="winner" />}>
      <Button label="Keep playing" onPress={actions.closePrompt} />
      <Button label="Confirm winner" variant="secondary" onPress={confirmWinner} />
    </Dialog>
  );
}
