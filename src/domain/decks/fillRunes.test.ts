import {buildCard, TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import {fillRunes} from './fillRunes';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'ogn-021a', name: 'Fury Rune', type: 'Rune'}),
]);

it.each([
  {furyCount: 26, mindCount: 13, expectedQuantities: [8, 4]},
  {furyCount: 22, mindCount: 18, expectedQuantities: [7, 5]},
  {furyCount: 39, mindCount: 1, expectedQuantities: [11, 1]},
  {furyCount: 39, mindCount: 0, expectedQuantities: [12]},
  {furyCount: 0, mindCount: 0, expectedQuantities: [6, 6]},
])(
  'fills $expectedQuantities for $furyCount Fury and $mindCount Mind cards',
  ({furyCount, mindCount, expectedQuantities}) => {
    const entries = [buildEntry('ogn-101', furyCount), buildEntry('sfd-001', mindCount)];

    const filledEntries = fillRunes(buildDeck({championId: null, entries}), catalog);

    expect(filledEntries.slice(2).map(({qty}) => qty)).toEqual(expectedQuantities);
  },
);

it('replaces runes of other colors', () => {
  const deck = buildDeck({entries: [buildEntry('ogn-023', 12, 'rune')]});

  expect(fillRunes(deck, catalog)).toEqual([buildEntry('ogn-021', 12, 'rune')]);
});

it('keeps the printing that the deck has', () => {
  const deck = buildDeck({entries: [buildEntry('ogn-021a', 1, 'rune')]});

  expect(fillRunes(deck, catalog)).toEqual([buildEntry('ogn-021a', 12, 'rune')]);
});

it('changes nothing without a Legend', () => {
  const deck = buildDeck({legendId: null, entries: [buildEntry('ogn-023', 2, 'rune')]});

  expect(fillRunes(deck, catalog)).toEqual([buildEntry('ogn-023', 2, 'rune')]);
});
