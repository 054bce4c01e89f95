import type {Card} from '../../../cards/card';
import {type Catalog, getPrintings} from '../../../cards/catalog';
import {foldText} from '../../../common/text';
import {findCardByCode, findCardByNameKey} from '../cardLookup';
import {type HeadingKind, parseHeading} from './headings';

/** The card that the player chose for a name that matches none, by `getNameKey`. */
export type NameCorrections = ReadonlyMap<string, Card>;

export interface CardLine {
  card: Card;
  /** `null` when the line has no quantity. */
  qty: number | null;
  /** From a suffix such as "(sideboard)". */
  headingKind?: HeadingKind;
}

interface QuantifiedName {
  /** `null` when the line has no quantity. */
  qty: number | null;
  nameKey: string;
}

/** Without a comment. Bounds the backtracking of the patterns below. */
const MAX_CARD_LINE_LENGTH = 120;

const CARD_CODE =
  /(^|[^a-z])([a-z]{3})[-_–]((?:\d{3}|r\d\d|sp\d)[abcs*]?)(?:\/\d{1,3})?(?:-p)?(?![a-z\d])/i;
/** "(OGN) 039", as lists for other card games write a printing. */
const SET_AND_NUMBER = /\(([a-z]{3})\) (\d{1,3})([abcs*]?)$/i;
const BRACKETED_TEXT = /[([][^()[\]]*[)\]]/g;
const TRAILING_COMMENT = /\s(#|\/\/).*/;
const PRICE = /[$€£] ?\d+([.,]\d+)?|\d+[.,]\d\d ?[$€£]/g;
/** The text after the last tab, comma, bar or dash, where a table has the type or the section. */
const LAST_COLUMN = /(?:[\t,|]| [-–—] )([a-z ]+)\|?$/i;
const QTY_REMARK = /\d|\b(playset|two|three|twice)\b/i;
/** A decimal, a fraction or a range. Folded, it reads as a quantity and a part of the name. */
const NON_INTEGER_QTY = /^\W*\d+[.,/–-]\d/;

/** Each pattern matches folded text, in which bullets, quotes and Markdown are already spaces. */
const LEADING_QTY_PATTERNS = [
  /^(\d+) ?(?:x|copies of|copy of) (.*)$/,
  /^x? ?(\d+) (.*)$/,
  /^(\d+) ?x(.*)$/,
  /^(\d+)(\D.*|)$/,
];
const TRAILING_QTY_PATTERNS = [
  /^(.*? |)x ?(\d+)$/,
  /^(.*) (\d+)(?: ?x| copies| pcs)?$/,
  /^(.*)x(\d+)$/,
];

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** Every reading of `text` as a quantity and a name, the most likely first. */
function listQuantifiedNames(text: string): QuantifiedName[] {
  const words = foldText(text.replace(/[×✕✖]/g, ' x '));
  const numeralWords = words.replace(/^[a-z]+(?= )/, word =>
    NUMBER_WORDS.includes(word) ? String(NUMBER_WORDS.indexOf(word) + 1) : word,
  );
  const matches = [
    ...LEADING_QTY_PATTERNS.map(pattern => pattern.exec(numeralWords)?.slice(1)),
    ...TRAILING_QTY_PATTERNS.map(pattern => pattern.exec(words)?.slice(1).reverse()),
  ];
  const names = matches.flatMap(match => (match ? [{qty: Number(match[0]), name: match[1]}] : []));
  return [...names, {qty: null, name: words}].map(({qty, name}) => ({
    qty,
    nameKey: name.replaceAll(' ', ''),
  }));
}

/** Splits off the card code, in the form "OGN-039a", and drops a price and a trailing comment. */
export function splitCardCode(text: string): {code: string | null; rest: string} {
  const line = text
    .replace(TRAILING_COMMENT, '')
    .replace(PRICE, '')
    .trimEnd()
    .replace(SET_AND_NUMBER, (_, setCode: string, digits: string, variant: string) =>
      [setCode, digits.padStart(3, '0') + variant].join('-'),
    );
  const match = CARD_CODE.exec(line);
  return match
    ? {code: `${match[2]}-${match[3]}`, rest: line.replace(CARD_CODE, '$1 ')}
    : {code: null, rest: line};
}

/** Splits off remarks such as "(Showcase)" or ", Sideboard". One that may be the quantity stays. */
function splitRemarks(text: string): {remarks: string[]; rest: string} {
  const column = LAST_COLUMN.exec(text);
  const isHeadingColumn = column !== null && parseHeading(column[1]) !== undefined;
  const line = isHeadingColumn ? text.slice(0, column.index) : text;
  const remarks = (line.match(BRACKETED_TEXT) ?? []).filter(remark => !QTY_REMARK.test(remark));
  return {
    remarks: isHeadingColumn ? [...remarks, column[1]] : remarks,
    rest: remarks.reduce((rest, remark) => rest.replace(remark, ' '), line),
  };
}

function isPlausibleCardLine(text: string): boolean {
  return (
    text.replace(TRAILING_COMMENT, '').length <= MAX_CARD_LINE_LENGTH && !NON_INTEGER_QTY.test(text)
  );
}

/** The name in a line that `parseCardLine` does not resolve. `null` when its quantity is unclear. */
export function guessNameKey(text: string): string | null {
  if (!isPlausibleCardLine(text)) {
    return null;
  }
  const [{nameKey}] = listQuantifiedNames(splitRemarks(splitCardCode(text).rest).rest);
  return /^[a-z]+$/.test(nameKey) ? nameKey : null;
}

function findNamedCard(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections,
): CardLine | null {
  for (const {qty, nameKey} of listQuantifiedNames(text)) {
    const namedCard = findCardByNameKey(catalog, nameKey);
    // Without a quantity, "Fury" is one of the deck's colors and no rune.
    const isColorLabel = qty === null && namedCard?.type === 'Rune' && !nameKey.includes('rune');
    const card = (isColorLabel ? undefined : namedCard) ?? corrections.get(nameKey);
    if (card) {
      return {card, qty};
    }
  }
  return null;
}

function findCardWithRemarks(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections,
): CardLine | null {
  const {remarks, rest} = splitRemarks(text);
  const cardLine = remarks.length > 0 ? findNamedCard(rest, catalog, corrections) : null;
  return cardLine && {...cardLine, headingKind: remarks.map(parseHeading).find(Boolean)};
}

/** Where a line has both, the name decides the card and the code only picks its printing. */
export function parseCardLine(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections,
): CardLine | null {
  if (!isPlausibleCardLine(text)) {
    return null;
  }
  const {code, rest} = splitCardCode(text);
  const codeCard = code === null ? undefined : findCardByCode(catalog, code);
  const namedLine =
    findNamedCard(rest, catalog, corrections) ?? findCardWithRemarks(rest, catalog, corrections);
  if (namedLine) {
    const isPrinting = codeCard && getPrintings(catalog, namedLine.card).includes(codeCard);
    return isPrinting ? {...namedLine, card: codeCard} : namedLine;
  }
  // Prose that mentions a code has no quantity, and a spreadsheet row has several numbers.
  const [{qty, nameKey}] = listQuantifiedNames(rest);
  const isCardLine = qty === null ? nameKey === '' : !/\d/.test(nameKey);
  return codeCard && isCardLine && !CARD_CODE.test(rest) ? {card: codeCard, qty} : null;
}
