import {buildGame, buildRoundClock, getTimeAfter} from '../../../test/fixtures/games';
import {MINUTE_MS} from '../common/dates';
import {
  changeEndedTurnCount,
  formatClockTime,
  getRemainingMs,
  isRoundOver,
  pauseClock,
  proposeOutcomeAtTime,
  resumeClock,
  setRoundLength,
} from './roundClock';

describe('getRemainingMs', () => {
  it.each([
    [15, 45],
    [90, 0],
    [-10, 60],
  ])('is, %i minutes after the start, %i minutes', (minuteCount, expected) => {
    expect(getRemainingMs(buildRoundClock(), getTimeAfter(minuteCount))).toBe(expected * MINUTE_MS);
  });

  it('is constant during a pause', () => {
    const clock = pauseClock(buildRoundClock(), getTimeAfter(10));

    expect(getRemainingMs(clock, getTimeAfter(500))).toBe(50 * MINUTE_MS);
  });

  it('leaves out a pause that has ended', () => {
    const clock = resumeClock(pauseClock(buildRoundClock(), getTimeAfter(10)), getTimeAfter(15));

    expect(getRemainingMs(clock, getTimeAfter(20))).toBe(45 * MINUTE_MS);
  });
});

it('keeps the first instant when paused twice', () => {
  const clock = pauseClock(pauseClock(buildRoundClock(), getTimeAfter(10)), getTimeAfter(20));

  expect(clock.pausedAt).toBe(getTimeAfter(10));
});

it('does not pause after time is called', () => {
  expect(pauseClock(buildRoundClock(), getTimeAfter(61)).pausedAt).toBeNull();
});

it('restarts the extra turns when an extension puts time back', () => {
  expect(
    setRoundLength(buildRoundClock({endedTurnCount: 2}), 65, getTimeAfter(62)).endedTurnCount,
  ).toBe(0);
});

it.each([
  [2, false],
  [3, true],
  [4, true],
])('ends the round with the turn after %i ended turns: %s', (endedTurnCount, expected) => {
  expect(isRoundOver(changeEndedTurnCount(buildRoundClock({endedTurnCount}), 1))).toBe(expected);
});

it.each([
  [[3, 5], 1],
  [[5, 4], null],
  [[4, 4], null],
  [[6, 2, 5], null],
])('proposes at time, for scores %j, winnerSeat %s', (scores, winnerSeat) => {
  expect(proposeOutcomeAtTime(buildGame({scores}))).toEqual({
    status: 'finished',
    winnerSeat,
    endReason: 'time',
  });
});

it.each([
  [5, '0:05'],
  [3600, '60:00'],
  [6129, '1:42:09'],
])('formats %i seconds as %s', (secondCount, expected) => {
  expect(formatClockTime(secondCount)).toBe(expected);
});
