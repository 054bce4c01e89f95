import {type Card, parseCardName} from '../../src/domain/cards/card';
import {type Catalog, getBasePrinting} from '../../src/domain/cards/catalog';
import {type RandomSource, shuffleItems} from '../../src/domain/common/random';
import type {DeckEntry, DeckList} from '../../src/domain/decks/deck';
import {fillRunes} from '../../src/domain/decks/fillRunes';
import {fitsLegendColors} from '../../src/domain/decks/validation/cardRules';

const MAIN_TYPES = ['Unit', 'Spell', 'Gear'];
// With the Champion, these make 40 cards.
const MAIN_QUANTITIES = [3, 3, 3, 3, 3, 3, 3, 3, 3, 2, 2, 2, 2, 2, 1, 1];
const ARCHETYPES = ['Tempo', 'Aggro', 'Control', 'Midrange', 'Ramp'];

export function listBasePrintings(catalog: Catalog): Card[] {
  return catalog.cards.filter(card => getBasePrinting(catalog, card) === card && !card.isBanned);
}

export function getDemoDeckName(legend: Card, index: number): string {
  return `${parseCardName(legend.name).shortName} ${ARCHETYPES[index % ARCHETYPES.length]}`;
}

/** A random legal deck under `legend`. */
export function buildDemoDeckList(
  legend: Card,
  catalog: Catalog,
  getRandomBytes: RandomSource,
): DeckList {
  const cards = shuffleItems(listBasePrintings(catalog), getRandomBytes).filter(card =>
    fitsLegendColors(card, legend),
  );
  const champion = cards.find(
    card => card.type === 'Champion' && card.championTag === legend.championTag,
  );
  const mainEntries = cards
    .filter(card => MAIN_TYPES.includes(card.type) && !card.isSignature && card.copyLimit !== 1)
    .slice(0, MAIN_QUANTITIES.length)
    .map((card, index): DeckEntry => ({
      cardId: card.id,
      section: 'main',
      qty: MAIN_QUANTITIES[index],
    }));
  const battlefieldEntries = cards
    .filter(card => card.type === 'Battlefield')
    .slice(0, 3)
    .map((card): DeckEntry => ({cardId: card.id, section: 'battlefield', qty: 1}));
  const deckList: DeckList = {
    format: 'classic',
    legendId: legend.id,
    championId: champion?.id ?? null,
    entries: [...mainEntries, ...battlefieldEntries],
  };
  return {...deckList, entries: fillRunes(deckList, catalog)};
}
