import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import {
  getDefaultDeckName,
  getDuplicateDeckName,
  getUniqueDeckName,
  normalizeDeckName,
} from './deckName';

const catalog = buildCatalog(TEST_CARDS);

it("defaults to the Legend's name", () => {
  expect(getDefaultDeckName(buildDeck(), catalog)).toBe('Vexa, Ember Queen');
});

it('has a default without a Legend', () => {
  expect(getDefaultDeckName(buildDeck({legendId: null}), catalog)).toBe('New deck');
});

it('normalizes pasted whitespace to one line', () => {
  expect(normalizeDeckName('  Vexa\n\tBurn ')).toBe('Vexa Burn');
});

it('truncates between emoji, not inside one', () => {
  expect(normalizeDeckName('🔥'.repeat(41))).toBe('🔥'.repeat(40));
});

it('keeps a name that is unused', () => {
  expect(getUniqueDeckName('Burn', ['Tempo'])).toBe('Burn');
});

it('numbers a name that is in use', () => {
  expect(getUniqueDeckName('Burn', ['Burn', 'Burn 2'])).toBe('Burn 3');
});

it('numbers the duplicate of a duplicate', () => {
  expect(getDuplicateDeckName('Burn copy', ['Burn', 'Burn copy'])).toBe('Burn copy 2');
});

it('shortens a 40-character name to fit the suffix', () => {
  expect(getDuplicateDeckName('x'.repeat(40), [])).toBe(`${'x'.repeat(35)} copy`);
});
