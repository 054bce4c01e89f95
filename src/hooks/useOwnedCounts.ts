import type {Card} from '../domain/cards/card';
import {countOwnedCopies, getOwnedCounts, type OwnedCounts} from '../domain/collection/owned';
import {memoizeByObject} from '../domain/common/memoize';
import {useStoredSelector} from './useStoredRecords';

const getCachedCounts = memoizeByObject(getOwnedCounts);

/** `undefined` until the collection has loaded, and while `isEnabled` is false. */
export function useOwnedCounts(isEnabled = true): OwnedCounts | undefined {
  return useStoredSelector('owned', owned =>
    owned && isEnabled ? getCachedCounts(owned) : undefined,
  );
}

/** The owned copies of `cards` together. It re-renders only when that number changes. */
export function useOwnedCount(cards: readonly Card[]): number {
  return useStoredSelector('owned', owned =>
    owned ? countOwnedCopies(getCachedCounts(owned), cards) : 0,
  );
}
