import {getMessageError, normalizeMessage} from './feedback';

it.each([
  ['🎲'.repeat(9), 'Write at least 10 characters'],
  ['🎲'.repeat(10), null],
  ['🎲'.repeat(2000), null],
  ['🎲'.repeat(2001), '1 character too many'],
])('counts an emoji as one character (case %#)', (message, expectedError) => {
  expect(getMessageError(message)).toBe(expectedError);
});

it('removes NUL and a lone surrogate but keeps an emoji', () => {
  expect(normalizeMessage(' a\0b\ud83c🎲 ')).toBe('ab🎲');
});
