import {groupBy, sortBy} from '../common/lists';
import {getNameKey} from '../common/text';
import type {Card} from './card';

export interface CardSet {
  code: string;
  name: string;
  cards: Card[];
}

/** The card list with its lookup tables. Built once per card data version. */
export interface Catalog {
  /** Every printing, by set and then by collector number. */
  cards: Card[];
  sets: CardSet[];
  cardsById: ReadonlyMap<string, Card>;
  /** Keyed by `getNameKey`. The base printing is first. */
  printingsByNameKey: ReadonlyMap<string, Card[]>;
  /** The list of `printingsByNameKey` that contains the card with this id. */
  printingsById: ReadonlyMap<string, Card[]>;
}

/** Sets outside this list are newer, and follow it by code. */
const SET_RELEASE_ORDER = ['OGN', 'OGS', 'SFD', 'UNL', 'VEN', 'RAD'];
const PLAIN_COLLECTOR_NO = /^\d+$/;

function getSetOrderKey(card: Card): string {
  const releaseIndex = SET_RELEASE_ORDER.indexOf(card.setCode);
  const setKey = releaseIndex === -1 ? `~${card.setCode}` : String(releaseIndex);
  const paddedCollectorNo = card.collectorNo.replace(/\d+/, digits => digits.padStart(5, '0'));
  return `${setKey} ${paddedCollectorNo}`;
}

function sortPlainPrintingsFirst(printings: Card[]): Card[] {
  return sortBy(printings, card => (PLAIN_COLLECTOR_NO.test(card.collectorNo) ? 0 : 1));
}

export function buildCatalog(unsortedCards: readonly Card[]): Catalog {
  const cards = sortBy(unsortedCards, getSetOrderKey);
  const printingsByNameKey = new Map<string, Card[]>();
  const printingsById = new Map<string, Card[]>();
  for (const [nameKey, group] of groupBy(cards, card => getNameKey(card.name))) {
    const printings = sortPlainPrintingsFirst(group);
    printingsByNameKey.set(nameKey, printings);
    printings.forEach(card => printingsById.set(card.id, printings));
  }
  const sets = [...groupBy(cards, card => card.setCode)].map(([code, setCards]) => ({
    code,
    name: setCards[0].setName ?? code,
    cards: setCards,
  }));
  const cardsById = new Map(cards.map(card => [card.id, card]));
  return {cards, sets, cardsById, printingsByNameKey, printingsById};
}

/** Every printing that has the name of `card`, base printing first. */
export function getPrintings(catalog: Catalog, card: Card): Card[] {
  return catalog.printingsById.get(card.id) ?? [card];
}

export function getPrintingIds(catalog: Catalog, card: Card): string[] {
  return getPrintings(catalog, card).map(({id}) => id);
}

/** The lowest plain collector number in the earliest set that has the name of `card`. */
export function getBasePrinting(catalog: Catalog, card: Card): Card {
  return getPrintings(catalog, card)[0];
}

/** The base printing of `name`, ignoring case, accents and punctuation. */
export function findCardByName(catalog: Catalog, name: string): Card | undefined {
  return catalog.printingsByNameKey.get(getNameKey(name))?.[0];
}

export function getSetName(catalog: Catalog, setCode: string): string {
  return catalog.sets.find(set => set.code === setCode)?.name ?? setCode;
}
