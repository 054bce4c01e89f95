import type {Card} from '../cards/card';
import type {Catalog} from '../cards/catalog';
import {clampOwnedCount, type OwnedCounts} from './owned';

export type ImportMode = 'add' | 'replace';

export interface ImportPlan {
  /** The new count of each card that changes. */
  changes: OwnedCounts;
  /** Cards whose total exceeds MAX_OWNED_COUNT. */
  cappedCards: Card[];
}

/** Covers the catalog's cards only, so the count of a removed card survives a replace. */
export function planImport(
  catalog: Catalog,
  currentCounts: OwnedCounts,
  importedCounts: OwnedCounts,
  mode: ImportMode,
): ImportPlan {
  const changes = new Map<string, number>();
  const cappedCards: Card[] = [];
  for (const card of catalog.cards) {
    const currentCount = currentCounts.get(card.id) ?? 0;
    const totalCount = (importedCounts.get(card.id) ?? 0) + (mode === 'add' ? currentCount : 0);
    const count = clampOwnedCount(totalCount);
    if (count < totalCount) {
      cappedCards.push(card);
    }
    if (count !== currentCount) {
      changes.set(card.id, count);
    }
  }
  return {changes, cappedCards};
}
