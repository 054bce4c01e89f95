import type {Card} from '../cards/card';
import {type Catalog, getPrintingIds} from '../cards/catalog';
import {type DeckEntry, type DeckList, MAX_ENTRY_QTY} from './deck';
import {countCopies} from './resolveDeck';
import {type DeckStep, isSection} from './steps';
import {getCopyLimit} from './validation/countRules';
import {RUNE_COUNT} from './validation/formatRules';

const ID_FIELDS = {legend: 'legendId', champion: 'championId'} as const;

/** What an edit applies to: every printing with the name of `card`, in one step. */
interface EditTarget {
  card: Card;
  step: DeckStep;
  catalog: Catalog;
}

/** The most copies of `card` that the main, rune or side section can legally hold. */
export function getMaxSectionQty(card: Card): number {
  return card.type === 'Rune' ? RUNE_COUNT : Math.min(getCopyLimit(card), MAX_ENTRY_QTY);
}

function listTargetEntries({entries}: DeckList, {card, step, catalog}: EditTarget): DeckEntry[] {
  const printingIds = getPrintingIds(catalog, card);
  return entries.filter(({section, cardId}) => section === step && printingIds.includes(cardId));
}

export function countCardCopies(deckList: DeckList, target: EditTarget): number {
  const {card, step, catalog} = target;
  return isSection(step)
    ? countCopies(listTargetEntries(deckList, target))
    : getPrintingIds(catalog, card).filter(id => id === deckList[ID_FIELDS[step]]).length;
}

/** The changes that leave `qty` copies. The printings that the deck has are kept where they can be. */
export function setCardQty(deckList: DeckList, target: EditTarget, qty: number): Partial<DeckList> {
  const {card, step} = target;
  if (!isSection(step)) {
    return {[ID_FIELDS[step]]: qty > 0 ? card.id : null};
  }
  const currentEntries = listTargetEntries(deckList, target);
  const targetEntries =
    currentEntries.length > 0 ? currentEntries : [{cardId: card.id, section: step, qty}];
  let remainingQty = Math.min(qty, MAX_ENTRY_QTY);
  const updatedEntries = targetEntries.map((entry, index) => {
    const isLast = index === targetEntries.length - 1;
    const entryQty = isLast ? remainingQty : Math.min(entry.qty, remainingQty);
    remainingQty -= entryQty;
    return {...entry, qty: entryQty};
  });
  const otherEntries = deckList.entries.filter(entry => !currentEntries.includes(entry));
  return {entries: [...otherEntries, ...updatedEntries.filter(entry => entry.qty > 0)]};
}

export function toggleCard(deckList: DeckList, target: EditTarget): Partial<DeckList> {
  return setCardQty(deckList, target, countCardCopies(deckList, target) > 0 ? 0 : 1);
}

/** The changes that take `cardIds` out of `step`. The ids need not be in the catalog. */
export function removeCards(
  {entries}: DeckList,
  step: DeckStep,
  cardIds: readonly string[],
): Partial<DeckList> {
  return isSection(step)
    ? {
        entries: entries.filter(
          ({section, cardId}) => section !== step || !cardIds.includes(cardId),
        ),
      }
    : {[ID_FIELDS[step]]: null};
}
