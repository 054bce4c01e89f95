import {
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
  getTimeAfter,
} from '../../../test/fixtures/games';
import {
  buildHistoryEntries,
  filterHistoryEntries,
  groupEntriesByDay,
  listLegendNames,
  type HistoryEntry,
} from './historyEntries';

function getGameIds(entries: HistoryEntry[]) {
  return entries.map(entry => entry.games.map(game => game.id));
}

describe('buildHistoryEntries', () => {
  it('lists the newest game first, whatever the stored order', () => {
    const games = [2, 3, 1].map(hour =>
      buildFinishedGame({id: `hour-${hour}`, startedAt: getTimeAfter(hour * 60)}),
    );

    expect(getGameIds(buildHistoryEntries(games))).toEqual([['hour-3'], ['hour-2'], ['hour-1']]);
  });

  it('makes one entry of a best of three', () => {
    const entries = buildHistoryEntries(buildMatchGames([0, 1, 0]), [buildMatch()]);

    expect(getGameIds(entries)).toEqual([['game-1', 'game-2', 'game-3']]);
  });

  it('lists a single game on the clock as a plain game', () => {
    const [entry] = buildHistoryEntries(buildMatchGames([0]), [buildMatch({winsRequired: 1})]);

    expect(entry.match).toBeNull();
  });
});

describe('filterHistoryEntries', () => {
  const entries = buildHistoryEntries([
    buildFinishedGame({id: 'duel', legendNames: ['A', null]}),
    buildFinishedGame({id: 'three', legendNames: ['B', 'C', 'A']}),
  ]);

  it('combines the player count and the Legend', () => {
    expect(
      getGameIds(filterHistoryEntries(entries, {playerCount: 'three', legendName: 'A'})),
    ).toEqual([['three']]);
  });

  it('selects Unassigned with a null legendName', () => {
    expect(
      getGameIds(filterHistoryEntries(entries, {playerCount: 'all', legendName: null})),
    ).toEqual([['duel']]);
  });
});

it('groups a game that crosses midnight under the local day on which it started', () => {
  const games = [
    buildFinishedGame({id: 'evening', startedAt: new Date(2026, 2, 1, 20).toISOString()}),
    buildFinishedGame({id: 'crossing', startedAt: new Date(2026, 2, 1, 23, 50).toISOString()}),
    buildFinishedGame({id: 'night', startedAt: new Date(2026, 2, 2, 0, 15).toISOString()}),
  ];

  const days = groupEntriesByDay(buildHistoryEntries(games));

  expect(days.map(day => getGameIds(day.entries).flat())).toEqual([
    ['night'],
    ['crossing', 'evening'],
  ]);
});

it('lists each Legend once, with Unassigned last', () => {
  expect(listLegendNames([buildFinishedGame({legendNames: [null, 'b', 'A', 'A']})])).toEqual([
    'A',
    'b',
    null,
  ]);
});
