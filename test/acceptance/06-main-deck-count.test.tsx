import {screen} from '@testing-library/react-native';
import {buildDeck, buildEntries, buildEntry} from '../fixtures/decks';
import {enterText, pressControl} from '../interactions';
import {openDeckDetail} from '../steps/decks';

it('6. Main deck count: 39 cards are invalid, and one more card makes the deck valid', async () => {
  await openDeckDetail(buildDeck({entries: buildEntries(buildEntry('ogn-113', 2))}));
  expect(screen.getByText('Invalid · Classic')).toBeOnTheScreen();

  await pressControl('Main deck has 39/40 cards');
  await enterText('Search cards', 'Mind Spark');
  await pressControl('Increase Mind Spark');
  expect(screen.getByText('40/40')).toBeOnTheScreen();
  await pressControl('Finish');

  expect(screen.getByText('Valid · Classic')).toBeOnTheScreen();
  expect(screen.queryByText('Main deck has 39/40 cards')).not.toBeOnTheScreen();
});
