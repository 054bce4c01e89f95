import {
  applyOwnedCounts,
  clampOwnedCount,
  type Owned,
  type OwnedCounts,
} from '../domain/collection/owned';
import type {StoreContext} from './storeContext';

export interface CollectionStore {
  /** Sets the count of each card in `changes`, in one write. */
  importCounts(changes: OwnedCounts): Promise<void>;
  /** Whether `owned` is the unchanged result of an import, so that an undo loses no later edit. */
  isImportUndoable(owned: Owned[]): boolean;
  undoImport(): Promise<void>;
  /** Resolves to `false` when the count is already at its limit. */
  adjustOwnedCount(cardId: string, delta: number): Promise<boolean>;
}

export function createCollectionStore({database, getTimestamp}: StoreContext): CollectionStore {
  const recordsBeforeImport = new WeakMap<Owned[], Owned[]>();
  return {
    importCounts: changes =>
      database.update(['owned'], ({owned}) => {
        const importedRecords = applyOwnedCounts(owned, changes, getTimestamp());
        recordsBeforeImport.set(importedRecords, owned);
        return {owned: importedRecords};
      }),

    isImportUndoable: owned => recordsBeforeImport.has(owned),

    undoImport: () =>
      database.update(['owned'], ({owned}) => ({owned: recordsBeforeImport.get(owned)})),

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
