import {MINUTE_MS} from '../common/dates';
import type {GameOutcome} from './ending';
import type {Game} from './game';
import {EXTRA_TURN_COUNT, type RoundClock} from './match';
import {getLead, getSides} from './sides';

export const DEFAULT_ROUND_MINUTES = 60;
export const MIN_ROUND_MINUTES = 5;
export const MAX_ROUND_MINUTES = 180;

const WINNING_LEAD_AT_TIME = 2;
/** The turn in which time is called, then the extra turns. */
const FINAL_TURN_COUNT = EXTRA_TURN_COUNT + 1;

export function startRoundClock(minuteCount: number, at: string): RoundClock {
  return {
    startedAt: at,
    durationMs: minuteCount * MINUTE_MS,
    pausedMs: 0,
    pausedAt: null,
    endedTurnCount: 0,
  };
}

/** Never negative, also when the device's time was set back between the two instants. */
export function getElapsedMs(from: string, to: string): number {
  return Math.max(0, Date.parse(to) - Date.parse(from));
}

export function getRemainingMs(clock: RoundClock, at: string): number {
  const runningMs = Math.max(
    0,
    getElapsedMs(clock.startedAt, clock.pausedAt ?? at) - clock.pausedMs,
  );
  return Math.max(0, clock.durationMs - runningMs);
}

export function isTimeCalled(clock: RoundClock, at: string): boolean {
  return getRemainingMs(clock, at) === 0;
}

export function pauseClock(clock: RoundClock, at: string): RoundClock {
  return clock.pausedAt !== null || isTimeCalled(clock, at) ? clock : {...clock, pausedAt: at};
}

export function resumeClock(clock: RoundClock, at: string): RoundClock {
  return clock.pausedAt === null
    ? clock
    : {...clock, pausedMs: clock.pausedMs + getElapsedMs(clock.pausedAt, at), pausedAt: null};
}

/** An extension that puts time back on the clock also restarts the count of extra turns. */
export function setRoundLength(clock: RoundClock, minuteCount: number, at: string): RoundClock {
  const adjustedClock = {
    ...clock,
    durationMs: minuteCount * MINUTE_MS,
    initialDurationMs: clock.initialDurationMs ?? clock.durationMs,
  };
  return isTimeCalled(adjustedClock, at) ? adjustedClock : {...adjustedClock, endedTurnCount: 0};
}

export function changeEndedTurnCount(clock: RoundClock, delta: 1 | -1): RoundClock {
  const endedTurnCount = Math.min(FINAL_TURN_COUNT, Math.max(0, clock.endedTurnCount + delta));
  return {...clock, endedTurnCount};
}

export function isRoundOver(clock: RoundClock): boolean {
  return clock.endedTurnCount === FINAL_TURN_COUNT;
}

/** After the extra turns, a lead of 2 or more wins the game; anything less is a draw. */
export function proposeOutcomeAtTime(game: Game): GameOutcome {
  const leader = getSides(game).find(({seat}) => getLead(game, seat) >= WINNING_LEAD_AT_TIME);
  return {status: 'finished', winnerSeat: leader?.seat ?? null, endReason: 'time'};
}

/** "41:08", or "1:42:09" from 100 minutes on. */
export function formatClockTime(secondCount: number): string {
  const minuteCount = Math.floor(secondCount / 60);
  const seconds = padToTwoDigits(secondCount % 60);
  return minuteCount < 100
    ? `${minuteCount}:${seconds}`
    : `${Math.floor(minuteCount / 60)}:${padToTwoDigits(minuteCount % 60)}:${seconds}`;
}

export function formatElapsedTime(elapsedMs: number): string {
  return formatClockTime(Math.floor(elapsedMs / 1000));
}

/** Rounds up, so that it reads 0:00 only once time is called. */
export function formatRemainingTime(clock: RoundClock, at: string): string {
  return formatClockTime(Math.ceil(getRemainingMs(clock, at) / 1000));
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
