import type {Card} from '../../cards/card';
import type {Catalog} from '../../cards/catalog';
import {memoizeByObject} from '../../common/memoize';
import {type DeckStep, STEP_CARD_TYPES} from '../steps';

const MIN_SIMILARITY = 0.55;
/** The similarity of a name that starts with the query, as "Kai'Sa, Survivor" does with "Kai'Sa". */
const PREFIX_SIMILARITY = 0.6;
const MIN_QUERY_LENGTH = 3;
const EXPECTED_TYPE_BONUS = 0.1;
/** A typo damages at most two fragments, so the intended name still contains one. */
const FRAGMENT_COUNT = 3;
const MAX_FRAGMENT_LENGTH = 6;
const KEY_SEPARATOR = '\n';

/** Each bigram is unordered, so that two swapped letters still share one. */
function getBigrams(nameKey: string): Set<number> {
  const bigrams = new Set<number>();
  let previousCode = 0;
  for (let index = 0; index <= nameKey.length; index++) {
    const code = index < nameKey.length ? nameKey.charCodeAt(index) : 1;
    bigrams.add(code < previousCode ? code * 128 + previousCode : previousCode * 128 + code);
    previousCode = code;
  }
  return bigrams;
}

/** One string, which `indexOf` scans natively, in less time than an index takes to build. */
const getJoinedNameKeys = memoizeByObject((catalog: Catalog) =>
  ['', ...catalog.printingsByNameKey.keys(), ''].join(KEY_SEPARATOR),
);

/** The name keys that contain a fragment of `queryKey`. */
function findCandidateKeys(catalog: Catalog, queryKey: string): Set<string> {
  const joinedKeys = getJoinedNameKeys(catalog);
  const query = KEY_SEPARATOR + queryKey + KEY_SEPARATOR;
  const fragmentCount = Math.max(FRAGMENT_COUNT, Math.ceil(query.length / MAX_FRAGMENT_LENGTH));
  const getOffset = (index: number): number => Math.round((index * query.length) / fragmentCount);
  const candidateKeys = new Set<string>();
  for (let index = 0; index < fragmentCount; index++) {
    const fragment = query.slice(getOffset(index), getOffset(index + 1));
    let position = joinedKeys.indexOf(fragment);
    while (position !== -1) {
      const keyStart = joinedKeys.lastIndexOf(KEY_SEPARATOR, position) + 1;
      const keyEnd = joinedKeys.indexOf(KEY_SEPARATOR, keyStart);
      candidateKeys.add(joinedKeys.slice(keyStart, keyEnd));
      position = joinedKeys.indexOf(fragment, keyEnd);
    }
  }
  return candidateKeys;
}

/** The Dice coefficient of two sets. */
function getSimilarity(left: Set<number>, right: Set<number>): number {
  let sharedCount = 0;
  for (const bigram of left) {
    sharedCount += Number(right.has(bigram));
  }
  return (2 * sharedCount) / (left.size + right.size);
}

/** The card whose name is most like `queryKey`, or `null` when none is close. */
export function findNearestCard(
  catalog: Catalog,
  queryKey: string,
  expectedStep: DeckStep | null,
): Card | null {
  if (queryKey.length < MIN_QUERY_LENGTH) {
    return null;
  }
  const queryBigrams = getBigrams(queryKey);
  const expectedTypes = expectedStep ? STEP_CARD_TYPES[expectedStep] : [];
  let nearest: {card: Card | null; score: number} = {card: null, score: 0};
  for (const nameKey of findCandidateKeys(catalog, queryKey)) {
    const similarity = Math.max(
      getSimilarity(queryBigrams, getBigrams(nameKey)),
      nameKey.startsWith(queryKey) ? PREFIX_SIMILARITY : 0,
    );
    const card = similarity >= MIN_SIMILARITY && catalog.printingsByNameKey.get(nameKey)?.[0];
    if (card) {
      const score = similarity + (expectedTypes.includes(card.type) ? EXPECTED_TYPE_BONUS : 0);
      nearest = score > nearest.score ? {card, score} : nearest;
    }
  }
  return nearest.card;
}
