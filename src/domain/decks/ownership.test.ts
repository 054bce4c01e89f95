import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import type {DeckEntry} from './deck';
import {formatMissingCards, getDeckOwnership} from './ownership';
import {resolveDeck} from './resolveDeck';

const catalog = buildCatalog(TEST_CARDS);

function getOwnership(entries: DeckEntry[], owned: Record<string, number>) {
  const deck = resolveDeck(buildDeck({legendId: null, championId: null, entries}), catalog);
  return getDeckOwnership(deck, catalog, new Map(Object.entries(owned)));
}

it('counts the Legend, Champion, runes and battlefields', () => {
  expect(getDeckOwnership(resolveDeck(buildDeck(), catalog), catalog, new Map())).toMatchObject({
    missingCount: 56,
    totalCount: 56,
  });
});

it('covers a need with any printing', () => {
  expect(getOwnership([buildEntry('ogn-101', 3)], {'ogn-101': 1, 'ogn-101a': 1})).toMatchObject({
    missingCount: 1,
    ownedCount: 2,
  });
});

it('does not count spare copies as owned', () => {
  expect(getOwnership([buildEntry('ogn-101', 2)], {'ogn-101': 9}).ownedCount).toBe(2);
});

it('gives owned copies to the main deck before the side deck', () => {
  const entries = [buildEntry('ogn-101', 1, 'side'), buildEntry('ogn-101', 2)];

  expect(getOwnership(entries, {'ogn-101': 2}).missingCards).toMatchObject([
    {step: 'side', qty: 1},
  ]);
});

it('lists each missing name once', () => {
  const entries = [buildEntry('ogn-101'), buildEntry('sfd-001'), buildEntry('ogn-101a', 2, 'side')];

  expect(formatMissingCards(getOwnership(entries, {}).missingCards)).toBe(
    '3 Fury Unit 1\n1 Mind Spark',
  );
});
