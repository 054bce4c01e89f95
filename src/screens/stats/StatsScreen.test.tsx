import {fireEvent, screen} from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {generateGameHistory} from '../../../test/fixtures/gameHistory';
import {
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
  type GameOverrides,
} from '../../../test/fixtures/games';
import {pressControl} from '../../../test/interactions';
import {flushPendingWork, renderApp} from '../../../test/renderApp';
import {openStatsView} from '../../../test/steps/stats';
import {readStoredData} from '../../../test/storedData';

const VEXA = 'Vexa, Ember Queen';
const ORRIN = 'Orrin, Tide Warden';
const DUEL = {names: ['Sam', 'Mara'], legendNames: [VEXA, ORRIN], scores: [8, 6]};
const THREE_PLAYERS = {
  names: ['Ines', 'Theo', 'Noor'],
  legendNames: [null, VEXA],
  scores: [3, 8, 5],
  winnerSeat: 1,
};
const MATCH_DATA = {games: buildMatchGames([0, 1, 0], DUEL), matches: [buildMatch()]};
const LEADERBOARD_ROW = /: \d+ games?, /;

/** Games that started at 10:00 on the fake device's today, unless they say otherwise. */
function buildGames(...overrides: GameOverrides[]) {
  return overrides.map((fields, index) =>
    buildFinishedGame({
      id: `game-${index + 1}`,
      startedAt: new Date(2027, 0, 11, 10).toISOString(),
      ...fields,
    }),
  );
}

async function renderView(
  viewName: Parameters<typeof openStatsView>[0],
  ...overrides: GameOverrides[]
) {
  const device = await renderApp({data: {games: buildGames(...overrides)}});
  await openStatsView(viewName);
  return device;
}

function getButtonLabels(name: RegExp) {
  return screen.queryAllByRole('button', {name}).map(button => button.props.accessibilityLabel);
}

describe('History', () => {
  it('offers to start a game when there is none', async () => {
    await renderView('History');

    expect(screen.getByRole('button', {name: 'Start a game'})).toBeOnTheScreen();
  });

  it.each([
    ['a duel', DUEL, 'Sam (Vexa) won 8, Mara (Orrin) 6'],
    ['three players', THREE_PLAYERS, 'Theo (Vexa) won 8, Noor 5, Ines 3'],
    ['a draw', {scores: [6, 6], winnerSeat: null}, 'Player 1 6, Player 2 6, Draw'],
    [
      'an abandoned game',
      {winnerSeat: null, status: 'abandoned'},
      'Player 1 0, Player 2 0, Abandoned',
    ],
    [
      'a team game',
      {names: ['A', 'B', 'C', 'D'], scores: [9, 9, 11, 11], isTeamGame: true, winnerSeat: 2},
      'C & D won 11, A & B 9',
    ],
  ] as [string, GameOverrides, string][])(
    'shows the result of %s',
    async (_, overrides, expectedResult) => {
      await renderView('History', overrides);

      expect(getButtonLabels(/10:00 AM/)).toEqual([`${expectedResult}, 10:00 AM`]);
    },
  );

  it('heads a game that crossed midnight with the day on which it started', async () => {
    await renderView('History', {startedAt: new Date(2027, 0, 10, 23, 50).toISOString()});

    expect(screen.getByRole('heading', {name: 'Yesterday'})).toBeOnTheScreen();
  });

  it('shows a match as one entry with its games', async () => {
    await renderApp({data: MATCH_DATA});
    await openStatsView('History');

    expect(getButtonLabels(/ won |^Game \d/)).toEqual([
      'Sam (Vexa) won 2, Mara (Orrin) 1, Best of 3',
      'Game 1, 8–6',
      'Game 2, 8–6',
      'Game 3, 8–6',
    ]);
  });

  it('filters by player count', async () => {
    await renderView('History', DUEL, THREE_PLAYERS);

    await pressControl('Players: All games');
    await pressControl('3 players', 'radio');

    expect(getButtonLabels(/ won /)).toEqual([expect.stringMatching(/^Theo/)]);
  });

  it('filters by Legend', async () => {
    await renderView('History', DUEL, THREE_PLAYERS);

    await pressControl('Legend: All Legends');
    await pressControl(ORRIN, 'radio');

    expect(getButtonLabels(/ won /)).toEqual([expect.stringMatching(/^Sam/)]);
  });

  it('clears filters that match no game', async () => {
    await renderView('History', DUEL);
    await pressControl('Players: All games');
    await pressControl('2v2', 'radio');

    await pressControl('Clear filters');

    expect(getButtonLabels(/ won /)).toHaveLength(1);
  });

  it('deletes a game with its delete button', async () => {
    const device = await renderView('History', DUEL, THREE_PLAYERS);

    await pressControl('Edit list');
    await pressControl('Delete game: Sam vs Mara');

    expect((await readStoredData(device.storage)).games.map(game => game.id)).toEqual(['game-2']);
  });

  it('deletes a game with a swipe', async () => {
    const device = await renderView('History', DUEL);

    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag');
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpen');
    await flushPendingWork();

    expect((await readStoredData(device.storage)).games).toEqual([]);
  });

  it('ignores presses on a row during its swipe', async () => {
    await renderView('History', DUEL);

    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag');

    expect(screen.getByRole('button', {name: / won /})).toBeDisabled();
  });

  it('restores a deleted game on Undo', async () => {
    await renderView('History', DUEL);
    await pressControl('Edit list');
    await pressControl('Delete game: Sam vs Mara');

    await pressControl('Undo');

    expect(getButtonLabels(/ won /)).toHaveLength(1);
  });

  it('deletes a match with all its games', async () => {
    const device = await renderApp({data: MATCH_DATA});
    await openStatsView('History');

    await pressControl('Edit list');
    await pressControl('Delete match: Sam vs Mara');

    expect(await readStoredData(device.storage)).toMatchObject({games: [], matches: []});
  });

  it('exports the games as CSV', async () => {
    const device = await renderView('History', DUEL);

    await pressControl('Export games as CSV');

    expect(device.savedFiles).toEqual([
      {
        name: 'runetally-games-2027-01-11.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('2027-01-11 10:00,2027-01-11 10:20,2,1v1,8,Win,Sam'),
      },
    ]);
  });

  it('mounts only the first rows of a long history', async () => {
    await renderApp({data: {games: generateGameHistory({gameCount: 500}).games}});
    await openStatsView('History');

    expect(screen.getAllByLabelText(/ won /).length).toBeLessThan(50);
  });
});

