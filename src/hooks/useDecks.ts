import {useMemo} from 'react';
import type {Catalog} from '../domain/cards/catalog';
import type {Deck, DeckList} from '../domain/decks/deck';
import {type DeckOwnership, getDeckOwnership} from '../domain/decks/ownership';
import {resolveDeck} from '../domain/decks/resolveDeck';
import {sortDecks} from '../domain/decks/savedDecks';
import {useOwnedCounts} from './useOwnedCounts';
import {useStoredSelector} from './useStoredRecords';

/** The most recently updated deck is first; `undefined` while loading. */
export function useSortedDecks(): Deck[] | undefined {
  return useStoredSelector('decks', decks => decks && sortDecks(decks));
}

/** `undefined` while loading; `null` when no deck has `deckId`. */
export function useDeck(deckId: string | undefined): Deck | null | undefined {
  return useStoredSelector(
    'decks',
    decks => decks && (decks.find(({id}) => id === deckId) ?? null),
  );
}

export function useAreDraftsLoaded(): boolean {
  return useStoredSelector('deckDrafts', drafts => drafts !== undefined);
}

/** `undefined` while the collection is loading. */
export function useDeckOwnership(deckList: DeckList, catalog: Catalog): DeckOwnership | undefined {
  const ownedCounts = useOwnedCounts();
  return useMemo(
    () => ownedCounts && getDeckOwnership(resolveDeck(deckList, catalog), catalog, ownedCounts),
    [deckList, catalog, ownedCounts],
  );
}
