import {expect, it} from 'vitest';
import {buildFeedback} from '../../test/builders.js';
import {formatFeedback} from './formatFeedback.js';

function formatLines(overrides: object) {
  const receivedAt = new Date('2027-01-11T08:00:00Z');
  return formatFeedback({...buildFeedback({id: 'ID', ...overrides}), receivedAt}).split('\n');
}

it('indents each line of the message under a header', () => {
  expect(formatLines({message: 'First 🎲\r\nSecond'})).toEqual([
    '2027-01-11T08:00:00.000Z  bug  app "1.0.0"  ID',
    '    First 🎲',
    '    Second',
  ]);
});

it.each([
  ['ESC', '\u001b[2J', '\\u001b[2J'],
  ['the one-byte CSI', '\u009b2J', '\\u009b2J'],
  ['a carriage return', 'a\rb', 'a\\u000db'],
  ['a right-to-left override', 'a\u202eb', 'a\\u202eb'],
])('escapes %s', (_name, message, expected) => {
  expect(formatLines({message})[1]).toBe(`    ${expected}`);
});

it('keeps an appVersion with control characters on the header line', () => {
  expect(formatLines({appVersion: '1\n\u009b'})[0]).toContain('app "1\\n\\u009b"  ID');
});
