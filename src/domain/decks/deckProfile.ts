import type {Card} from '../cards/card';
import {COLORLESS} from '../cards/cardFilters';
import {createRange, groupBy, sortBy, sumBy} from '../common/lists';
import {countCopies, type DeckCard, listDeckCards, type ResolvedDeck} from './resolveDeck';

const HIGHEST_CURVE_COST = 7;

export interface LabeledCount {
  label: string;
  count: number;
}

/** Figures over the main deck with its Champion. Unknown cards are left out. */
export interface DeckProfile {
  energyCurve: LabeledCount[];
  averageCost: number | null;
  typeSplit: LabeledCount[];
  /** A two-color card counts toward both. */
  colorSplit: LabeledCount[];
}

interface CostQuantity {
  cost: number;
  qty: number;
}

/** Few cards cost 0, so that column appears only in a deck that has one. */
function getEnergyCurve(costs: readonly CostQuantity[]): LabeledCount[] {
  const columns = createRange(HIGHEST_CURVE_COST + 1).map(columnCost => ({
    label: columnCost === HIGHEST_CURVE_COST ? `${columnCost}+` : String(columnCost),
    count: countCopies(costs.filter(({cost}) => Math.min(cost, HIGHEST_CURVE_COST) === columnCost)),
  }));
  return columns[0].count > 0 ? columns : columns.slice(1);
}

function countByLabel(
  deckCards: readonly DeckCard[],
  getLabels: (card: Card) => string[],
): LabeledCount[] {
  const items = deckCards.flatMap(({card, qty}) =>
    card ? getLabels(card).map(label => ({label, qty})) : [],
  );
  const counts = [...groupBy(items, ({label}) => label)].map(([label, group]) => ({
    label,
    count: countCopies(group),
  }));
  return sortBy(counts, ({count}) => count, 'descending');
}

export function getDeckProfile(deck: ResolvedDeck): DeckProfile {
  const mainCards = listDeckCards(deck, ['champion', 'main']);
  const costs = mainCards.flatMap(({card, qty}) =>
    typeof card?.cost === 'number' ? [{cost: card.cost, qty}] : [],
  );
  const totalCost = sumBy(costs, ({cost, qty}) => cost * qty);
  return {
    energyCurve: getEnergyCurve(costs),
    averageCost: costs.length === 0 ? null : totalCost / countCopies(costs),
    typeSplit: countByLabel(mainCards, ({type}) => [type]),
    colorSplit: countByLabel(mainCards, ({colors}) => (colors.length === 0 ? [COLORLESS] : colors)),
  };
}
