import {FURY_UNITS, TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {createSeededRandomSource} from '../../../test/fixtures/random';
import {buildCatalog} from '../cards/catalog';
import {resolveDeck} from './resolveDeck';
import {dealSampleHand, drawCard, takeMulligan} from './sampleHand';

const catalog = buildCatalog(TEST_CARDS);

function dealHand(deck = buildDeck()) {
  return dealSampleHand(resolveDeck(deck, catalog), createSeededRandomSource());
}

/** ogn-101 to ogn-104 in hand, ogn-105 to ogn-107 in the draw pile. */
function buildOrderedHand() {
  const entries = FURY_UNITS.slice(0, 7).map(({id}) => buildEntry(id));
  const {main} = resolveDeck(buildDeck({entries}), catalog);
  return {hand: main.slice(0, 4), drawPile: main.slice(4), canMulligan: true};
}

function getIds(deckCards: {cardId: string}[]) {
  return deckCards.map(({cardId}) => cardId);
}

it('deals 4 of the 39 cards beside the Champion', () => {
  const {hand, drawPile} = dealHand();

  expect([hand.length, drawPile.length]).toEqual([4, 35]);
  expect(getIds([...hand, ...drawPile])).not.toContain('ogn-011');
});

it('offers no mulligan when too few cards remain', () => {
  expect(dealHand(buildDeck({entries: [buildEntry('ogn-101', 5)]})).canMulligan).toBe(false);
});

it('replaces mulliganed cards from the top', () => {
  const {hand} = takeMulligan(buildOrderedHand(), [0, 2]);

  expect(getIds(hand)).toEqual(['ogn-105', 'ogn-102', 'ogn-106', 'ogn-104']);
});

it('recycles mulliganed cards to the bottom', () => {
  const {drawPile} = takeMulligan(buildOrderedHand(), [0, 2]);

  expect(getIds(drawPile)).toEqual(['ogn-107', 'ogn-101', 'ogn-103']);
});

it('allows one mulligan', () => {
  expect(takeMulligan(buildOrderedHand(), [0]).canMulligan).toBe(false);
});

it('rejects a mulligan of 3 cards', () => {
  expect(() => takeMulligan(buildOrderedHand(), [0, 1, 2])).toThrow('at most 2 items, received 3');
});

it('draws the top card', () => {
  expect(drawCard(buildOrderedHand()).hand[4].cardId).toBe('ogn-105');
});
