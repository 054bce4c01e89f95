import type {Catalog} from '../../../cards/catalog';
import type {Result} from '../../../common/result';
import {findCardByCode} from '../cardLookup';
import {type DeckReading, type Heading, UNKNOWN_CODE_REASON} from '../deckReading';
import {decodeDeckCode} from './decodeDeckCode';
import {type CardReference, type DeckCodeContent, formatCardReference} from './layout';

/** Longer than any word in a card's name, and shorter than the code of a one-card deck. */
const MIN_CODE_LENGTH = 16;
const MAX_CODE_LENGTH = 2000;
const MAX_CANDIDATE_COUNT = 10;
const MAX_FRAGMENT_COUNT = 24;

const URL_ESCAPE = /%[0-9A-F]{2}/gi;
const UPPER_CASE_WORD = /^[A-Z][A-Z0-9]*$/;
/** Zero bytes make runs of "A" in every code, and no word has one. */
const ZERO_BYTE_RUN = /aaa/i;

interface FoundDeckCode {
  content: DeckCodeContent;
  isWholeText: boolean;
}

function isCodeStart(word: string, nextWord = ''): boolean {
  if (word.length >= MIN_CODE_LENGTH) {
    return UPPER_CASE_WORD.test(word) || (/^c/i.test(word) && ZERO_BYTE_RUN.test(word));
  }
  // A line break can fall within the first characters of a code.
  return word.startsWith('C') && UPPER_CASE_WORD.test(word + nextWord) && isCodeStart(nextWord);
}

/** Joins the words of a wrapped code until it decodes. The first failure names the cause. */
function decodeFromWord(words: string[], startIndex: number): Result<FoundDeckCode> {
  const fragments = words.slice(startIndex, startIndex + MAX_FRAGMENT_COUNT);
  let code = '';
  let message = '';
  for (const [index, fragment] of fragments.entries()) {
    code = (code + fragment).slice(0, MAX_CODE_LENGTH);
    const result = decodeDeckCode(code);
    if (result.ok) {
      return {ok: true, value: {content: result.value, isWholeText: index + 1 === words.length}};
    }
    message ||= result.message;
  }
  return {ok: false, message};
}

/** The first deck code in `text`, which may be a sentence or a link. `null` when it has none. */
export function findDeckCode(text: string): Result<FoundDeckCode> | null {
  const words = text.replace(URL_ESCAPE, ' ').match(/[A-Za-z0-9]+/g) ?? [];
  const failures: Result<FoundDeckCode>[] = [];
  for (let index = 0; index < words.length && failures.length < MAX_CANDIDATE_COUNT; index++) {
    if (isCodeStart(words[index], words[index + 1])) {
      const result = decodeFromWord(words, index);
      if (result.ok) {
        return result;
      }
      failures.push(result);
    }
  }
  return failures[0] ?? null;
}

export function readDeckCode(content: DeckCodeContent, catalog: Catalog): DeckReading {
  const reading: DeckReading = {cards: [], unreadLines: [], hasChampionHeading: false, title: null};

  function addCard(reference: CardReference, qty: number, heading: Heading): void {
    if (qty === 0) {
      return;
    }
    const code = formatCardReference(reference);
    const card = findCardByCode(catalog, code);
    const source = {lineNumber: null, text: `${qty} ${card?.name ?? code}`};
    if (card) {
      reading.cards.push({card, qty, heading, source});
    } else {
      reading.unreadLines.push({...source, reason: UNKNOWN_CODE_REASON});
    }
  }

  const championCode = content.champion && formatCardReference(content.champion);
  const championEntry = content.main.find(
    ({reference}) => formatCardReference(reference) === championCode,
  );
  content.main.forEach(entry =>
    addCard(entry.reference, entry.qty, entry === championEntry ? 'champion' : 'main'),
  );
  content.side.forEach(({reference, qty}) => addCard(reference, qty, 'side'));
  content.extraLegends.forEach(reference => addCard(reference, 1, 'excluded'));
  return {...reading, hasChampionHeading: championEntry !== undefined};
}