describe('Leaderboard', () => {
  it('shows the empty state while every game is abandoned', async () => {
    await renderView('Leaderboard', {...DUEL, status: 'abandoned', winnerSeat: null});

    expect(screen.getByText('Finish a game to see stats.')).toBeOnTheScreen();
  });

  it('works without card data', async () => {
    const device = new FakeDevice();
    device.setConnected(false);
    await renderApp({device, data: {games: buildGames(THREE_PLAYERS)}});
    await openStatsView('Leaderboard');

    expect(getButtonLabels(LEADERBOARD_ROW)).toEqual([
      `${VEXA}: 1 game, 1 win, 100.0%, small sample`,
      'Unassigned: 1 game, 0 wins, 0.0%, small sample',
    ]);
  });

  it('does not mark five games as a small sample', async () => {
    await renderView('Leaderboard', DUEL, DUEL, DUEL, DUEL, DUEL);

    expect(getButtonLabels(LEADERBOARD_ROW)[0]).toBe(`${VEXA}: 5 games, 5 wins, 100.0%`);
  });

  it('sorts by the chosen column', async () => {
    await renderView('Leaderboard', DUEL);

    await pressControl('Sort by Legend');

    expect(screen.getByRole('button', {name: /^Orrin.*: 1 game/})).toHaveTextContent(/^1/);
  });

  it('filters by player count', async () => {
    await renderView('Leaderboard', DUEL, THREE_PLAYERS);

    await pressControl('2 players');

    expect(getButtonLabels(/^Vexa.*: /)).toEqual([expect.stringContaining('1 game,')]);
  });

  it('filters by period', async () => {
    await renderView('Leaderboard', DUEL, {...DUEL, startedAt: new Date(2027, 0, 4).toISOString()});

    await pressControl('Period: All time');
    await pressControl('Last 7 days', 'radio');

    expect(getButtonLabels(/^Vexa.*: /)).toEqual([expect.stringContaining('1 game,')]);
  });

  it('drops a deleted game', async () => {
    await renderView('History', DUEL, THREE_PLAYERS);
    await pressControl('Edit list');
    await pressControl('Delete game: Sam vs Mara');

    await openStatsView('Leaderboard');

    expect(getButtonLabels(/^Orrin/)).toEqual([]);
  });

  it('does not load score events', async () => {
    const device = await renderApp({data: generateGameHistory({gameCount: 3})});
    device.storage.readKeys.length = 0;

    await openStatsView('Leaderboard');
    await pressControl(/^Top Legend/);

    expect(device.storage.readKeys).not.toContain('events');
  });
});

it('lists each player once, whatever the case of the name', async () => {
  await renderView('Players', DUEL, {names: ['MARA', 'sam']}, {names: ['Sam', 'Mara']});

  expect(getButtonLabels(/%$/)).toEqual(['Sam: 2–1, 66.7%', 'Mara: 1–2, 33.3%']);
});
