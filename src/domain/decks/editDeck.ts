import type {Card} from '../cards/card';
import {type DeckEntry, type DeckList, type DeckSection, MAX_ENTRY_QTY} from './deck';
import type {DeckCard} from './resolveDeck';
import {getCopyLimit} from './validation/countRules';
import {RUNE_COUNT} from './validation/formatRules';

/** The most copies of `card` that one section can legally hold. */
export function getMaxSectionQty(card: Card): number {
  switch (card.type) {
    case 'Rune':
      return RUNE_COUNT;
    case 'Battlefield':
      return 1;
    default:
      return Math.min(getCopyLimit(card), MAX_ENTRY_QTY);
  }
}

/**
 * Adds `delta` copies to the first entry for one of `printingIds`, and removes an entry that
 * reaches 0. Without such an entry, it adds one for the first of `printingIds`.
 */
export function changeEntryQty(
  entries: readonly DeckEntry[],
  section: DeckSection,
  printingIds: readonly string[],
  delta: number,
): DeckEntry[] {
  const changedEntry = entries.find(
    entry => entry.section === section && printingIds.includes(entry.cardId),
  );
  const updatedEntries = changedEntry
    ? entries.map(entry =>
        entry === changedEntry
          ? {...entry, qty: Math.min(entry.qty + delta, MAX_ENTRY_QTY)}
          : entry,
      )
    : [...entries, {cardId: printingIds[0], section, qty: delta}];
  return updatedEntries.filter(({qty}) => qty > 0);
}

/** The change that takes every copy of `cardId` out of `step`. */
export function removeCard(
  {entries}: DeckList,
  {cardId, step}: Pick<DeckCard, 'cardId' | 'step'>,
): Partial<DeckList> {
  switch (step) {
    case 'legend':
      return {legendId: null};
    case 'champion':
      return {championId: null};
    default:
      return {entries: entries.filter(entry => entry.section !== step || entry.cardId !== cardId)};
  }
}
