import {foldText} from '../../../common/text';
import type {Heading} from '../deckReading';

/** `cardType` is a heading such as "Spells", which subdivides the current section. */
export type HeadingKind = NonNullable<Heading> | 'cardType';

const HEADING_PATTERNS: [RegExp, HeadingKind][] = [
  [/^(champion)?legends?$/, 'legend'],
  [/^((extra|additional)legends?|maybe(board)?|considering|cuts?|tokens?)$/, 'excluded'],
  [/^(chosen)?champ(ion)?(unit)?$/, 'champion'],
  [/^main(deck|board)?$|^deck(list)?$/, 'main'],
  [/^runes?(pool|deck)?$/, 'rune'],
  [/^battlefields?$|^bfs?$/, 'battlefield'],
  [/^side(deck|board)?$|^sb$/, 'side'],
  [/^(champions|championunits|units?|(signature)?spells?|gears?)$/, 'cardType'],
];

const MAX_HEADING_LENGTH = 60;
const CARD_COUNT = /x?\d+ ?x?(cards?)?/g;
const FILLER_WORDS = /\b(and|my|i|the|is|list|cards|optional)\b| /g;

/** Reads "Main Deck:", "[main]", "~~Mainboard~~", "Runes (12)" or "my sideboard is". */
export function parseHeading(text: string): HeadingKind | undefined {
  if (text.length > MAX_HEADING_LENGTH) {
    return undefined;
  }
  const key = foldText(text).replace(CARD_COUNT, '').replace(FILLER_WORDS, '');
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

function isOutsideMainDeck(heading: Heading): boolean {
  return heading === 'side' || heading === 'excluded';
}

export function applyHeading(currentHeading: Heading, kind: HeadingKind): Heading {
  if (kind === 'cardType') {
    return isOutsideMainDeck(currentHeading) ? currentHeading : 'main';
  }
  return kind;
}

/** The heading of a card with a remark of `kind`. A remark that may be its type moves no card. */
export function applyRemark(currentHeading: Heading, kind: HeadingKind | undefined): Heading {
  const isType = kind === 'cardType' || (kind === 'champion' && isOutsideMainDeck(currentHeading));
  return isType ? currentHeading : (kind ?? currentHeading);
}
