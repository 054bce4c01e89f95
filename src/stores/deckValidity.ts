import type {Catalog} from '../domain/cards/catalog';
import {mapInBatches} from '../domain/common/batches';
import {memoizeByObject} from '../domain/common/memoize';
import type {Deck} from '../domain/decks/deck';
import {refreshValidity} from '../domain/decks/savedDecks';
import type {Database} from '../services/storage/database';
import {selectCatalog} from './selectors';

/** Validates each deck record once per catalog. */
const getRefreshFunction = memoizeByObject((catalog: Catalog) =>
  memoizeByObject((deck: Deck) => refreshValidity(deck, catalog)),
);

async function refreshStoredValidity(database: Database): Promise<void> {
  const {cards, decks} = await database.load(['cards', 'decks']);
  const catalog = decks.length > 0 ? selectCatalog(cards) : null;
  if (!catalog) {
    return;
  }
  const refreshDeck = getRefreshFunction(catalog);
  const refreshedDecks = await mapInBatches(decks, refreshDeck);
  if (refreshedDecks.some((deck, index) => deck !== decks[index])) {
    // A change during the batches has started a run of its own.
    await database.update(['cards', 'decks'], current =>
      current.cards === cards && current.decks === decks ? {decks: refreshedDecks} : {},
    );
  }
}

/**
 * Keeps each deck's `isValid` and `errors` in sync with the card data, also after a backup import.
 * Without card data they are unchanged. Returns the function that stops it.
 */
export function watchDeckValidity(database: Database): () => void {
  void refreshStoredValidity(database);
  return database.state.subscribe(({collections}, {collections: previous}) => {
    if (collections.cards !== previous.cards || collections.decks !== previous.decks) {
      void refreshStoredValidity(database);
    }
  });
}
