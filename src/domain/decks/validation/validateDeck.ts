import type {Catalog} from '../../cards/catalog';
import {groupBy, sortBy} from '../../common/lists';
import type {DeckList} from '../deck';
import {listDeckCards, mergePrintings, resolveDeck} from '../resolveDeck';
import {DECK_STEPS} from '../steps';
import {
  checkBannedCards,
  checkCardsKnown,
  checkCardTypes,
  checkChampionMatchesLegend,
  checkColors,
  checkSignaturesMatchLegend,
} from './cardRules';
import {
  checkBattlefieldCount,
  checkBattlefieldsDistinct,
  checkChampionPresent,
  checkCopyLimits,
  checkLegendPresent,
  checkMainDeckSize,
  checkRuneCount,
  checkSideDeckSize,
  checkSignatureCount,
} from './countRules';
import {FORMAT_RULES} from './formatRules';
import type {DeckRule, DeckViolation} from './violation';

export type {DeckViolation};

/** Within a step, a rule about one card precedes a count: it is the less obvious of the two. */
const DECK_RULES: DeckRule[] = [
  checkCardsKnown,
  checkCardTypes,
  checkChampionMatchesLegend,
  checkColors,
  checkSignaturesMatchLegend,
  checkBannedCards,
  checkCopyLimits,
  checkSignatureCount,
  checkBattlefieldsDistinct,
  checkLegendPresent,
  checkChampionPresent,
  checkMainDeckSize,
  checkRuneCount,
  checkBattlefieldCount,
  checkSideDeckSize,
];

/** The violations in step order, each message once. Empty for a valid deck. */
export function validateDeck(deckList: DeckList, catalog: Catalog): DeckViolation[] {
  const deck = resolveDeck(deckList, catalog);
  const violations = DECK_RULES.flatMap(checkRule =>
    checkRule(deck, FORMAT_RULES[deckList.format]),
  );
  const distinctViolations = [...groupBy(violations, ({message}) => message).values()].map(
    ([firstViolation]) => firstViolation,
  );
  return sortBy(distinctViolations, ({step}) => DECK_STEPS.indexOf(step));
}

/** Names the banned cards of a deck whose format allows them; otherwise `null`. */
export function getBannedCardNote(deckList: DeckList, catalog: Catalog): string | null {
  const bannedCards = listDeckCards(resolveDeck(deckList, catalog)).filter(
    ({card}) => card?.isBanned,
  );
  const names = mergePrintings(bannedCards).map(({name}) => name);
  return names.length > 0 && FORMAT_RULES[deckList.format].allowsBannedCards
    ? `Banned in tournaments: ${names.join('; ')}`
    : null;
}
