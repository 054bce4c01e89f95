import {screen, waitFor} from '@testing-library/react-native';
import {
  buildActiveGame,
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
} from '../../../test/fixtures/games';
import {pressControl, pressButtonTwice} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {getScore, readActiveGame, startGame} from '../../../test/steps/play';
import {readStoredData} from '../../../test/storedData';
import {MINUTE_MS} from '../../domain/common/dates';

it('says that there are no games yet', async () => {
  await renderApp();

  expect(screen.getByText('No games yet.')).toBeOnTheScreen();
});

it('resumes an older one of several unfinished games', async () => {
  const olderGame = buildActiveGame({names: ['Sam', 'Mara'], scores: [5, 2]});
  await renderApp({data: {activeGames: [olderGame, buildActiveGame({id: 'game-2'})]}});

  await pressControl('Resume Sam vs Mara');

  expect(getScore('Sam')).toBe(5);
});

it('starts a rematch of the last game in one tap', async () => {
  const game = buildFinishedGame({
    names: ['Sam', 'Mara', 'Ines'],
    scores: [6, 2, 1],
    targetScore: 6,
  });
  const device = await renderApp({data: {games: [game]}});

  await pressControl('Rematch');

  expect((await readActiveGame(device)).game).toMatchObject({
    targetScore: 6,
    players: [
      {name: 'Sam', score: 0},
      {name: 'Mara', score: 0},
      {name: 'Ines', score: 0},
    ],
  });
});

it('starts another rematch after returning from the first', async () => {
  await renderApp({data: {games: [buildFinishedGame()]}});
  await pressControl('Rematch');
  await pressControl('Home');

  await pressControl('Rematch');

  expect(getScore('Player 1')).toBe(0);
});

it('offers the next game of a match that is between games', async () => {
  await renderApp({data: {games: buildMatchGames([0]), matches: [buildMatch()]}});

  expect(await screen.findByText('Game 2: Player 2 chooses who goes first')).toBeOnTheScreen();
});

it('opens the Tools sheet', async () => {
  await renderApp();

  await pressControl('Tools');

  expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
});

it('starts one game for a double tap on Rematch', async () => {
  const device = await renderApp({data: {games: [buildFinishedGame()]}});

  await pressButtonTwice('Rematch');

  expect((await readStoredData(device.storage)).activeGames).toHaveLength(1);
});

it('deletes an unfinished game in one tap', async () => {
  const device = await renderApp({
    data: {activeGames: [buildActiveGame({names: ['Sam', 'Mara']})]},
  });

  await pressControl('Delete Sam vs Mara');

  await waitFor(async () => expect((await readStoredData(device.storage)).activeGames).toEqual([]));
});

it('restores a deleted unfinished game on Undo', async () => {
  await renderApp({
    data: {activeGames: [buildActiveGame({names: ['Sam', 'Mara'], scores: [5, 2]})]},
  });
  await pressControl('Delete Sam vs Mara');

  await pressControl('Undo');
  await pressControl('Resume Sam vs Mara');

  expect(getScore('Sam')).toBe(5);
});

describe('a match between two games', () => {
  function renderOpenMatch(winnerSeats: (number | null)[]) {
    return renderApp({data: {games: buildMatchGames(winnerSeats), matches: [buildMatch()]}});
  }

  it('has no Rematch', async () => {
    await renderOpenMatch([0]);

    await screen.findByRole('button', {name: 'End match'});

    expect(screen.queryByRole('button', {name: 'Rematch'})).toBeNull();
  });

  it.each([
    [[1], 'Player 2 wins it 1–0.'],
    [[0, null, 1], 'It counts as a 1–1 draw.'],
  ])(
    'states the result before it ends after game winners %j',
    async (winnerSeats, expectedText) => {
      await renderOpenMatch(winnerSeats);

      await pressControl('End match');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('offers no next game once it has ended', async () => {
    await renderOpenMatch([0]);

    await pressControl('End match');
    await pressControl('Confirm result');

    expect(screen.queryByRole('button', {name: 'Player 2 first'})).toBeNull();
  });
});

describe('the round alarm', () => {
  async function leaveTimedGame() {
    const device = await renderApp();
    await startGame(() => pressControl('Round clock', 'switch'));
    await pressControl('Home');
    return device;
  }

  it('vibrates outside the Scoreboard', async () => {
    const device = await leaveTimedGame();

    device.advanceTime(60 * MINUTE_MS);
    await screen.findByText('Time is up on the round clock');

    expect(device.haptics).toEqual(['alarm']);
  });

  it('does not vibrate again when the Scoreboard opens', async () => {
    const device = await leaveTimedGame();
    device.advanceTime(60 * MINUTE_MS);
    await screen.findByText('Time is up on the round clock');

    await pressControl('Resume');
    await screen.findByRole('heading', {name: 'Time is up'});

    expect(device.haptics).toEqual(['alarm']);
  });
});
