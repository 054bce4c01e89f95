import {screen, within} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/domain/common/dates';
import type {FakeDevice} from '../fakes/FakeDevice';
import {enterText, openTab, pressControl} from '../interactions';
import {renderApp, restartApp} from '../renderApp';
import {
  endGameWith,
  getScore,
  readActiveGame,
  restartAndResume,
  scoreHolds,
  startGame,
} from '../steps/play';
import {readStoredData} from '../storedData';

async function startMatch(...switchNames: string[]) {
  const device = await renderApp();
  await startGame(async () => {
    await enterText('Player 1 name', 'Sam');
    await enterText('Player 2 name', 'Mara');
    for (const switchName of switchNames) {
      await pressControl(switchName, 'switch');
    }
  });
  return device;
}

async function endGameAfter(device: FakeDevice, minuteCount: number, result: string) {
  device.advanceTime(minuteCount * MINUTE_MS);
  await endGameWith(result);
}

/** Starts with the dialog that opens when time is called. */
async function playExtraTurns() {
  await pressControl('Start extra turn 1');
  for (const label of ['Start extra turn 2', 'Start extra turn 3', 'End the last turn']) {
    await pressControl(/^Extra turns/);
    await pressControl(label);
  }
}

function findClock(text: string) {
  return screen.findByRole('button', {name: `Game options: ${text}`});
}

async function openHistory() {
  await pressControl('Save');
  await openTab('History');
}

describe('a best of three', () => {
  it('ends 2–1, with a restart between games and one during a game', async () => {
    const device = await startMatch('Best of three');
    await endGameAfter(device, 10, 'Sam wins');
    await restartApp(device);
    await pressControl('Mara first');
    await endGameAfter(device, 10, 'Mara wins');
    await pressControl('Sam first');
    await scoreHolds('Sam', 4);
    await restartAndResume(device);
    expect(await findClock('0:00, Game 3, 1–1')).toBeOnTheScreen();

    await scoreHolds('Sam', 4);
    await pressControl('Confirm winner');
    await openHistory();

    expect(
      await screen.findAllByRole('button', {name: /^Sam won 2, Mara 1, Best of 3/}),
    ).toHaveLength(1);
  });

  it('stores the first player whom the loser chose', async () => {
    const device = await startMatch('Best of three');
    await endGameAfter(device, 10, 'Sam wins');

    await pressControl('Mara first');

    expect((await readActiveGame(device)).game.firstSeat).toBe(1);
  });

  it('keeps the first player after a drawn game', async () => {
    const device = await startMatch('Best of three');
    await endGameAfter(device, 10, 'Sam wins');
    await pressControl('Mara first');
    await endGameAfter(device, 10, 'Draw');

    await pressControl('Start game 3');

    expect((await readActiveGame(device)).game.firstSeat).toBe(1);
  });

  it('keeps the screen awake in game 2', async () => {
    const device = await startMatch('Best of three');
    await endGameAfter(device, 10, 'Sam wins');

    await pressControl('Sam first');

    expect(device.isKeptAwake).toBe(true);
  });

  it('keeps the match and its other game when one game is deleted', async () => {
    const device = await startMatch('Best of three');
    await endGameAfter(device, 10, 'Sam wins');
    await pressControl('Mara first');
    await scoreHolds('Mara', 1);
    await endGameAfter(device, 10, 'Mara wins');

    await pressControl('Delete');

    const {games, events, matches} = await readStoredData(device.storage);
    expect(games).toMatchObject([{winnerSeat: 0, matchId: matches[0].id}]);
    expect(events).toEqual([]);
  });
});

