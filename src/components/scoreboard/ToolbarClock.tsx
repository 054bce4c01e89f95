import type {ReactElement} from 'react';
import {DAY_MS} from '../../domain/common/dates';
import type {ToolbarPosition} from '../../domain/games/boardLayout';
import type {Game} from '../../domain/games/game';
import {EXTRA_TURN_COUNT, type RoundClock} from '../../domain/games/match';
import type {MatchResult} from '../../domain/games/matchResult';
import {
  formatElapsedTime,
  formatRemainingTime,
  getElapsedMs,
  isRoundOver,
  isTimeCalled,
} from '../../domain/games/roundClock';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';

const SHAPE_STYLES = {
  row: {className: 'min-h-12 min-w-[88px] px-2.5', fontSize: 24},
  column: {className: 'mx-1 min-h-14 py-1', fontSize: 21},
  quadrant: {className: 'min-w-36 px-4 pb-2 pt-1', fontSize: 40},
};

function formatGameTime(startedAt: string, clock: RoundClock | null, at: string): string {
  if (!clock) {
    const elapsedMs = getElapsedMs(startedAt, at);
    return elapsedMs < DAY_MS
      ? formatElapsedTime(elapsedMs)
      : `${Math.floor(elapsedMs / DAY_MS)} d`;
  }
  if (!isTimeCalled(clock, at)) {
    return formatRemainingTime(clock, at);
  }
  return clock.endedTurnCount === 0 || isRoundOver(clock)
    ? 'Time'
    : `Turn ${clock.endedTurnCount}/${EXTRA_TURN_COUNT}`;
}

/** The target or the match score. `matchResult` is present in a best of three. */
export function getClockCaptionParts(
  game: Game,
  clock: RoundClock | null,
  matchResult: MatchResult | undefined,
): string[] {
  if (clock?.pausedAt) {
    return ['Paused'];
  }
  return matchResult
    ? [`Game ${matchResult.games.length}`, matchResult.winCounts.join('–')]
    : [`First to ${game.targetScore}`];
}

export interface ToolbarClockProps {
  startedAt: string;
  clock: RoundClock | null;
  isTimeUp: boolean;
  captionParts: string[];
  shape: ToolbarPosition['shape'];
  onPress: () => void;
}

/** The elapsed time, or the round's countdown and then its extra turns. */
export function ToolbarClock({
  startedAt,
  clock,
  isTimeUp,
  captionParts,
  shape,
  onPress,
}: ToolbarClockProps): ReactElement {
  const time = useCurrentTime(at => formatGameTime(startedAt, clock, at));
  const {className, fontSize} = SHAPE_STYLES[shape];
  return (
    <Touchable
      aria-label={`${isTimeUp ? 'Extra turns' : 'Game options'}: ${time}, ${captionParts.join(', ')}`}
      onPress={onPress}
      className={`items-center justify-center rounded-xl ${className} ${isTimeUp ? 'bg-errorContainer' : 'bg-surface'}`}>
      <AppText
        variant="figure"
        color={isTimeUp ? 'error' : 'text'}
        allowFontScaling={false}
        numberOfLines={1}
        style={{fontSize: isTimeUp ? fontSize * 0.85 : fontSize, fontVariant: ['tabular-nums']}}>
        {time}
      </AppText>
      <AppText
        variant="small"
        color="textMuted"
        allowFontScaling={false}
        className="-mt-0.5 text-center">
        {captionParts.join(shape === 'column' ? '\n' : ' · ')}
      </AppText>
    </Touchable>
  );
}
