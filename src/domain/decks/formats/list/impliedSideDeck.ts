import {countCopies} from '../../resolveDeck';
import {getSectionForType} from '../../steps';
import {MAIN_DECK_SIZE} from '../../validation/formatRules';
import type {ReadCard} from '../deckReading';

function isMainDeckCard({card, heading}: ReadCard): boolean {
  return heading !== 'excluded' && getSectionForType(card.type) === 'main';
}

/** Gives the heading `side` to the main-deck cards after the first `mainCapacity` copies. */
function moveOverflowToSide(cards: ReadCard[], mainCapacity: number): ReadCard[] {
  let freeCount = mainCapacity;
  return cards.flatMap(readCard => {
    if (!isMainDeckCard(readCard)) {
      return [readCard];
    }
    const mainQty = Math.min(readCard.qty, freeCount);
    freeCount -= mainQty;
    const sideQty = readCard.qty - mainQty;
    return [
      ...(mainQty > 0 || sideQty === 0 ? [{...readCard, qty: mainQty}] : []),
      ...(sideQty > 0 ? [{...readCard, qty: sideQty, heading: 'side' as const}] : []),
    ];
  });
}

/** Cards that follow a full main deck and the runes are a side deck that lacks its heading. */
function endsMainDeckBeforeRunes(cards: ReadCard[]): boolean {
  const lastRuneIndex = cards.map(({card}) => card.type).lastIndexOf('Rune');
  const mainCards = cards.slice(0, lastRuneIndex + 1).filter(isMainDeckCard);
  return countCopies(mainCards) === MAIN_DECK_SIZE;
}

/** In a list without headings, a blank line after a full main deck starts the side deck. */
function endsMainDeckAtBlankLine(cards: ReadCard[]): boolean {
  const mainCards = cards.filter(isMainDeckCard);
  const lineNumbers = mainCards.map(({source}) => source.lineNumber ?? 0);
  const getLineGap = (index: number): number => lineNumbers[index] - lineNumbers[index - 1];
  // The gap must follow adjacent lines: in double-spaced text it means nothing.
  const startsBlock = (index: number): boolean =>
    getLineGap(index) > 1 && getLineGap(index - 1) === 1;
  return (
    mainCards.every(({heading}) => heading === null) &&
    mainCards.some(
      (_, index) => startsBlock(index) && countCopies(mainCards.slice(0, index)) === MAIN_DECK_SIZE,
    )
  );
}

/**
 * Finds the side deck of a simulator line or of a list without a heading for it.
 * `unknownMainCount` is the number of main-deck copies whose simulator code matches no card.
 */
export function assignImpliedSideDeck(cards: ReadCard[], unknownMainCount: number): ReadCard[] {
  const hasImpliedSideDeck =
    !cards.some(({heading}) => heading === 'side') &&
    (cards.some(({isSimulatorCode}) => isSimulatorCode) ||
      endsMainDeckBeforeRunes(cards) ||
      endsMainDeckAtBlankLine(cards));
  return hasImpliedSideDeck
    ? moveOverflowToSide(cards, Math.max(MAIN_DECK_SIZE - unknownMainCount, 0))
    : cards;
}
