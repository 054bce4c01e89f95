import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import {createDeck, findDeckUsages, refreshValidity, searchDecks, sortDecks} from './savedDecks';

const catalog = buildCatalog(TEST_CARDS);
const timestamps = {createdAt: '2026-04-01T10:00:00.000Z', updatedAt: '2026-04-02T10:00:00.000Z'};

it('stores the errors of an invalid deck', () => {
  expect(createDeck(buildDeck({legendId: null}), catalog, timestamps)).toMatchObject({
    isValid: false,
    errors: ['Deck has no Legend'],
  });
});

it("gives a deck with a blank name its Legend's", () => {
  expect(createDeck(buildDeck({name: '  '}), catalog, timestamps).name).toBe('Vexa, Ember Queen');
});

it('marks a deck invalid when its card leaves the catalog, and changes nothing else', () => {
  const smallerCatalog = buildCatalog(TEST_CARDS.filter(({id}) => id !== 'ogn-102'));

  expect(refreshValidity(buildDeck(), smallerCatalog)).toEqual(
    buildDeck({isValid: false, errors: ['Unknown card (ogn-102) is not in the card data']}),
  );
});

it('returns the same deck when its validity is unchanged', () => {
  const deck = buildDeck();

  expect(refreshValidity(deck, catalog)).toBe(deck);
});

it('sorts the most recently updated deck first', () => {
  const decks = [buildDeck({id: 'older'}), buildDeck({id: 'newer', ...timestamps})];

  expect(sortDecks(decks).map(({id}) => id)).toEqual(['newer', 'older']);
});

it('finds the decks that use any printing of a card', () => {
  const decks = [buildDeck(), buildDeck({id: 'deck-2', entries: []})];

  expect(findDeckUsages(decks, catalog.cardsById.get('ogn-101a')!, catalog)).toEqual([
    {deck: decks[0], qty: 3},
  ]);
});

it('counts the Champion as a use', () => {
  const decks = [buildDeck({entries: [buildEntry('ogn-011', 2)]})];

  expect(findDeckUsages(decks, catalog.cardsById.get('ogn-011')!, catalog)[0].qty).toBe(3);
});

it.each([
  ['BURN', ['Vexa Burn']],
  ['kelzar', ['Контроль']],
  ['контр', ['Контроль']],
  [' ', ['Vexa Burn', 'Контроль']],
])('searches deck and Legend names for %j', (query, expectedNames) => {
  const decks = [buildDeck(), buildDeck({name: 'Контроль', legendId: 'ogn-003'})];

  expect(searchDecks(decks, query, catalog).map(({name}) => name)).toEqual(expectedNames);
});
