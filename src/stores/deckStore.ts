import type {Card} from '../domain/cards/card';
import type {Catalog} from '../domain/cards/catalog';
import {upsertRecord} from '../domain/common/lists';
import type {Deck, DeckDraft, DeckList, DeckSettings} from '../domain/decks/deck';
import {createEmptyDraft, rebaseDraft} from '../domain/decks/deckDraft';
import {getDraftName, getDuplicateDeckName, getUniqueDeckName} from '../domain/decks/deckName';
import {createDeck} from '../domain/decks/savedDecks';
import {getSettings, mergeSettings} from '../domain/settings/settings';
import {watchDeckValidity} from './deckValidity';
import {selectCatalog} from './selectors';
import type {StoreContext} from './storeContext';

/** An action that saves a deck validates it, and so requires card data. */
export interface DeckStore {
  /** Resolves to the new deck's id. A blank `name` becomes the Legend's; one in use gets a number. */
  addDeck(deckList: DeckList, name?: string): Promise<string>;
  /** Resolves to the new deck's id. */
  duplicateDeck(deck: Deck): Promise<string>;
  updateDeck(deckId: string, changes: Partial<DeckSettings>): Promise<void>;
  deleteDeck(deckId: string): Promise<void>;
  /** An empty draft in the format chosen last. It is not stored. */
  createDraft(id?: string): DeckDraft;
  /** `undefined` also while `deckDrafts` is not loaded. */
  findDraft(draftId: string): DeckDraft | undefined;
  saveDraft(draft: DeckDraft): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Creates or replaces the deck with the id of `draft`, and deletes the stored draft. */
  finishDraft(draft: DeckDraft): Promise<void>;
  start(): () => void;
}

function requireCatalog(cards: Card[]): Catalog {
  const catalog = selectCatalog(cards);
  if (!catalog) {
    throw new Error('Saving a deck requires card data, but the cards collection is empty');
  }
  return catalog;
}

function omitRecord<Item extends {id: string}>(records: Item[], omittedId: string): Item[] {
  return records.some(({id}) => id === omittedId)
    ? records.filter(({id}) => id !== omittedId)
    : records;
}

export function createDeckStore({database, createId, getTimestamp}: StoreContext): DeckStore {
  function upsertDeck(decks: Deck[], draft: DeckDraft, cards: Card[]): Deck[] {
    const updatedAt = getTimestamp();
    const createdAt = decks.find(({id}) => id === draft.id)?.createdAt ?? updatedAt;
    return upsertRecord(decks, createDeck(draft, requireCatalog(cards), {createdAt, updatedAt}));
  }

  async function insertDeck(
    deckList: DeckList,
    getName: (existingNames: string[], catalog: Catalog) => string,
  ): Promise<string> {
    const id = createId();
    await database.update(['cards', 'decks'], ({cards, decks}) => {
      const existingNames = decks.map(deck => deck.name);
      const name = getName(existingNames, requireCatalog(cards));
      return {decks: upsertDeck(decks, {...deckList, id, name}, cards)};
    });
    return id;
  }

  return {
    addDeck: (deckList, name = '') =>
      insertDeck(deckList, (existingNames, catalog) =>
        getUniqueDeckName(getDraftName({...deckList, name}, catalog), existingNames),
      ),

    duplicateDeck: deck =>
      insertDeck(deck, existingNames => getDuplicateDeckName(deck.name, existingNames)),

    updateDeck: (deckId, changes) =>
      database.update(
        ['cards', 'decks', 'deckDrafts', 'settings'],
        ({cards, decks, deckDrafts, settings}) => {
          const deck = decks.find(({id}) => id === deckId);
          if (!deck) {
            return {};
          }
          const draft = deckDrafts.find(({id}) => id === deckId);
          const rebasedDraft = draft && rebaseDraft(draft, deck, changes, requireCatalog(cards));
          return {
            decks: upsertDeck(decks, {...deck, ...changes}, cards),
            deckDrafts: rebasedDraft
              ? upsertRecord(deckDrafts, rebasedDraft)
              : omitRecord(deckDrafts, deckId),
            settings:
              changes.format && changes.format !== deck.format
                ? mergeSettings(settings, {lastDeckFormat: changes.format})
                : settings,
          };
        },
      ),

    deleteDeck: deckId =>
      database.update(['decks', 'deckDrafts'], ({decks, deckDrafts}) => ({
        decks: omitRecord(decks, deckId),
        deckDrafts: omitRecord(deckDrafts, deckId),
      })),

    createDraft(id = createId()) {
      const {lastDeckFormat} = getSettings(database.state.getState().collections.settings);
      return createEmptyDraft(id, lastDeckFormat);
    },

    findDraft: draftId =>
      database.state.getState().collections.deckDrafts?.find(({id}) => id === draftId),

    saveDraft: draft =>
      database.update(['deckDrafts'], ({deckDrafts}) => ({
        deckDrafts: upsertRecord(deckDrafts, draft),
      })),

    discardDraft: draftId =>
      database.update(['deckDrafts'], ({deckDrafts}) => ({
        deckDrafts: omitRecord(deckDrafts, draftId),
      })),

    finishDraft: draft =>
      database.update(['cards', 'decks', 'deckDrafts'], ({cards, decks, deckDrafts}) => ({
        decks: upsertDeck(decks, draft, cards),
        deckDrafts: omitRecord(deckDrafts, draft.id),
      })),

    start: () => watchDeckValidity(database),
  };
}
