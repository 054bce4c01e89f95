import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {
  buildActiveGame,
  buildMatch,
  buildMatchGames,
  getTimeAfter,
  type GameOverrides,
} from '../../../test/fixtures/games';
import {pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {endGameWith} from '../../../test/steps/play';
import {readStoredData} from '../../../test/storedData';
import type {StoredData} from '../../domain/storedData/collections';

const NAMES = ['Sam', 'Mara'];

/** Opens the Scoreboard of a game that stands at 7–3 after 18 minutes. */
async function resumeGame(
  overrides: GameOverrides = {},
  data: Partial<StoredData> = {},
  device = new FakeDevice(),
) {
  const activeGame = buildActiveGame({names: NAMES, scores: [7, 3], ...overrides});
  device.currentTime = new Date(activeGame.game.startedAt);
  device.advanceTime(18 * 60_000);
  await renderApp({device, data: {...data, activeGames: [activeGame]}});
  await pressControl(/^Resume /);
  return device;
}

async function winOnPoints() {
  await pressControl('Hold for Sam');
  await pressControl('Confirm winner');
}

/** Sam wins game 2 of a best of three. */
async function winSecondGame(firstWinnerSeat: number) {
  await resumeGame(
    {id: 'game-2', matchId: 'match-1', startedAt: getTimeAfter(20)},
    {matches: [buildMatch()], games: buildMatchGames([firstWinnerSeat], {names: NAMES})},
  );
  await winOnPoints();
}

describe('the result', () => {
  it('names the winner with the final scores and the duration', async () => {
    await resumeGame();

    await winOnPoints();

    expect(screen.getByRole('heading', {name: 'Sam wins'})).toBeOnTheScreen();
    expect(screen.getByLabelText('Final score of Sam: 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Final score of Mara: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 18 min')).toBeOnTheScreen();
  });

  it.each([
    ['Draw', 'Draw'],
    ['No result', 'Abandoned'],
  ])('after %s is "%s"', async (result, title) => {
    await resumeGame();

    await endGameWith(result);

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  });

  it('appears with its timeline while stored events are still loading', async () => {
    const device = new FakeDevice();
    await resumeGame({}, {}, device);
    const getItem = device.storage.getItem.bind(device.storage);
    device.storage.getItem = key => (key === 'events' ? new Promise(() => {}) : getItem(key));

    await winOnPoints();

    expect(screen.getByLabelText('18:00, Sam, Hold +1, 8–3')).toBeOnTheScreen();
  });

  it('stores a reason that is chosen afterwards', async () => {
    const device = await resumeGame();
    await endGameWith('Mara wins');

    await pressControl('Concession');

    const {games} = await readStoredData(device.storage);
    expect(games).toMatchObject([{winnerSeat: 1, endReason: 'concession'}]);
  });

  it('clears the reason on a second tap', async () => {
    const device = await resumeGame();
    await endGameWith('Mara wins');
    await pressControl('Concession');

    await pressControl('Concession');

    expect((await readStoredData(device.storage)).games).toMatchObject([{endReason: null}]);
  });
});

describe('the actions', () => {
  it('Save leads to History', async () => {
    await resumeGame();
    await winOnPoints();

    await pressControl('Save');

    expect(screen.getByRole('tab', {name: 'History'})).toBeSelected();
    expect(screen.getByRole('button', {name: /^Sam won 8, Mara 3/})).toBeOnTheScreen();
  });

  it('Delete removes the game', async () => {
    const device = await resumeGame();
    await winOnPoints();

    await pressControl('Delete');

    expect(await readStoredData(device.storage)).toMatchObject({activeGames: [], games: []});
  });

  it('Rematch starts the same players at 0', async () => {
    const device = await resumeGame();
    await winOnPoints();

    await pressControl('Rematch');

    const {activeGames} = await readStoredData(device.storage);
    expect(activeGames[0].game.players).toMatchObject([
      {name: 'Sam', score: 0},
      {name: 'Mara', score: 0},
    ]);
  });
});

describe('in a best of three', () => {
  it('shows the match score and the next game in place of Rematch', async () => {
    await winSecondGame(1);

    expect(screen.getByText('Match tied 1–1')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Mara first'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Rematch'})).toBeNull();
  });

  it('offers no next game on Home after the deciding game is deleted', async () => {
    await winSecondGame(0);

    await pressControl('Delete');

    expect(screen.getByRole('button', {name: 'New game'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Mara first'})).toBeNull();
  });

  it('leads to the Match Summary once the match is decided', async () => {
    await winSecondGame(0);

    await pressControl('Match summary');

    expect(screen.getByRole('heading', {name: 'Match summary'})).toBeOnTheScreen();
  });
});
