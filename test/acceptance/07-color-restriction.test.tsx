import {screen} from '@testing-library/react-native';
import {buildDeck} from '../fixtures/decks';
import {enterText, pressControl} from '../interactions';
import {openDeckDetail} from '../steps/decks';

const COLOR_ERROR = "Calm Sentinel is outside your Legend's colors (Fury, Mind)";

it("7. Color restriction: a card outside the Legend's colors gives a color error", async () => {
  await openDeckDetail(buildDeck());
  await pressControl('Edit deck');
  await pressControl('Show all colors', 'switch');
  await enterText('Search cards', 'Calm Sentinel');

  await pressControl('Increase Calm Sentinel');
  expect(screen.getByRole('button', {name: `Deck check: ${COLOR_ERROR}`})).toBeOnTheScreen();

  await pressControl('Finish');
  expect(screen.getByRole('button', {name: COLOR_ERROR})).toBeOnTheScreen();
});
