import {useDeferredValue, useMemo, useState} from 'react';
import type {Card} from '../domain/cards/card';
import {
  type CardFilters,
  EMPTY_CARD_FILTERS,
  type FilterValues,
  getFilterOptions,
} from '../domain/cards/cardFilters';
import type {Catalog} from '../domain/cards/catalog';
import {createCardSearch} from '../domain/cards/search';
import type {CardSort} from '../domain/cards/searchIndex';
import {createSearchScope} from '../domain/cards/searchScope';
import {useOwnedCounts} from './useOwnedCounts';

type FilterSheet = keyof FilterValues | 'all';

interface CardQuery {
  text: string;
  filters: CardFilters;
  sort: CardSort;
  isGroupedByName: boolean;
}

interface CardQueryOptions {
  initialQuery?: Partial<CardQuery>;
  /** Limits the cards beyond the player's filters. Memoize it: a new function filters again. */
  isEligible?: (card: Card) => boolean;
}

export interface CardQueryState {
  catalog: Catalog;
  query: CardQuery;
  /** The results, best match first. */
  cards: Card[];
  filterOptions: FilterValues;
  /** Held here because the grid remounts its controls when the device rotates. */
  openSheet: FilterSheet | null;
  setOpenSheet(sheet: FilterSheet | null): void;
  updateQuery(changes: Partial<CardQuery>): void;
  updateFilters(changes: Partial<CardFilters>): void;
  /** Clears the text and the filters, and keeps the sort. */
  clearQuery(): void;
}

const DEFAULT_QUERY: CardQuery = {
  text: '',
  filters: EMPTY_CARD_FILTERS,
  sort: 'set',
  isGroupedByName: false,
};

/** A search over `catalog`: its text, filters and sort, and the cards that match. */
export function useCardQuery(
  catalog: Catalog,
  {initialQuery, isEligible}: CardQueryOptions = {},
): CardQueryState {
  const [query, setQuery] = useState({...DEFAULT_QUERY, ...initialQuery});
  const [openSheet, setOpenSheet] = useState<FilterSheet | null>(null);
  // The field, chip or stepper shows a change first, and the grid follows.
  const {text, filters, sort, isGroupedByName} = useDeferredValue(query);
  // Without an ownership filter a count change leaves the results, and so the grid, untouched.
  const counts = useDeferredValue(useOwnedCounts(query.filters.ownership !== 'all'));

  const searchCards = useMemo(() => {
    const options = {filters, sort, isGroupedByName, isEligible};
    return createCardSearch(createSearchScope(catalog, counts ?? new Map(), options));
  }, [catalog, counts, filters, sort, isGroupedByName, isEligible]);
  const cards = useMemo(() => searchCards(text), [searchCards, text]);
  const filterOptions = useMemo(
    () => getFilterOptions(isEligible ? catalog.cards.filter(isEligible) : catalog.cards),
    [catalog, isEligible],
  );

  return {
    catalog,
    query,
    cards,
    filterOptions,
    openSheet,
    setOpenSheet,
    updateQuery: changes => setQuery(current => ({...current, ...changes})),
    updateFilters: changes =>
      setQuery(current => ({...current, filters: {...current.filters, ...changes}})),
    clearQuery: () => setQuery(current => ({...current, text: '', filters: EMPTY_CARD_FILTERS})),
  };
}
