import {getCardCode} from '../../cards/card';
import type {Catalog} from '../../cards/catalog';
import {groupBy} from '../../common/lists';
import type {Result} from '../../common/result';
import type {DeckList} from '../deck';
import {
  countCopies,
  type DeckCard,
  listDeckCards,
  mergePrintings,
  resolveDeck,
} from '../resolveDeck';
import {DECK_STEPS, type DeckStep, STEP_LABELS} from '../steps';
import {validateDeck} from '../validation/validateDeck';
import {encodeDeckCode} from './deckCode/encodeDeckCode';
import {type CountedReference, formatCardReference, parseCardReference} from './deckCode/layout';

export const INVALID_NOTE = '(invalid)';

/** Deck sites and the simulator list the battlefields before the runes. */
const SITE_STEP_ORDER: DeckStep[] = ['legend', 'champion', 'main', 'battlefield', 'rune', 'side'];
const SITE_HEADERS: Record<DeckStep, string> = {
  ...STEP_LABELS,
  main: 'MainDeck',
  side: 'Sideboard',
};

function getInvalidNotes(deckList: DeckList, catalog: Catalog): string[] {
  return validateDeck(deckList, catalog).length > 0 ? [INVALID_NOTE] : [];
}

/** The id of a card that left the catalog is its code in lower case, with "s" for "*". */
function getCodeForId(cardId: string, catalog: Catalog): string {
  const card = catalog.cardsById.get(cardId);
  return card
    ? getCardCode(card)
    : cardId.replace(/^\D+/, letters => letters.toUpperCase()).replace(/s$/, '*');
}

function formatCardLine({qty, name}: DeckCard): string {
  return `${qty} ${name.replace(/[‘’]/g, "'")}`;
}

export function exportDeckText(
  deckList: DeckList,
  catalog: Catalog,
  {isForDeckSites = false} = {},
): string {
  const deck = resolveDeck(deckList, catalog);
  const headers = isForDeckSites ? SITE_HEADERS : STEP_LABELS;
  const blocks = (isForDeckSites ? SITE_STEP_ORDER : DECK_STEPS).map(step =>
    [`${headers[step]}:`, ...mergePrintings(deck[step]).map(formatCardLine)].join('\n'),
  );
  return [...getInvalidNotes(deckList, catalog), ...blocks].join('\n\n');
}

/** Writes base printings, because the simulator rejects codes such as "007a" and "R01". */
export function exportSimulatorLine(
  deckList: DeckList,
  catalog: Catalog,
  {groupsCopies = false} = {},
): string {
  const deck = resolveDeck(deckList, catalog);
  const codes = SITE_STEP_ORDER.flatMap(step => mergePrintings(deck[step])).flatMap(
    ({baseCardId, qty}) => {
      const code = getCodeForId(baseCardId, catalog);
      return groupsCopies ? [`${code}-${qty}`] : Array<string>(qty).fill(`${code}-1`);
    },
  );
  return [...codes, ...getInvalidNotes(deckList, catalog)].join(' ');
}

function mergeReferences(cards: CountedReference[]): CountedReference[] {
  const groups = groupBy(cards, ({reference}) => formatCardReference(reference));
  return [...groups.values()].map(group => ({...group[0], qty: countCopies(group)}));
}

/** Fails when the layout can store neither a card's printing nor its base printing. */
export function exportDeckCode(deckList: DeckList, catalog: Catalog): Result<string> {
  const cards: (CountedReference & {step: DeckStep})[] = [];
  for (const {cardId, baseCardId, card, qty, step} of listDeckCards(
    resolveDeck(deckList, catalog),
  )) {
    const code = getCodeForId(cardId, catalog);
    const reference =
      parseCardReference(code) ?? parseCardReference(getCodeForId(baseCardId, catalog));
    if (!reference) {
      const cardLabel = card ? `${card.name} (${code})` : code;
      return {
        ok: false,
        message: `Deck codes don't cover ${cardLabel} yet. Export this deck as text instead.`,
      };
    }
    cards.push({reference, qty, step});
  }
  return {
    ok: true,
    value: encodeDeckCode({
      main: mergeReferences(cards.filter(({step}) => step !== 'side')),
      side: mergeReferences(cards.filter(({step}) => step === 'side')),
      champion: cards.find(({step}) => step === 'champion')?.reference ?? null,
    }),
  };
}
