import type {Card} from '../../cards/card';
import type {Catalog} from '../../cards/catalog';
import {getSizeLimitMessage} from '../../common/importLimits';
import {sortBy} from '../../common/lists';
import type {Result} from '../../common/result';
import type {DeckList} from '../deck';
import {countCopies} from '../resolveDeck';
import {assembleDeck} from './assembleDeck';
import {findDeckCode, readDeckCode} from './deckCode/readDeckCode';
import {
  type DeckReading,
  type SourceLine,
  UNKNOWN_CODE_REASON,
  type UnreadLine,
} from './deckReading';
import type {NameCorrections} from './list/cardLine';
import {readDeckList} from './list/readDeckList';
import {countSimulatorCodes} from './list/simulatorCodes';
import {MAX_LINE_COUNT, removeInvisibleCharacters, splitLines} from './list/splitLines';
import {findNearestCard} from './nearestCard';

export type {NameCorrections};

const MAX_SIMULATOR_CODE_COUNT = 500;
/** Bounds the nearest-name search. Each fix that is applied admits the next line. */
const MAX_SUGGESTION_COUNT = 25;

/** Adding this to the corrections resolves each line with the name. */
export interface NameSuggestion {
  nameKey: string;
  card: Card;
}

export interface UnmatchedLine extends SourceLine {
  reason: string;
  suggestion: NameSuggestion | null;
}

export interface DeckImport {
  deckList: DeckList;
  /** From a comment or a "Name:" line above the cards. */
  title: string | null;
  unmatchedLines: UnmatchedLine[];
  /** The deck comes from a code inside other text, which is not read. */
  ignoresSurroundingText: boolean;
}

function addSuggestions(lines: UnreadLine[], catalog: Catalog): UnmatchedLine[] {
  return lines.map(({unknownName, ...line}, index) => {
    if (!unknownName || index >= MAX_SUGGESTION_COUNT) {
      return {...line, suggestion: null};
    }
    const {nameKey, heading} = unknownName;
    const card = findNearestCard(catalog, nameKey, heading === 'excluded' ? null : heading);
    return {...line, suggestion: card && {nameKey, card}};
  });
}

function describeNoDeck(text: string, unmatchedLines: UnreadLine[]): string {
  if (text.trim() === '') {
    return 'There is nothing to import: the text is empty.';
  }
  if (unmatchedLines.some(({reason}) => reason === UNKNOWN_CODE_REASON)) {
    return 'None of these cards is in your card data. Update it in Settings and try again.';
  }
  if (/^\s*https?:\/\/\S+\s*$/.test(text)) {
    return "This link doesn't contain the deck. Open it, export the deck as text or as a code, and paste that.";
  }
  return 'No cards were found in this text. Paste a deck list with lines like “3 Card Name”, a deck code or a simulator line.';
}

function createImport(
  text: string,
  reading: DeckReading,
  catalog: Catalog,
  ignoresSurroundingText = false,
): Result<DeckImport> {
  const {deckList, rejectedLines} = assembleDeck(reading);
  const lines = sortBy([...reading.unreadLines, ...rejectedLines], line => line.lineNumber ?? 0);
  if (deckList.legendId === null && deckList.championId === null && deckList.entries.length === 0) {
    const [rejectedLine] = rejectedLines;
    const message = rejectedLine
      ? `No cards were imported. ${rejectedLine.reason}`
      : describeNoDeck(text, lines);
    return {ok: false, message};
  }
  const unmatchedLines = addSuggestions(lines, catalog);
  return {
    ok: true,
    value: {deckList, title: reading.title, unmatchedLines, ignoresSurroundingText},
  };
}

function importText(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections,
): Result<DeckImport> {
  const lines = splitLines(text);
  if (!lines) {
    const message = `This text is too long. A deck list can have up to ${MAX_LINE_COUNT} lines.`;
    return {ok: false, message};
  }
  if (countSimulatorCodes(text) > MAX_SIMULATOR_CODE_COUNT) {
    const message = `This text is too long. A simulator line can have up to ${MAX_SIMULATOR_CODE_COUNT} codes.`;
    return {ok: false, message};
  }

  const listReading = readDeckList(lines, catalog, corrections);
  const foundCode = findDeckCode(text);
  if (foundCode?.ok) {
    const {content, isWholeText} = foundCode.value;
    // A post can hold both forms of a deck, or a code and a sentence that is also a card's name.
    if (countCopies([...content.main, ...content.side]) > countCopies(listReading.cards)) {
      return createImport(text, readDeckCode(content, catalog), catalog, !isWholeText);
    }
  } else if (foundCode && listReading.cards.length === 0) {
    return foundCode;
  }
  return createImport(text, listReading, catalog);
}

/** Reads a deck list in any dialect, a simulator line or a deck code. */
export function importDeck(
  text: string,
  catalog: Catalog,
  corrections: NameCorrections = new Map(),
): Result<DeckImport> {
  const limitMessage = getSizeLimitMessage('deck', text.length, 'text');
  if (limitMessage !== null) {
    return {ok: false, message: limitMessage};
  }
  const result = importText(removeInvisibleCharacters(text), catalog, corrections);
  return !result.ok && text.includes('\0')
    ? {ok: false, message: "This isn't plain text. Export the deck as a text file and try again."}
    : result;
}
