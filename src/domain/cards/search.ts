import {foldText} from '../common/text';
import type {Card} from './card';
import type {CardSet} from './catalog';
import {getNumberIndex, parseCollectorNo} from './collectorNo';
import type {SearchEntry} from './searchIndex';
import type {SearchScope} from './searchScope';

const CODE_QUERY = /^([a-z]{3}) ?((?:r|sp)?\d+[a-z]?)?$/;

function filterEntries(entries: SearchEntry[], terms: string[]): SearchEntry[] {
  return terms.reduce(
    (matches, term) => matches.filter(entry => entry.fullText.includes(term)),
    entries,
  );
}

/** Names that start with the query, other name matches, then rules text, each in scope order. */
function rankMatches(matches: SearchEntry[], foldedQuery: string, terms: string[]): Card[] {
  const prefixMatches: Card[] = [];
  const nameMatches: Card[] = [];
  const textMatches: Card[] = [];
  matches.forEach(({card, nameText}) => {
    if (!nameText.includes(terms[0]) || !terms.every(term => nameText.includes(term))) {
      textMatches.push(card);
    } else if (nameText.startsWith(foldedQuery)) {
      prefixMatches.push(card);
    } else {
      nameMatches.push(card);
    }
  });
  return prefixMatches.concat(nameMatches, textMatches);
}

function createTextSearch(entries: SearchEntry[]): (foldedQuery: string) => Card[] {
  let previousQuery = '';
  let previousMatches = entries;
  return foldedQuery => {
    const terms = foldedQuery.split(' ');
    // A keystroke extends the query, so only its last terms and the last matches need a scan.
    const matches = foldedQuery.startsWith(previousQuery)
      ? filterEntries(previousMatches, terms.slice(previousQuery.split(' ').length - 1))
      : filterEntries(entries, terms);
    previousQuery = foldedQuery;
    previousMatches = matches;
    return rankMatches(matches, foldedQuery, terms);
  };
}

/** The cards with that number or, while it is half typed, those whose number starts with it. */
function searchCollectorNo(set: CardSet, typedNumber: string): Card[] {
  const {number = '', variant = ''} = parseCollectorNo(typedNumber) ?? {};
  const numberMatches = (getNumberIndex(set).get(number) ?? []).filter(
    card => variant === '' || parseCollectorNo(card.collectorNo)?.variant === variant,
  );
  return numberMatches.length > 0
    ? numberMatches
    : set.cards.filter(card => card.collectorNo.toLowerCase().startsWith(typedNumber));
}

/** Returns a function that searches `scope` by name, rules text or code. */
export function createCardSearch(scope: SearchScope): (query: string) => Card[] {
  const {catalog, entries, includesCard} = scope;
  const searchText = createTextSearch(entries);
  return query => {
    if (query.trim() === '') {
      return entries.map(entry => entry.card);
    }
    const foldedQuery = foldText(query);
    if (foldedQuery === '') {
      return [];
    }
    // Folding would drop the star that marks a signed printing.
    const [, setCode, typedNumber] = CODE_QUERY.exec(foldText(query.replace('*', 's'))) ?? [];
    const set = catalog.sets.find(({code}) => code.toLowerCase() === setCode);
    if (!set) {
      return searchText(foldedQuery);
    }
    if (typedNumber !== undefined) {
      return searchCollectorNo(set, typedNumber).filter(includesCard);
    }
    // A bare set code can also be the start of a word, as "ven" is of "Vengeance".
    const setCards = entries.filter(({card}) => card.setCode === set.code).map(({card}) => card);
    return [...new Set(searchText(foldedQuery).concat(setCards))];
  };
}
