import type {Card} from '../../cards/card';
import type {DeckEntry, DeckList, DeckSection} from '../deck';
import {getMaxSectionQty} from '../editDeck';
import {countCopies} from '../resolveDeck';
import {getSectionForType} from '../steps';
import {sharesChampionTag} from '../validation/cardRules';
import {FORMAT_RULES, RUNE_COUNT} from '../validation/formatRules';
import type {DeckReading, ReadCard, UnreadLine} from './deckReading';

function findLegendCard(cards: ReadCard[]): ReadCard | undefined {
  const legends = cards.filter(
    ({card, heading}) => card.type === 'Legend' && heading !== 'excluded',
  );
  return legends.find(({heading}) => heading === 'legend') ?? legends[0];
}

function findChampionCard(
  cards: ReadCard[],
  legend: Card | undefined,
  hasChampionHeading: boolean,
): ReadCard | undefined {
  const champions = cards.filter(
    ({card, heading}) => card.type === 'Champion' && heading !== 'side' && heading !== 'excluded',
  );
  const matchesLegend = ({card}: ReadCard): boolean =>
    legend !== undefined && sharesChampionTag(card, legend);
  const labeledChampions = champions.filter(({heading}) => heading === 'champion');
  return (
    labeledChampions.find(matchesLegend) ??
    labeledChampions.at(0) ??
    (hasChampionHeading ? undefined : champions.find(matchesLegend))
  );
}

/** Adds `qty` copies to `entries`, or returns the reason why they are left out. */
function addCopies(
  entries: Map<string, DeckEntry>,
  {card, heading}: ReadCard,
  qty: number,
): string | null {
  const typeSection = getSectionForType(card.type);
  if (typeSection === 'legend') {
    return 'A deck has one Legend. Extra Legends are not imported.';
  }
  if (heading === 'excluded') {
    return 'Listed outside the deck.';
  }
  const section: DeckSection = typeSection === 'main' && heading === 'side' ? 'side' : typeSection;
  const key = `${section} ${card.id}`;
  const totalQty = (entries.get(key)?.qty ?? 0) + qty;
  // A few copies too many are imported, so that validation names the rule that they break.
  const maxQty = Math.max(getMaxSectionQty(card), RUNE_COUNT);
  if (totalQty > maxQty) {
    return `More than ${maxQty} copies of ${card.name}.`;
  }
  entries.set(key, {cardId: card.id, section, qty: totalQty});
  return null;
}

/** Sorts the cards into sections. Each card that it leaves out is one of `rejectedLines`. */
export function assembleDeck(reading: DeckReading): {
  deckList: DeckList;
  rejectedLines: UnreadLine[];
} {
  const cards = reading.cards.filter(({qty}) => qty > 0);
  const legend = findLegendCard(cards);
  const champion = findChampionCard(cards, legend?.card, reading.hasChampionHeading);

  const entriesByKey = new Map<string, DeckEntry>();
  const rejectedLines: UnreadLine[] = [];
  for (const readCard of reading.cards) {
    const entryQty = readCard.qty - Number(readCard === legend || readCard === champion);
    const reason = entryQty > 0 ? addCopies(entriesByKey, readCard, entryQty) : null;
    if (reason !== null || readCard.qty === 0) {
      rejectedLines.push({...readCard.source, reason: reason ?? 'The quantity is 0.'});
    }
  }

  const entries = [...entriesByKey.values()];
  const sideCount = countCopies(entries.filter(({section}) => section === 'side'));
  return {
    deckList: {
      format: FORMAT_RULES.classic.sideDeckSizes.includes(sideCount) ? 'classic' : 'tournament',
      legendId: legend?.card.id ?? null,
      championId: champion?.card.id ?? null,
      entries,
    },
    rejectedLines,
  };
}
