import {screen} from '@testing-library/react-native';
import {
  buildActiveGame,
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
} from '../../../test/fixtures/games';
import {press, pressTwice} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {getScore, readActiveGame} from '../../../test/steps/play';
import {readStoredData} from '../../../test/storedData';

it('says that there are no games yet', async () => {
  await renderApp();

  expect(screen.getByText('No games yet.')).toBeOnTheScreen();
});

it('resumes an older one of several unfinished games', async () => {
  const olderGame = buildActiveGame({names: ['Sam', 'Mara'], scores: [5, 2]});
  await renderApp({data: {activeGames: [olderGame, buildActiveGame({id: 'game-2'})]}});

  await press('Resume Sam vs Mara');

  expect(getScore('Sam')).toBe(5);
});

it('starts a rematch of the last game in one tap', async () => {
  const game = buildFinishedGame({
    names: ['Sam', 'Mara', 'Ines'],
    scores: [6, 2, 1],
    targetScore: 6,
  });
  const device = await renderApp({data: {games: [game]}});

  await press('Rematch');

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
  await press('Rematch');
  await press('Home');

  await press('Rematch');

  expect(getScore('Player 1')).toBe(0);
});

it('offers the next game of a match that is between games', async () => {
  await renderApp({data: {games: buildMatchGames([0]), matches: [buildMatch()]}});

  expect(await screen.findByText('Game 2: Player 2 chooses who goes first')).toBeOnTheScreen();
});

it('opens the Tools sheet', async () => {
  await renderApp();

  await press('Tools');

  expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
});

it('starts one game for a double tap on Rematch', async () => {
  const device = await renderApp({data: {games: [buildFinishedGame()]}});

  await pressTwice('Rematch');

  expect((await readStoredData(device.storage)).activeGames).toHaveLength(1);
});
