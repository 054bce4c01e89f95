import {foldText} from '../common/text';
import {type BitSet, intersectBitSets, selectItems} from './bitSet';
import type {Card} from './card';
import type {CardSet} from './catalog';
import {getNumberIndex, parseCollectorNo} from './collectorNo';
import {NAME_START} from './searchIndex';
import type {SearchScope} from './searchScope';
import {findDocuments, type WordIndex} from './wordIndex';

const CODE_QUERY = /^([a-z]{3}) ?((?:r|sp)?\d+[a-z]?)?$/;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

function matchTerms(index: WordIndex, terms: string[], candidates: BitSet): BitSet {
  return terms.reduce(
    (matches, term) => intersectBitSets(matches, findDocuments(index, term)),
    candidates,
  );
}

/** Names that start with the first term, all name matches, and all matches. */
function getMatchTiers({index, cardBits}: SearchScope, foldedQuery: string): BitSet[] {
  const terms = foldedQuery.split(' ');
  const nameMatches = matchTerms(index.names, terms, cardBits);
  return [
    matchTerms(index.names, [NAME_START + terms[0]], nameMatches),
    nameMatches,
    matchTerms(index.texts, terms, cardBits),
  ];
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

function searchCards(scope: SearchScope, query: string): Card[] {
  const {catalog, index, cardBits, includesCard} = scope;
  if (query.trim() === '') {
    return scope.cards;
  }
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return [];
  }
  // Folding would drop the star that marks a signed printing.
  const [, setCode, typedNumber] = CODE_QUERY.exec(foldText(query.replace('*', 's'))) ?? [];
  const set = setCode && catalog.sets.find(({code}) => code.toLowerCase() === setCode);
  if (set && typedNumber !== undefined) {
    return searchCollectorNo(set, typedNumber).filter(includesCard);
  }
  // A bare set code can also be the start of a word, as "ven" is of "Vengeance".
  const setBits = set && index.bitsBySetCode.get(set.code);
  const setTiers = setBits ? [intersectBitSets(cardBits, setBits)] : [];
  return selectItems(index.cards, [...getMatchTiers(scope, foldedQuery), ...setTiers]);
}

/** Returns a function that searches `scope` by name, rules text or code. Name matches come first. */
export function createCardSearch(scope: SearchScope): (query: string) => Card[] {
  // One letter matches almost every card, so that listing the matches is the whole cost.
  const resultsByLetter = new Map(LETTERS.map(letter => [letter, searchCards(scope, letter)]));
  return query => resultsByLetter.get(query.trim().toLowerCase()) ?? searchCards(scope, query);
}
