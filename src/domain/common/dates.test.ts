import {formatDuration, formatRelativeDay} from './dates';

const NOW = new Date(2027, 0, 11, 0, 5);

it.each([
  [new Date(2027, 0, 11, 0, 1), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), 'Fri'],
  [new Date(2027, 0, 4), 'Jan 4'],
  [new Date(2026, 11, 24), 'Dec 24, 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDay(date.toISOString(), NOW)).toBe(expectedText);
});

it.each([
  [18 * 60_000, '18 min'],
  [65 * 60_000, '1 h 5 min'],
  [-60_000, '0 min'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
