import {screen} from '@testing-library/react-native';
import {pressControl} from '../interactions';
import {endGameWith, getScore, renderScoreboard} from '../steps/play';

it('2. Undo: reverses a Conquer, and the timeline shows the undo event', async () => {
  await renderScoreboard({scores: [3, 0]});
  await pressControl('Conquer for Player 1');
  expect(getScore('Player 1')).toBe(4);

  await pressControl('Undo');

  expect(getScore('Player 1')).toBe(3);
  await endGameWith('Player 1 wins');
  expect(await screen.findByText(/^Undo/)).toBeOnTheScreen();
});
