import type {Catalog} from '../cards/catalog';
import type {Deck, DeckDraft, DeckFormat, DeckSettings} from './deck';
import {getDefaultDeckName} from './deckName';

export function createEmptyDraft(id: string, format: DeckFormat): DeckDraft {
  return {id, name: '', format, legendId: null, championId: null, entries: []};
}

/** A deck that still has its default name gets a blank one, which follows a change of Legend. */
export function createDraftFromDeck(deck: Deck, catalog: Catalog): DeckDraft {
  const {id, format, legendId, championId, entries} = deck;
  const name = deck.name === getDefaultDeckName(deck, catalog) ? '' : deck.name;
  return {id, name, format, legendId, championId, entries};
}

function getContentKey({name, format, legendId, championId, entries}: DeckDraft): string {
  const entryKeys = entries.map(({section, cardId, qty}) => `${section} ${cardId} ${qty}`).sort();
  return JSON.stringify([name, format, legendId, championId, entryKeys]);
}

/** Ignores the order of entries, which changes when a card is removed and added again. */
export function hasSameContent(left: DeckDraft, right: DeckDraft): boolean {
  return getContentKey(left) === getContentKey(right);
}

/**
 * Carries the settings that `changes` alters in `deck` over to its draft, which would revert them
 * when finished. Returns `null` when the draft then equals the changed deck.
 */
export function rebaseDraft(
  draft: DeckDraft,
  deck: Deck,
  changes: Partial<DeckSettings>,
  catalog: Catalog,
): DeckDraft | null {
  const baseline = createDraftFromDeck(deck, catalog);
  const newBaseline = createDraftFromDeck({...deck, ...changes}, catalog);
  const rebasedDraft = {
    ...draft,
    name: newBaseline.name === baseline.name ? draft.name : newBaseline.name,
    format: newBaseline.format === baseline.format ? draft.format : newBaseline.format,
  };
  return hasSameContent(rebasedDraft, newBaseline) ? null : rebasedDraft;
}
