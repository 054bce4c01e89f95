import {type BitSet, createSparseBitSet, mergeBitSets, type SparseBitSet} from './bitSet';

interface Posting {
  word: string;
  documents: SparseBitSet;
}

/** An inverted index, which finds the documents that have a word containing a term. */
export interface WordIndex {
  documentCount: number;
  /** The words that contain each substring of up to SHORT_TERM_LENGTH characters. */
  postingsByShortTerm: ReadonlyMap<string, Posting[]>;
  /** The same postings merged in advance, because so many words contain a short term. */
  bitsByShortTerm: ReadonlyMap<string, BitSet>;
}

const SHORT_TERM_LENGTH = 2;

/** Like `groupBy`, for items that have several keys. */
function groupByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    getKeys(item).forEach(key => {
      const group = groups.get(key);
      if (!group) {
        groups.set(key, [item]);
      } else if (group[group.length - 1] !== item) {
        group.push(item);
      }
    });
  }
  return groups;
}

function getShortTerms({word}: Posting): string[] {
  const characters = word.split('');
  return characters.concat(
    characters.map((_, start) => word.slice(start, start + SHORT_TERM_LENGTH)),
  );
}

function mergePostings(postings: readonly Posting[], documentCount: number): BitSet {
  return mergeBitSets(
    postings.map(posting => posting.documents),
    documentCount,
  );
}

/** Each of `documents` is a list of words. */
export function buildWordIndex(documents: readonly string[][]): WordIndex {
  const documentCount = documents.length;
  const indexesByWord = groupByKeys([...documents.keys()], index => documents[index]);
  const postingsByShortTerm = groupByKeys(
    [...indexesByWord].map(([word, indexes]) => ({word, documents: createSparseBitSet(indexes)})),
    getShortTerms,
  );
  const bitsByShortTerm = new Map<string, BitSet>();
  postingsByShortTerm.forEach((postings, term) =>
    bitsByShortTerm.set(term, mergePostings(postings, documentCount)),
  );
  return {documentCount, postingsByShortTerm, bitsByShortTerm};
}

/** The shortest list that has every word containing `term`. */
function getCandidates({postingsByShortTerm}: WordIndex, term: string): Posting[] {
  let shortestList: Posting[] | undefined;
  for (let end = SHORT_TERM_LENGTH; end <= term.length; end++) {
    const postings = postingsByShortTerm.get(term.slice(end - SHORT_TERM_LENGTH, end)) ?? [];
    if (!shortestList || postings.length < shortestList.length) {
      shortestList = postings;
    }
  }
  return shortestList ?? [];
}

export function findDocuments(index: WordIndex, term: string): BitSet {
  return (
    index.bitsByShortTerm.get(term) ??
    mergePostings(
      getCandidates(index, term).filter(({word}) => word.includes(term)),
      index.documentCount,
    )
  );
}
