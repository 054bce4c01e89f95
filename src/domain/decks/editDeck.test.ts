import {buildCard, TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import type {DeckEntry} from './deck';
import {countCardCopies, getMaxSectionQty, removeCards, setCardQty, toggleCard} from './editDeck';
import type {DeckStep} from './steps';

const catalog = buildCatalog(TEST_CARDS);

function buildTarget(cardId: string, step: DeckStep = 'main') {
  return {card: catalog.cardsById.get(cardId)!, step, catalog};
}

function setFuryUnitQty(entries: DeckEntry[], qty: number) {
  return setCardQty(buildDeck({entries}), buildTarget('ogn-101'), qty).entries;
}

it('adds an entry for a new card', () => {
  expect(setFuryUnitQty([], 1)).toEqual([buildEntry('ogn-101')]);
});

it('adds a copy to the printing that the deck has', () => {
  expect(setFuryUnitQty([buildEntry('ogn-101a')], 2)).toEqual([buildEntry('ogn-101a', 2)]);
});

it('keeps both printings while the qty allows it', () => {
  expect(setFuryUnitQty([buildEntry('ogn-101a'), buildEntry('ogn-101', 2)], 2)).toEqual([
    buildEntry('ogn-101a'),
    buildEntry('ogn-101'),
  ]);
});

it('removes every printing at 0', () => {
  expect(setFuryUnitQty([buildEntry('ogn-101a'), buildEntry('ogn-101')], 0)).toEqual([]);
});

it('leaves the same card in another section unchanged', () => {
  expect(setFuryUnitQty([buildEntry('ogn-101', 2, 'side')], 0)).toEqual([
    buildEntry('ogn-101', 2, 'side'),
  ]);
});

it('stops at the largest qty that can be stored', () => {
  expect(setFuryUnitQty([], 100)).toEqual([buildEntry('ogn-101', 99)]);
});

it('counts another printing of the Legend as chosen', () => {
  expect(countCardCopies(buildDeck(), buildTarget('sfd-004', 'legend'))).toBe(1);
});

it('changes nothing but the Legend when another is chosen', () => {
  expect(toggleCard(buildDeck(), buildTarget('ogn-002', 'legend'))).toEqual({legendId: 'ogn-002'});
});

it('toggles a chosen battlefield off', () => {
  const deck = buildDeck({entries: [buildEntry('ogn-031', 2, 'battlefield')]});

  expect(toggleCard(deck, buildTarget('ogn-031', 'battlefield'))).toEqual({entries: []});
});

it.each([
  [{}, 3],
  [{copyLimit: 1}, 1],
  [{copyLimit: null}, 99],
  [{type: 'Rune'}, 12],
] as const)('limits a section to the legal qty of %j', (overrides, expectedQty) => {
  expect(getMaxSectionQty(buildCard(overrides))).toBe(expectedQty);
});

it('removes an unknown card from one section only', () => {
  const deck = buildDeck({entries: [buildEntry('ogn-999', 2), buildEntry('ogn-999', 1, 'side')]});

  expect(removeCards(deck, 'side', ['ogn-999'])).toEqual({entries: [buildEntry('ogn-999', 2)]});
});

it('removes the Champion', () => {
  expect(removeCards(buildDeck(), 'champion', ['ogn-011'])).toEqual({championId: null});
});