describe('the round clock', () => {
  it('spans the games of a match and runs while the app is closed', async () => {
    const device = await startMatch('Best of three', 'Round clock');
    await endGameAfter(device, 20, 'Sam wins');
    await pressControl('Mara first');

    device.advanceTime(15 * MINUTE_MS);
    await restartAndResume(device);

    expect(await findClock('25:00, Game 2, 1–0')).toBeOnTheScreen();
  });

  it('stays paused through a restart', async () => {
    const device = await startMatch('Round clock');
    device.advanceTime(10 * MINUTE_MS);
    await pressControl(/^Game options/);
    await pressControl('Pause clock');

    device.advanceTime(90 * MINUTE_MS);
    await restartAndResume(device);

    expect(await findClock('50:00, Paused')).toBeOnTheScreen();
  });

  it('takes a time extension', async () => {
    await startMatch('Round clock');
    await pressControl(/^Game options/);

    await pressControl('Increase round minutes');

    expect(screen.getByText('61:00 left')).toBeOnTheScreen();
  });

  it('vibrates at zero', async () => {
    const device = await startMatch('Round clock');

    device.advanceTime(60 * MINUTE_MS);
    await screen.findByRole('heading', {name: 'Time is up'});

    expect(device.haptics).toEqual(['alarm']);
  });

  it('gives the match to a 2-point lead at time, after a restart', async () => {
    const device = await startMatch('Best of three', 'Round clock');
    await scoreHolds('Mara', 2);
    device.advanceTime(61 * MINUTE_MS);
    await restartAndResume(device);

    await playExtraTurns();
    expect(screen.getByRole('heading', {name: 'Mara wins at time'})).toBeOnTheScreen();
    await pressControl('Confirm result');

    expect(await screen.findByText('Mara won the match 1–0')).toBeOnTheScreen();
  });

  it('draws the match on equal game wins and a 1-point lead, after a restart', async () => {
    const device = await startMatch('Best of three', 'Round clock');
    await endGameAfter(device, 25, 'Sam wins');
    await pressControl('Mara first');
    await endGameAfter(device, 25, 'Mara wins');
    await pressControl('Sam first');
    await scoreHolds('Sam', 1);
    device.advanceTime(11 * MINUTE_MS);
    await restartAndResume(device);

    await playExtraTurns();
    expect(screen.getByRole('heading', {name: 'A draw at time'})).toBeOnTheScreen();
    await pressControl('Confirm result');

    expect(await screen.findByText('Match drawn 1–1')).toBeOnTheScreen();
  });

  it('keeps the count of extra turns through a restart', async () => {
    const device = await startMatch('Round clock');
    device.advanceTime(60 * MINUTE_MS);
    await pressControl('Start extra turn 1');

    await restartAndResume(device);

    expect(await screen.findByText('Turn 1/3')).toBeOnTheScreen();
  });

  it('ends the match by game wins when time is called between games', async () => {
    const device = await startMatch('Best of three', 'Round clock');
    await endGameAfter(device, 58, 'Sam wins');

    device.advanceTime(3 * MINUTE_MS);
    await screen.findByText('Time is up, so no new game starts');
    await pressControl('End match');

    expect(await screen.findByText('Sam won the match 1–0')).toBeOnTheScreen();
  });
});

describe('a 2v2 game', () => {
  const FIRST_TEAM = 'Player 1 & Player 2';
  const SECOND_TEAM = 'Player 3 & Player 4';

  it('is won by a team at 11 shared points, after a restart', async () => {
    const device = await renderApp();
    await startGame(() => pressControl('2v2', 'radio'));
    await scoreHolds(SECOND_TEAM, 9);
    await restartAndResume(device);
    expect([getScore(FIRST_TEAM), getScore(SECOND_TEAM)]).toEqual([0, 9]);

    await scoreHolds(SECOND_TEAM, 2);
    await pressControl('Confirm winner');
    await openHistory();

    expect(
      await screen.findByRole('button', {name: /^Player 3 & Player 4 won 11/}),
    ).toBeOnTheScreen();
  });

  it("shows a teammate's Legend on the team's frame", async () => {
    await renderApp();
    await startGame(() => pressControl('2v2', 'radio'));

    await pressControl(`Menu for ${FIRST_TEAM}`);
    await pressControl('Player 2', 'radio');
    await pressControl('Change Legend');
    await pressControl('Orrin, Tide Warden');

    const label = screen.getByRole('button', {name: 'Rename Player 2'});
    expect(within(label).getByText('Orrin, Tide Warden')).toBeOnTheScreen();
  });
});
