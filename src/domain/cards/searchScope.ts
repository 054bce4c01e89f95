import {countOwnedCopies, type OwnedCounts} from '../collection/owned';
import type {Card} from './card';
import {type CardFilters, matchesFilters} from './cardFilters';
import {type Catalog, getPrintings} from './catalog';
import {type CardSort, getSearchIndex, type SearchEntry} from './searchIndex';

interface ScopeOptions {
  filters: CardFilters;
  sort: CardSort;
  /** Lists one printing of each name, which is owned when any printing is. */
  isGroupedByName: boolean;
  /** Limits the scope beyond the player's filters, as a deck's colors do. */
  isEligible?: (card: Card) => boolean;
}

/** The filtered, sorted cards. It is computed per filter change, so a keystroke only scans it. */
export interface SearchScope {
  catalog: Catalog;
  entries: SearchEntry[];
  /** Whether a printing passes the filters, even if another one represents its name. */
  includesCard(card: Card): boolean;
}

export function createSearchScope(
  catalog: Catalog,
  counts: OwnedCounts,
  {filters, sort, isGroupedByName, isEligible}: ScopeOptions,
): SearchScope {
  function getOwnedCount(card: Card): number {
    return isGroupedByName
      ? countOwnedCopies(counts, getPrintings(catalog, card))
      : (counts.get(card.id) ?? 0);
  }

  function includesCard(card: Card): boolean {
    const ownedCount = filters.ownership === 'all' ? 0 : getOwnedCount(card);
    return matchesFilters(card, filters, ownedCount) && (isEligible?.(card) ?? true);
  }

  const entries = getSearchIndex(catalog)
    .getEntries(sort)
    .filter(({card}) =>
      isGroupedByName
        ? getPrintings(catalog, card).find(includesCard) === card
        : includesCard(card),
    );
  return {catalog, entries, includesCard};
}
