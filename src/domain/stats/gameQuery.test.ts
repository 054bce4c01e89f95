import {buildFinishedGame} from '../../../test/fixtures/games';
import {findGames, type GameQuery} from './gameQuery';

const GAMES = [
  buildFinishedGame({id: 'duel', names: ['Sam', 'Mara'], legendNames: ['A', 'B']}),
  buildFinishedGame({id: 'swapped', names: ['Mara', 'SAM'], legendNames: ['A', 'B']}),
  buildFinishedGame({id: 'bothLost', legendNames: ['C', 'A', 'B']}),
  buildFinishedGame({id: 'teammates', legendNames: ['A', 'B', 'C', null], isTeamGame: true}),
  buildFinishedGame({id: 'abandoned', legendNames: ['A', 'B'], status: 'abandoned'}),
];

function findIds(query: GameQuery) {
  return findGames(GAMES, query).map(game => game.id);
}

it('finds the finished games of a Legend', () => {
  expect(findIds({subject: {legendName: 'B'}})).toEqual([
    'duel',
    'swapped',
    'bothLost',
    'teammates',
  ]);
});

it('finds only the games that count for a matchup', () => {
  expect(findIds({subject: {legendName: 'A'}, opponent: {legendName: 'B'}})).toEqual([
    'duel',
    'swapped',
  ]);
});

it('requires one player to match both the name and the Legend', () => {
  expect(findIds({subject: {playerKey: 'sam', legendName: 'B'}})).toEqual(['swapped']);
});

it('selects Unassigned with a null legendName', () => {
  expect(findIds({subject: {legendName: null}})).toEqual(['teammates']);
});
