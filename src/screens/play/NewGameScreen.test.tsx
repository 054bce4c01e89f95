import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {buildDeck} from '../../../test/fixtures/decks';
import {buildFinishedGame} from '../../../test/fixtures/games';
import {enterText, pressControl, pressButtonTwice} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {readActiveGame, startGame} from '../../../test/steps/play';
import {readStoredData} from '../../../test/storedData';

it('starts a default game in two taps', async () => {
  const device = await renderApp();

  await pressControl('New game');
  await pressControl('Start');

  expect((await readActiveGame(device)).game).toMatchObject({
    targetScore: 8,
    matchId: null,
    players: [{name: 'Player 1'}, {name: 'Player 2'}],
  });
});

it('starts one game for a double tap on Start', async () => {
  const device = await renderApp();
  await pressControl('New game');

  await pressButtonTwice('Start');

  expect((await readStoredData(device.storage)).activeGames).toHaveLength(1);
});

it('opens the Scoreboard with the typed names', async () => {
  await renderApp();

  await startGame(() => enterText('Player 2 name', ' Mara '));

  expect(screen.getByRole('button', {name: 'Hold for Mara'})).toBeOnTheScreen();
});

it('limits a name to 20 characters', async () => {
  await renderApp();
  await pressControl('New game');

  await enterText('Player 1 name', 'abcdefghijklmnopqrstuvwxyz');

  expect(screen.getByLabelText('Player 1 name')).toHaveDisplayValue('abcdefghijklmnopqrst');
});

it('asks before typed names are discarded', async () => {
  await renderApp();
  await pressControl('New game');
  await enterText('Player 1 name', 'Sam');

  await pressControl('Close');

  expect(screen.getByRole('heading', {name: 'Discard this game?'})).toBeOnTheScreen();
});

it('narrows the Legend picker by search', async () => {
  await renderApp();
  await pressControl('New game');
  await pressControl('Player 1 Legend');

  await enterText('Search Legends', 'tide');

  expect(screen.getByRole('button', {name: 'Orrin, Tide Warden'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Vexa, Ember Queen'})).toBeNull();
});

it('offers Retry in the Legend picker without card data', async () => {
  const device = new FakeDevice();
  device.setConnected(false);
  await renderApp({device});
  await pressControl('New game');

  await pressControl('Player 1 Legend');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it("sets a player's Legend from their deck", async () => {
  const deck = buildDeck({id: 'deck-1', name: 'Burn', legendId: 'ogn-001'});
  const device = await renderApp({data: {decks: [deck]}});

  await startGame(async () => {
    await pressControl('Player 2 deck');
    await pressControl('Burn', 'radio');
  });

  expect((await readActiveGame(device)).game.players[1]).toMatchObject({
    deckId: 'deck-1',
    legendName: 'Vexa, Ember Queen',
  });
});

it('fills in a recent player with their last Legend', async () => {
  const game = buildFinishedGame({
    names: ['Sam', 'Mara'],
    legendNames: [null, 'Orrin, Tide Warden'],
  });
  const device = await renderApp({data: {games: [game]}});

  await startGame(() => pressControl('Use Mara as Player 1'));

  expect((await readActiveGame(device)).game.players[0]).toMatchObject({
    name: 'Mara',
    legendName: 'Orrin, Tide Warden',
  });
});

it('stores a chosen first player', async () => {
  const device = await renderApp();

  await startGame(() => pressControl('Player 2 goes first'));

  expect((await readActiveGame(device)).game.firstSeat).toBe(1);
});

it('marks one player as first after Random', async () => {
  await renderApp();

  await startGame(() => pressControl('Random first player'));

  expect(screen.getAllByText('1st')).toHaveLength(1);
});
