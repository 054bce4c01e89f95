import type {Card} from '../cards/card';
import {type Catalog, getBasePrinting} from '../cards/catalog';
import {sortBy, sumBy} from '../common/lists';
import type {DeckEntry, DeckList} from './deck';
import {countCopies, listDeckCards, type ResolvedDeck, resolveDeck} from './resolveDeck';
import {RUNE_COUNT} from './validation/formatRules';

function isRuneOfColor(card: Card | undefined, color: string): card is Card {
  return card?.type === 'Rune' && card.colors.length === 1 && card.colors[0] === color;
}

/** Prefers the printing that the deck already has. */
function findRune(color: string, deck: ResolvedDeck, catalog: Catalog): Card | undefined {
  const deckRune = deck.rune.find(({card}) => isRuneOfColor(card, color))?.card;
  const catalogRune = catalog.cards.find(card => isRuneOfColor(card, color));
  return deckRune ?? (catalogRune && getBasePrinting(catalog, catalogRune));
}

/** Splits RUNE_COUNT by the Sainte-Laguë method, from a minimum of 1 for each positive weight. */
function apportionRunes(weights: readonly number[]): number[] {
  const shares = weights.map(weight => ({weight, qty: Math.sign(weight)}));
  for (let runeCount = countCopies(shares); runeCount < RUNE_COUNT; runeCount++) {
    const [nextShare] = sortBy(shares, ({weight, qty}) => weight / (2 * qty + 1), 'descending');
    nextShare.qty += 1;
  }
  return shares.map(({qty}) => qty);
}

/** The entries with a full set of runes, in proportion to the main deck's use of the Legend's colors. */
export function fillRunes(deckList: DeckList, catalog: Catalog): DeckEntry[] {
  const deck = resolveDeck(deckList, catalog);
  const legendColors = deck.legend[0]?.card?.colors ?? [];
  const runes = legendColors.flatMap(color => findRune(color, deck, catalog) ?? []);
  if (runes.length === 0) {
    return deckList.entries;
  }
  const mainCards = listDeckCards(deck, ['champion', 'main']);
  const copyCounts = runes.map(({colors: [color]}) =>
    countCopies(mainCards.filter(({card}) => card?.colors.includes(color))),
  );
  const hasColoredCards = sumBy(copyCounts, count => count) > 0;
  const quantities = apportionRunes(hasColoredCards ? copyCounts : runes.map(() => 1));
  const runeEntries = runes
    .map((rune, index): DeckEntry => ({cardId: rune.id, section: 'rune', qty: quantities[index]}))
    .filter(({qty}) => qty > 0);
  return [...deckList.entries.filter(({section}) => section !== 'rune'), ...runeEntries];
}
