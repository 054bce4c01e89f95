import {buildFinishedGame} from '../../../test/fixtures/games';
import {filterGames} from './filters';

const NOW = new Date(2026, 2, 10, 15);

it.each([
  ['all', ['two', 'three', 'four', 'teams']],
  ['two', ['two']],
  ['three', ['three']],
  ['four', ['four', 'teams']],
  ['threeOrFour', ['three', 'four', 'teams']],
  ['teams', ['teams']],
] as const)('filters by playerCount %s', (playerCount, expectedIds) => {
  const games = [
    buildFinishedGame({id: 'two'}),
    buildFinishedGame({id: 'three', scores: [8, 0, 0]}),
    buildFinishedGame({id: 'four', scores: [8, 0, 0, 0]}),
    buildFinishedGame({id: 'teams', isTeamGame: true}),
  ];

  expect(filterGames(games, {playerCount, period: 'allTime'}, NOW).map(game => game.id)).toEqual(
    expectedIds,
  );
});

it.each([
  ['last7Days', new Date(2026, 2, 4)],
  ['last30Days', new Date(2026, 1, 9)],
  ['last90Days', new Date(2025, 11, 11)],
  ['thisYear', new Date(2026, 0, 1)],
] as const)('starts period %s at local midnight', (period, startDate) => {
  const games = [
    buildFinishedGame({id: 'before', startedAt: new Date(startDate.getTime() - 1).toISOString()}),
    buildFinishedGame({id: 'first', startedAt: startDate.toISOString()}),
  ];

  expect(filterGames(games, {playerCount: 'all', period}, NOW).map(game => game.id)).toEqual([
    'first',
  ]);
});
