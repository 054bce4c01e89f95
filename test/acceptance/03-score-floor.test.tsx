import {pressControl} from '../interactions';
import {getScore, renderScoreboard} from '../steps/play';

it('3. Score floor: Manual −1 leaves a score of 0 at 0', async () => {
  await renderScoreboard();

  await pressControl('Manual −1 for Player 2');

  expect(getScore('Player 2')).toBe(0);
});
