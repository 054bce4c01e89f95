import type {Catalog} from '../../../cards/catalog';
import {countCharacters} from '../../../common/fields';
import {getNameKey} from '../../../common/text';
import {MAX_DECK_NAME_LENGTH} from '../../deck';
import {countCopies} from '../../resolveDeck';
import {findCardByCode} from '../cardLookup';
import {type DeckReading, type Heading, type SourceLine, UNKNOWN_CODE_REASON} from '../deckReading';
import {
  guessNameKey,
  type NameCorrections,
  parseCardLine,
  parseCardSeries,
  splitCardCode,
} from './cardLine';
import {applyHeading, parseHeading, splitHeading} from './headings';
import {assignImpliedSideDeck} from './impliedSideDeck';
import {type SimulatorCode, splitSimulatorCodes} from './simulatorCodes';

const COMMENT_PREFIX = /^[>\s"]*(#+|\/\/)\s*/;
/** After a bare "Deck:", text with a digit is cards and no title. */
const TITLE_LINE = /^\W{0,9}(?:deck ?name|name|title|deck(?!.*\d))[*_]*:[*_ ]*(\w.*)/i;
const CODE_FENCE = /^[> ]*(```|~~~)\w*$/;
/** Latin, Greek, Cyrillic and East Asian letters and digits; no punctuation, symbol or emoji. */
const WORD_CHARACTER = /[0-9a-z\u00e0-\u00f6\u0100-\u1fff\u3040-\ud7ff]/i;
/** The note on our own export, and the header row of a table. */
const IGNORED_LINE_KEY = /^(invalid|(qty|quantity|count|amount|copies|card|name){2,3})$/;

interface ListState extends DeckReading {
  catalog: Catalog;
  corrections: NameCorrections;
  heading: Heading;
  /** Unknown simulator codes between the Legend and the first rune or battlefield. */
  unknownMainCodes: SimulatorCode[];
}

/** A short comment above the cards names the deck; a sentence or a "key: value" pair does not. */
function readCommentTitle(state: ListState, comment: string): string | null {
  const isTitle = /^[a-z][^:]*$/i.test(comment) && countCharacters(comment) <= MAX_DECK_NAME_LENGTH;
  return isTitle && state.cards.length === 0 ? comment : null;
}

function addSimulatorCode(state: ListState, code: SimulatorCode, line: SourceLine): void {
  const source = {...line, text: code.text};
  const card = findCardByCode(state.catalog, code.cardCode);
  if (card) {
    state.cards.push({card, qty: code.qty, heading: state.heading, source, isSimulatorCode: true});
    return;
  }
  state.unreadLines.push({...source, reason: UNKNOWN_CODE_REASON});
  const previousType = state.cards.at(-1)?.card.type;
  if (previousType && previousType !== 'Rune' && previousType !== 'Battlefield') {
    state.unknownMainCodes.push(code);
  }
}

function addUnreadLine(state: ListState, text: string, line: SourceLine): void {
  if (
    !WORD_CHARACTER.test(text) ||
    CODE_FENCE.test(text) ||
    IGNORED_LINE_KEY.test(getNameKey(text))
  ) {
    return;
  }
  const nameKey = guessNameKey(text);
  if (nameKey !== null) {
    const unknownName = {nameKey, heading: state.heading};
    state.unreadLines.push({...line, reason: 'No card has this name.', unknownName});
    return;
  }
  const {code} = splitCardCode(text);
  const isUnknownCode = code !== null && !findCardByCode(state.catalog, code);
  const reason = isUnknownCode ? UNKNOWN_CODE_REASON : 'Not a quantity and a card name.';
  state.unreadLines.push({...line, reason});
}

function readCards(state: ListState, text: string, line: SourceLine): void {
  const {catalog, corrections} = state;
  const {codes, rest} = splitSimulatorCodes(text);
  if (codes.length > 0) {
    codes.forEach(code => addSimulatorCode(state, code, line));
    addUnreadLine(state, rest, {...line, text: rest.trim()});
    return;
  }
  const cardLine = parseCardLine(text, catalog, corrections);
  const cardLines = cardLine ? [cardLine] : parseCardSeries(text, catalog, corrections);
  if (!cardLines) {
    addUnreadLine(state, text, line);
    return;
  }
  for (const {card, qty, headingKind} of cardLines) {
    state.cards.push({card, qty, heading: applyHeading(state.heading, headingKind), source: line});
  }
}

function readLine(state: ListState, line: SourceLine): void {
  const text = line.text.replace(COMMENT_PREFIX, '');
  const {kind, rest} = splitHeading(text);
  // "# Runes" and "## Legend: Name" are Markdown headings; "# legend: Name" is a comment.
  const isComment =
    text !== line.text && !parseHeading(text) && !(kind && line.text.includes('##'));
  const title = TITLE_LINE.exec(text)?.[1];
  if (title) {
    state.title ??= title.replaceAll('**', '');
  } else if (isComment) {
    state.title ??= readCommentTitle(state, text);
  } else {
    state.heading = applyHeading(state.heading, kind);
    state.hasChampionHeading ||= kind === 'champion';
    readCards(state, rest, line);
  }
}

/** The simulator repeats a code for each copy, and its third part is then an art variant. */
function hasOneCodePerCopy({cards}: DeckReading): boolean {
  const runeIds = cards
    .filter(({card, isSimulatorCode}) => isSimulatorCode && card.type === 'Rune')
    .map(({card}) => card.id);
  return new Set(runeIds).size < runeIds.length;
}

/** Reads a text list in any dialect, a simulator line, or a mix of the two. */
export function readDeckList(
  lines: readonly SourceLine[],
  catalog: Catalog,
  corrections: NameCorrections,
): DeckReading {
  const state: ListState = {
    catalog,
    corrections,
    heading: null,
    unknownMainCodes: [],
    cards: [],
    unreadLines: [],
    hasChampionHeading: false,
    title: null,
  };
  lines.forEach(line => readLine(state, line));

  const {unreadLines, hasChampionHeading, title, unknownMainCodes} = state;
  const isPerCopy = hasOneCodePerCopy(state);
  const cards = state.cards.map(card =>
    isPerCopy && card.isSimulatorCode ? {...card, qty: 1} : card,
  );
  const unknownMainCount = isPerCopy ? unknownMainCodes.length : countCopies(unknownMainCodes);
  return {
    cards: assignImpliedSideDeck(cards, unknownMainCount),
    unreadLines,
    hasChampionHeading,
    title,
  };
}
