import {buildCard, TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import type {DeckEntry} from './deck';
import {getDeckProfile} from './deckProfile';
import {resolveDeck} from './resolveDeck';

const catalog = buildCatalog([
  ...TEST_CARDS,
  buildCard({id: 'unl-001', name: 'Free Spell', cost: 0}),
  buildCard({id: 'unl-002', name: 'Huge Unit', cost: 10, colors: ['Fury', 'Mind']}),
]);

/** The Champion is a Fury card with cost 2. */
function getProfile(...entries: DeckEntry[]) {
  return getDeckProfile(resolveDeck(buildDeck({entries}), catalog));
}

it('counts the Champion and the main deck in the curve, not the side deck', () => {
  const {energyCurve} = getProfile(buildEntry('ogn-101', 3), buildEntry('ogn-103', 3, 'side'));

  expect(energyCurve.map(({count}) => count)).toEqual([3, 1, 0, 0, 0, 0, 0]);
});

it('puts costs above 7 in the last column', () => {
  expect(getProfile(buildEntry('unl-002', 2)).energyCurve[6]).toEqual({label: '7+', count: 2});
});

it('adds a column for a card that costs 0', () => {
  expect(getProfile(buildEntry('unl-001')).energyCurve[0]).toEqual({label: '0', count: 1});
});

it('averages real costs over copies', () => {
  expect(getProfile(buildEntry('unl-002', 3)).averageCost).toBe(8);
});

it('has no average without cards', () => {
  const deck = resolveDeck(buildDeck({championId: null, entries: []}), catalog);

  expect(getDeckProfile(deck).averageCost).toBeNull();
});

it('splits by type, largest first', () => {
  expect(getProfile(buildEntry('sfd-001', 3)).typeSplit).toEqual([
    {label: 'Spell', count: 3},
    {label: 'Champion', count: 1},
  ]);
});

it('counts a two-color card toward both colors', () => {
  expect(getProfile(buildEntry('unl-002', 2), buildEntry('sfd-003')).colorSplit).toEqual([
    {label: 'Fury', count: 3},
    {label: 'Mind', count: 2},
    {label: 'Colorless', count: 1},
  ]);
});
