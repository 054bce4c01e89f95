import {buildGame} from '../../../test/fixtures/games';
import {getSides} from './sides';
import {rankSides} from './standings';

it('ranks the winner above a higher score', () => {
  const sides = getSides(buildGame({scores: [5, 7, 2]}));

  expect(rankSides(sides, 2).map(side => side.seat)).toEqual([2, 1, 0]);
});
