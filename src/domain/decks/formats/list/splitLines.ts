import type {SourceLine} from '../deckReading';
import {joinWrappedCodes} from './simulatorCodes';

export const MAX_LINE_COUNT = 500;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** NUL padding, the soft hyphen, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS = /[\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WIDE_SPACES = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
/** "[1/11/27, 10:32] Sam: " or "1/11/27, 10:32 - Sam: ", as messengers copy a message. */
const MESSAGE_PREFIX = /^\[?[\d/., -]{0,12}\d:\d\d[\d:/.,apm ]{0,16}(?:\]| -) [^:]{1,30}: ?/i;
const MARKDOWN_LINK_TARGET = /\]\(<?https?:[^\s)]{1,300}\)/g;
/** ":fury:" or "<:fury:1234>", as Discord copies a custom emoji. */
const EMOJI_CODE = /(^|\s)<?a?:[a-z]\w{1,31}:(\d+>)?/gi;
const LIST_NUMBER = /^[>\s]*\(?(\d{1,3})[.)]\s/;
/** The gap before "3 Name" or "Sideboard:" in a list that lost its line breaks. */
const LOST_LINE_BREAK =
  / (?=\d{1,2}x? [a-z](?![a-z]*:)|(?:legend|champion|main ?deck|main|battlefields|rune pool|runes|sideboard|side):)/i;
const RUN_ON_START = /^\W*(\d|legend:)/i;
const MIN_RUN_ON_SEGMENT_COUNT = 6;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(WIDE_SPACES, ' ');
}

/** "3. Name" is three copies, unless all such numbers count upward as a list's numbers do. */
function removeListNumbers(lines: string[]): string[] {
  const numbers = lines.flatMap(line => LIST_NUMBER.exec(line)?.slice(1).map(Number) ?? []);
  const countsUpward = numbers.every(
    (number, index) => number === 1 || number === numbers[index - 1] + 1,
  );
  return lines.map(line => {
    const rest = line.replace(LIST_NUMBER, '');
    const hasOwnQty = /^\W*x?\d|[x×] ?\d+\W*$/i.test(rest.slice(0, 200));
    return countsUpward || hasOwnQty ? rest : line;
  });
}

function splitRunOnLine(line: string): string[] {
  const segments = RUN_ON_START.test(line) ? line.split(LOST_LINE_BREAK) : [];
  return segments.length >= MIN_RUN_ON_SEGMENT_COUNT ? segments : [line];
}

/**
 * The lines of `text` that are not blank, without what a chat or an editor adds to them.
 * `null` when there are more than MAX_LINE_COUNT.
 */
export function splitLines(text: string): SourceLine[] | null {
  const lines = text
    .split(LINE_BREAK)
    .map((line, index) => ({lineNumber: index + 1, text: line.trim()}))
    .filter(line => line.text !== '');
  if (lines.length > MAX_LINE_COUNT) {
    return null;
  }
  const texts = lines.map(line =>
    line.text
      .replace(MESSAGE_PREFIX, '')
      .replace(MARKDOWN_LINK_TARGET, ']')
      .replace(EMOJI_CODE, '$1'),
  );
  const segments = removeListNumbers(joinWrappedCodes(texts)).flatMap((line, index) =>
    splitRunOnLine(line).map(segment => ({...lines[index], text: segment.trim()})),
  );
  return segments.length > MAX_LINE_COUNT ? null : segments;
}
