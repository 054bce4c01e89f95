import type {Catalog} from '../../../cards/catalog';
import {countCharacters} from '../../../common/text';
import {MAX_DECK_NAME_LENGTH} from '../../deck';
import {countCopies} from '../../resolveDeck';
import {getSectionForType} from '../../steps';
import {findCardByCode} from '../cardLookup';
import {type DeckReading, type Heading, type SourceLine, UNKNOWN_CODE_REASON} from '../deckReading';
import {guessNameKey, type NameCorrections, parseCardLine, splitCardCode} from './cardLine';
import {parseCardSeries} from './cardSeries';
import {applyHeading, applyRemark, type HeadingKind, parseHeading, splitHeading} from './headings';
import {assignImpliedSideDeck} from './impliedSideDeck';
import {
  CHANGE_LINE,
  COMMENT_PREFIX,
  GROUP_LABEL,
  isIgnoredLine,
  SIDE_LINE_PREFIX,
  STRUCK_LINE,
  TITLE_LINE,
  WORD_CHARACTER,
} from './linePatterns';
import {joinQuantityLines} from './quantityLines';
import {type SimulatorCode, splitSimulatorCodes} from './simulatorCodes';

interface ListState extends DeckReading {
  catalog: Catalog;
  corrections: NameCorrections;
  heading: Heading;
  /** The quantity of a name without one: 1, or that of the group label above it. */
  defaultQty: number;
  /** The list has both "+1" and "-1" lines, so that these signs are no bullets. */
  hasChangeLines: boolean;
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
  if (isIgnoredLine(text)) {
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

function isOutsideDeck({hasChangeLines}: ListState, {text}: SourceLine): boolean {
  return STRUCK_LINE.test(text) || (hasChangeLines && CHANGE_LINE.test(text));
}

function readCards(state: ListState, text: string, line: SourceLine, defaultQty: number): void {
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
    const heading = isOutsideDeck(state, line)
      ? 'excluded'
      : applyRemark(state.heading, headingKind);
    state.cards.push({card, qty: qty ?? defaultQty, heading, source: line});
  }
}

/** A group label applies to the rest of its line or, standing alone, to the lines below it. */
function readCardGroup(state: ListState, text: string, line: SourceLine): void {
  const label = GROUP_LABEL.exec(text);
  const names = text.slice(label?.[0].length);
  const defaultQty = label ? Number(label[1]) : state.defaultQty;
  if (WORD_CHARACTER.test(names)) {
    readCards(state, names, line, defaultQty);
  } else {
    state.defaultQty = defaultQty;
  }
}

/** A lone name above the Legend's heading is the title of a deck that is named after a card. */
function excludeTitleCard({cards}: ListState): void {
  const [firstCard] = cards;
  const isTitle =
    cards.length === 1 &&
    firstCard.heading === null &&
    getSectionForType(firstCard.card.type) === 'main' &&
    !/\d/.test(firstCard.source.text);
  if (isTitle) {
    firstCard.heading = 'excluded';
  }
}

function startSection(state: ListState, kind: HeadingKind): void {
  if (kind === 'legend') {
    excludeTitleCard(state);
  }
  state.heading = applyHeading(state.heading, kind);
  state.hasChampionHeading ||= kind === 'champion';
  state.defaultQty = 1;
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
    if (kind) {
      startSection(state, kind);
    }
    readCardGroup(state, rest, line);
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
  const signs = new Set(lines.flatMap(({text}) => CHANGE_LINE.exec(text)?.[1] ?? []));
  const state: ListState = {
    catalog,
    corrections,
    heading: null,
    defaultQty: 1,
    hasChangeLines: signs.has('+') && signs.size > 1,
    unknownMainCodes: [],
    cards: [],
    unreadLines: [],
    hasChampionHeading: false,
    title: null,
  };
  const hasSideLinePrefixes = lines.filter(({text}) => SIDE_LINE_PREFIX.test(text)).length > 1;
  for (const line of joinQuantityLines(lines, catalog)) {
    const previousHeading = state.heading;
    readLine(state, line);
    if (hasSideLinePrefixes && SIDE_LINE_PREFIX.test(line.text)) {
      state.heading = previousHeading;
    }
  }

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
