import type {ReactElement} from 'react';
import {useServices, useStores} from '../../context/AppContext';
import {MINUTE_MS} from '../../domain/common/dates';
import {setTargetScore} from '../../domain/games/edits';
import type {Game} from '../../domain/games/game';
import type {Match, RoundClock} from '../../domain/games/match';
import {
  formatRemainingTime,
  isTimeCalled,
  pauseClock,
  resumeClock,
  setRoundLength,
} from '../../domain/games/roundClock';
import {resolveFirstSeat} from '../../domain/games/setup';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {Button} from '../common/Button';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import {FirstPlayerField} from '../play/FirstPlayerField';
import {RoundLengthRow, TargetScoreRow} from '../play/GameOptionRows';
import type {BoardActions} from './useBoardActions';

interface RoundClockRowsProps {
  matchId: string;
  clock: RoundClock;
}

function RoundClockRows({matchId, clock}: RoundClockRowsProps): ReactElement {
  const {updateClock} = useStores().game;
  const remainingTime = useCurrentTime(at => formatRemainingTime(clock, at));
  const isTimeUp = useCurrentTime(at => isTimeCalled(clock, at));
  const isPaused = clock.pausedAt !== null;
  return (
    <ListGroup>
      <ListRow
        icon="timer-outline"
        title="Round clock"
        subtitle={`${remainingTime} left`}
        trailing={
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            accessibilityLabel={isPaused ? 'Resume clock' : 'Pause clock'}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'primary' : 'secondary'}
            isCompact
            isDisabled={isTimeUp && !isPaused}
            className="min-w-28"
            onPress={() => updateClock(matchId, isPaused ? resumeClock : pauseClock)}
          />
        }
      />
      <RoundLengthRow
        value={clock.durationMs / MINUTE_MS}
        step={1}
        onChange={minuteCount =>
          updateClock(matchId, (current, at) => setRoundLength(current, minuteCount, at))
        }
      />
    </ListGroup>
  );
}

interface GameOptionsSheetProps {
  game: Game;
  match: Match | undefined;
  actions: BoardActions;
}

export function GameOptionsSheet({game, match, actions}: GameOptionsSheetProps): ReactElement {
  const {getRandomBytes} = useServices();
  return (
    <Sheet title="Game options" onClose={actions.closePrompt}>
      {match?.clock && <RoundClockRows matchId={match.id} clock={match.clock} />}
      <ListGroup>
        <TargetScoreRow
          value={game.targetScore}
          onChange={targetScore =>
            actions.editGame(current => setTargetScore(current, targetScore))
          }
        />
        <FirstPlayerField
          players={game.players}
          value={game.firstSeat}
          onChange={choice =>
            actions.editGame(current => ({
              ...current,
              firstSeat: resolveFirstSeat(choice, game.playerCount, getRandomBytes),
            }))
          }
        />
      </ListGroup>
    </Sheet>
  );
}
