import type {Card} from '../../cards/card';
import type {Catalog} from '../../cards/catalog';
import {memoizeByObject} from '../../common/memoize';
import {type DeckStep, STEP_CARD_TYPES} from '../steps';

const MIN_SIMILARITY = 0.55;
/** The similarity of a name that starts with the query, as "Kai'Sa, Survivor" does with "Kai'Sa". */
const PREFIX_SIMILARITY = 0.6;
const MIN_PREFIX_LENGTH = 3;
const EXPECTED_TYPE_BONUS = 0.1;

interface IndexedName {
  nameKey: string;
  card: Card;
  bigramCount: number;
}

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

const getBigramIndex = memoizeByObject((catalog: Catalog) => {
  const names: IndexedName[] = [];
  const nameIndexesByBigram = new Map<number, number[]>();
  catalog.printingsByNameKey.forEach(([card], nameKey) => {
    const bigrams = getBigrams(nameKey);
    bigrams.forEach(bigram => {
      const nameIndexes = nameIndexesByBigram.get(bigram) ?? [];
      nameIndexes.push(names.length);
      nameIndexesByBigram.set(bigram, nameIndexes);
    });
    names.push({nameKey, card, bigramCount: bigrams.size});
  });
  return {names, nameIndexesByBigram};
});

/** The card whose name is most like `queryKey` (Dice coefficient), or `null` when none is close. */
export function findNearestCard(
  catalog: Catalog,
  queryKey: string,
  expectedStep: DeckStep | null,
): Card | null {
  const {names, nameIndexesByBigram} = getBigramIndex(catalog);
  const queryBigrams = getBigrams(queryKey);
  const sharedCounts = new Uint16Array(names.length);
  queryBigrams.forEach(bigram =>
    nameIndexesByBigram.get(bigram)?.forEach(nameIndex => sharedCounts[nameIndex]++),
  );

  const expectedTypes = expectedStep ? STEP_CARD_TYPES[expectedStep] : [];
  let nearest: {card: Card | null; score: number} = {card: null, score: 0};
  sharedCounts.forEach((sharedCount, nameIndex) => {
    if (sharedCount < MIN_PREFIX_LENGTH) {
      return;
    }
    const {nameKey, card, bigramCount} = names[nameIndex];
    const similarity = Math.max(
      (2 * sharedCount) / (bigramCount + queryBigrams.size),
      nameKey.startsWith(queryKey) ? PREFIX_SIMILARITY : 0,
    );
    const score = similarity + (expectedTypes.includes(card.type) ? EXPECTED_TYPE_BONUS : 0);
    if (similarity >= MIN_SIMILARITY && score > nearest.score) {
      nearest = {card, score};
    }
  });
  return nearest.card;
}
