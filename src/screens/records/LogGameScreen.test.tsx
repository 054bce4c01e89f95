import {screen} from '@testing-library/react-native';
import type {FakeDevice} from '../../../test/fakes/FakeDevice';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {readStoredData} from '../../../test/storedData';

async function openForm() {
  const device = await renderApp();
  await openTab('Stats');
  await pressControl('Log a game');
  return device;
}

async function saveGame(device: FakeDevice) {
  await pressControl('Save');
  return (await readStoredData(device.storage)).games;
}

it('adds the game to History', async () => {
  await openForm();
  await enterText('Player 1 name', 'Sam');
  await pressControl('Player 1 Legend');
  await pressControl('Vexa, Ember Queen');
  await pressControl('Sam won', 'radio');
  await pressControl('Increase score of Player 2');

  await pressControl('Save');

  expect(screen.getByRole('button', {name: /^Sam \(Vexa\) won 8, Player 2 1/})).toBeOnTheScreen();
});

it('asks for the result while the scores are tied', async () => {
  const device = await openForm();

  const games = await saveGame(device);

  expect(games).toEqual([]);
  expect(screen.getByText('Choose the winner or a draw')).toBeOnTheScreen();
});

it('logs a draw', async () => {
  const device = await openForm();

  await pressControl('Draw', 'radio');

  expect(await saveGame(device)).toMatchObject([{status: 'finished', winnerSeat: null}]);
});

it('gives both players of a team its score', async () => {
  const device = await openForm();

  await pressControl('2v2', 'radio');
  await pressControl('Player 3 & Player 4 won', 'radio');

  expect(await saveGame(device)).toMatchObject([
    {isTeamGame: true, winnerSeat: 2, players: [{score: 0}, {score: 0}, {score: 11}, {score: 11}]},
  ]);
});

it('logs the game on the chosen day', async () => {
  const device = await openForm();
  await pressControl('Draw', 'radio');

  await pressControl(/^Date/);
  await pressControl('Previous month');
  await pressControl('December 31, 2026');

  expect(await saveGame(device)).toMatchObject([
    {startedAt: new Date(2026, 11, 31, 12).toISOString()},
  ]);
});

it('offers no day after today', async () => {
  await openForm();

  await pressControl(/^Date/);

  expect(screen.getByRole('button', {name: 'January 11, 2027'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'January 12, 2027'})).toBeDisabled();
});

it('logs who went first', async () => {
  const device = await openForm();
  await pressControl('Draw', 'radio');

  await pressControl(/^First player/);
  await pressControl('Player 2', 'radio');

  expect(await saveGame(device)).toMatchObject([{firstSeat: 1}]);
});

it('asks before typed text is lost', async () => {
  await openForm();
  await enterText('Player 1 name', 'Sam');

  await pressControl('Close');

  expect(screen.getByRole('heading', {name: 'Discard your changes?'})).toBeOnTheScreen();
});
