import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {buildDeck} from '../../../test/fixtures/decks';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {openDecksTab} from '../../../test/steps/decks';
import {createRange} from '../../domain/common/lists';

function buildDecks(deckCount: number) {
  return createRange(deckCount).map(index =>
    buildDeck({id: `deck-${index}`, name: `Deck ${index}`}),
  );
}

/** Sorted, because FlashList recycles cells and their tree order is not their order on screen. */
function getDeckNames() {
  return screen
    .getAllByRole('button', {name: /^More for /})
    .map(button => button.props.accessibilityLabel.replace('More for ', ''))
    .sort();
}

it('shows the empty state', async () => {
  await openDecksTab();

  expect(screen.getByText('Build your first deck.')).toBeOnTheScreen();
});

it('offers Retry without card data', async () => {
  const device = new FakeDevice();
  device.setConnected(false);
  await renderApp({device, data: {decks: [buildDeck()]}});

  await openTab('Decks');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it("shows a deck's name, Legend, validity, owned share and date", async () => {
  const owned = [{cardId: 'ogn-021', count: 8, updatedAt: '2026-03-01T10:00:00.000Z'}];

  await openDecksTab({decks: [buildDeck()], owned});

  expect(
    screen.getByLabelText('Vexa Burn, Vexa, Ember Queen, Valid · Classic, 14% owned, Mar 1, 2026'),
  ).toBeOnTheScreen();
});

it('duplicates a deck under a new name', async () => {
  await openDecksTab({decks: [buildDeck()]});

  await pressControl('More for Vexa Burn');
  await pressControl('Duplicate');

  expect(getDeckNames()).toEqual(['Vexa Burn', 'Vexa Burn copy']);
});

it.each([
  ['Delete deck', ['Deck 1']],
  ['Cancel', ['Deck 0', 'Deck 1']],
])('follows the answer %s to Delete', async (answer, expectedNames) => {
  await openDecksTab({decks: buildDecks(2)});

  await pressControl('More for Deck 0');
  await pressControl('Delete');
  await pressControl(answer);

  expect(getDeckNames()).toEqual(expectedNames);
});

it('searches a long list', async () => {
  await openDecksTab({decks: buildDecks(8)});

  await enterText('Search decks', 'deck 7');

  expect(getDeckNames()).toEqual(['Deck 7']);
});
