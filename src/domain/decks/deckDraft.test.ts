import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntries, buildEntry} from '../../../test/fixtures/decks';
import {buildCatalog} from '../cards/catalog';
import {createDraftFromDeck, hasSameContent} from './deckDraft';

const catalog = buildCatalog(TEST_CARDS);

it('keeps a name that the player typed', () => {
  expect(createDraftFromDeck(buildDeck({name: 'Burn'}), catalog).name).toBe('Burn');
});

it('clears a default name, so that it follows the Legend', () => {
  expect(createDraftFromDeck(buildDeck({name: 'Vexa, Ember Queen'}), catalog).name).toBe('');
});

it('ignores the order of entries', () => {
  const entries = buildEntries().reverse();

  expect(hasSameContent(buildDeck(), buildDeck({entries}))).toBe(true);
});

it('detects a changed qty', () => {
  const entries = buildEntries(buildEntry('ogn-101', 2));

  expect(hasSameContent(buildDeck(), buildDeck({entries}))).toBe(false);
});
