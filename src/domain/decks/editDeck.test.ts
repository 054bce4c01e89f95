import {buildCard} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {changeEntryQty, getMaxSectionQty, removeCard} from './editDeck';

it('adds an entry for a new card', () => {
  expect(changeEntryQty([], 'main', ['ogn-101', 'ogn-101a'], 1)).toEqual([buildEntry('ogn-101')]);
});

it('adds a copy to the printing that the deck has', () => {
  expect(changeEntryQty([buildEntry('ogn-101a')], 'main', ['ogn-101', 'ogn-101a'], 1)).toEqual([
    buildEntry('ogn-101a', 2),
  ]);
});

it('removes an entry that reaches 0', () => {
  expect(changeEntryQty([buildEntry('ogn-101')], 'main', ['ogn-101'], -1)).toEqual([]);
});

it('leaves the same card in another section unchanged', () => {
  const entries = [buildEntry('ogn-101', 2)];

  expect(changeEntryQty(entries, 'side', ['ogn-101'], -1)).toEqual([buildEntry('ogn-101', 2)]);
});

it('stops at the largest qty that can be stored', () => {
  expect(changeEntryQty([buildEntry('ogn-101', 99)], 'main', ['ogn-101'], 1)[0].qty).toBe(99);
});

it.each([
  [{}, 3],
  [{copyLimit: 1}, 1],
  [{copyLimit: null}, 99],
  [{type: 'Rune'}, 12],
  [{type: 'Battlefield'}, 1],
] as const)('limits a section to the legal qty of %j', (overrides, expectedQty) => {
  expect(getMaxSectionQty(buildCard(overrides))).toBe(expectedQty);
});

it('removes a card from one section only', () => {
  const deck = buildDeck({entries: [buildEntry('ogn-101', 2), buildEntry('ogn-101', 1, 'side')]});

  expect(removeCard(deck, {cardId: 'ogn-101', step: 'side'})).toEqual({
    entries: [buildEntry('ogn-101', 2)],
  });
});

it('removes the Champion', () => {
  expect(removeCard(buildDeck(), {cardId: 'ogn-011', step: 'champion'})).toEqual({
    championId: null,
  });
});
