import {sortBy} from '../common/lists';
import {foldText} from '../common/text';
import type {Card} from './card';
import {parseCollectorNo} from './collectorNo';
import type {SearchEntry} from './searchIndex';
import type {SearchScope} from './searchScope';

const CODE_QUERY = /^([a-z]{3}) ?((?:r|sp)?\d+[a-z]?)?$/;

function containsTerms(text: string, terms: string[]): boolean {
  // An indexed loop is about twice as fast as `every` without a JIT compiler.
  for (let index = 0; index < terms.length; index++) {
    if (!text.includes(terms[index])) {
      return false;
    }
  }
  return true;
}

function searchText(entries: SearchEntry[], foldedQuery: string): Card[] {
  // The longest term rejects the most cards, so it is tested first.
  const terms = sortBy(foldedQuery.split(' '), term => term.length, 'descending');
  const [firstTerm, ...otherTerms] = terms;
  const prefixMatches: Card[] = [];
  const nameMatches: Card[] = [];
  const textMatches: Card[] = [];
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    const matchIndex = entry.fullText.indexOf(firstTerm);
    if (
      matchIndex === -1 ||
      (otherTerms.length > 0 && !containsTerms(entry.fullText, otherTerms))
    ) {
      continue;
    }
    if (matchIndex >= entry.nameText.length || !containsTerms(entry.nameText, otherTerms)) {
      textMatches.push(entry.card);
    } else if (entry.nameText.startsWith(foldedQuery)) {
      prefixMatches.push(entry.card);
    } else {
      nameMatches.push(entry.card);
    }
  }
  return prefixMatches.concat(nameMatches, textMatches);
}

/** The cards with that number or, while it is half typed, those whose number starts with it. */
function searchCollectorNo(cards: Card[], typedNumber: string): Card[] {
  const typed = parseCollectorNo(typedNumber);
  const numberMatches = cards.filter(card => {
    const collectorNumber = parseCollectorNo(card.collectorNo);
    return (
      collectorNumber?.number === typed?.number &&
      (typed?.variant === '' || collectorNumber?.variant === typed?.variant)
    );
  });
  return numberMatches.length > 0
    ? numberMatches
    : cards.filter(card => card.collectorNo.toLowerCase().startsWith(typedNumber));
}

/** Names that start with the query, other name matches, then rules text, each in scope order. */
export function searchCards({catalog, entries, includesCard}: SearchScope, query: string): Card[] {
  if (query.trim() === '') {
    return entries.map(entry => entry.card);
  }
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return [];
  }
  const [, setCode, typedNumber] = CODE_QUERY.exec(foldedQuery) ?? [];
  const set = catalog.sets.find(({code}) => code.toLowerCase() === setCode);
  if (!set) {
    return searchText(entries, foldedQuery);
  }
  if (typedNumber !== undefined) {
    return searchCollectorNo(set.cards, typedNumber).filter(includesCard);
  }
  // A bare set code can also be the start of a word, as "ven" is of "Vengeance".
  const setCards = entries.filter(({card}) => card.setCode === set.code).map(({card}) => card);
  return [...new Set(searchText(entries, foldedQuery).concat(setCards))];
}
