import {pressControl} from '../interactions';
import {getScore, readActiveGame, renderScoreboard} from '../steps/play';

it('4. Final-point conquer: a declined confirmation logs an event with delta 0', async () => {
  const device = await renderScoreboard({scores: [7, 0], targetScore: 8});

  await pressControl('Conquer for Player 1');
  await pressControl('No, draw a card');

  expect(getScore('Player 1')).toBe(7);
  const {events} = await readActiveGame(device);
  expect(events.at(-1)).toMatchObject({seat: 0, kind: 'conquer', delta: 0, scoreAfter: 7});
});
