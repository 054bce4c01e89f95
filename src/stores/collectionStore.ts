import {applyOwnedCounts, clampOwnedCount, type OwnedCounts} from '../domain/collection/owned';
import type {StoreContext} from './storeContext';

export interface CollectionStore {
  /** Sets the count of each card in `changes`, in one write. */
  setOwnedCounts(changes: OwnedCounts): Promise<void>;
  /** Resolves to `false` when the count is already at its limit. */
  adjustOwnedCount(cardId: string, delta: number): Promise<boolean>;
}

export function createCollectionStore({database, getTimestamp}: StoreContext): CollectionStore {
  return {
    setOwnedCounts: changes =>
      database.update(['owned'], ({owned}) => ({
        owned: applyOwnedCounts(owned, changes, getTimestamp()),
      })),

    async adjustOwnedCount(cardId, delta) {
      let hasChanged = false;
      await database.update(['owned'], ({owned}) => {
        const previousCount = owned.find(record => record.cardId === cardId)?.count ?? 0;
        const count = clampOwnedCount(previousCount + delta);
        hasChanged = count !== previousCount;
        return hasChanged
          ? {owned: applyOwnedCounts(owned, new Map([[cardId, count]]), getTimestamp())}
          : {};
      });
      return hasChanged;
    },
  };
}
