import {getNameKey} from '../../../common/text';
import type {Heading} from '../deckReading';

/** `cardType` is a heading such as "Spells", which subdivides the main deck or the side deck. */
export type HeadingKind = NonNullable<Heading> | 'cardType';

const HEADING_PATTERNS: [RegExp, HeadingKind][] = [
  [/^(champion)?legends?$/, 'legend'],
  [/^((extra|additional)legends?|maybe(board)?|considering|tokens?)$/, 'excluded'],
  [/^(chosen)?champ(ion)?(unit)?$/, 'champion'],
  [/^main(deck|board)?$|^deck(list)?$/, 'main'],
  [/^runes?(pool|deck)?$/, 'rune'],
  [/^battlefields?$|^bfs?$/, 'battlefield'],
  [/^side(deck|board)?$|^sb$/, 'side'],
  [/^(champions|championunits|units?|(signature)?spells?|gears?)$/, 'cardType'],
];

const CARD_COUNT = /x?\d+x?(cards?)?/g;

/** Reads "Main Deck:", "[main]", "~~Mainboard~~", "Runes (12)" or "3 Battlefields". */
export function parseHeading(text: string): HeadingKind | undefined {
  const key = getNameKey(text).replace(CARD_COUNT, '');
  return HEADING_PATTERNS.find(([pattern]) => pattern.test(key))?.[1];
}

/** Splits "Legend: Name" or "Runes - 6 Fury" into the heading and the text after it. */
export function splitHeading(line: string): {kind?: HeadingKind; rest: string} {
  const separator = /[:,\]\t=]| [-–—] /.exec(line);
  const inlineKind = separator ? parseHeading(line.slice(0, separator.index)) : undefined;
  const lineKind = parseHeading(line);
  if (lineKind || !separator || !inlineKind) {
    return {kind: lineKind, rest: lineKind ? '' : line};
  }
  return {kind: inlineKind, rest: line.slice(separator.index + separator[0].length)};
}

export function applyHeading(currentHeading: Heading, kind: HeadingKind | undefined): Heading {
  if (kind === 'cardType') {
    return currentHeading === 'side' ? 'side' : 'main';
  }
  return kind ?? currentHeading;
}
