import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeck} from '../../../test/fixtures/decks';
import {
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
  buildScoreEvent,
  getTimeAfter,
  type GameOverrides,
} from '../../../test/fixtures/games';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {LANDSCAPE, renderApp, setWindow} from '../../../test/renderApp';
import {readStoredData} from '../../../test/storedData';
import {createRange} from '../../domain/common/lists';
import type {StoredData} from '../../domain/storedData/collections';

const NAMES = ['Sam', 'Mara'];

async function openGame(overrides: GameOverrides = {}, data: Partial<StoredData> = {}) {
  const game = buildFinishedGame({names: NAMES, scores: [8, 6], ...overrides});
  const device = await renderApp({data: {...data, games: [game]}});
  await openTab('Stats');
  await pressControl(/^Sam.* won /);
  return device;
}

async function openMatch(winnerSeats: number[]) {
  const games = buildMatchGames(winnerSeats, {names: NAMES, scores: [8, 6]});
  const device = await renderApp({data: {games, matches: [buildMatch()]}});
  await openTab('Stats');
  await pressControl(/Best of 3$/);
  return device;
}

function listTimelineLabels() {
  return screen.getAllByRole('listitem').map(item => item.props['aria-label']);
}

describe('Game Detail', () => {
  it('keeps an undo and the undone event in the timeline', async () => {
    const undo = {kind: 'undo', delta: -1, scoreAfter: 0, undoneEventId: 'hold'} as const;
    const events = [
      buildScoreEvent({id: 'hold', seat: 1, at: getTimeAfter(2)}),
      buildScoreEvent({id: 'undo', seat: 1, at: getTimeAfter(2.5), ...undo}),
    ];

    await openGame({}, {events});

    expect(listTimelineLabels()).toEqual([
      '2:00, Mara, Hold +1 · undone, 0–1',
      '2:30, Mara, Undo Hold −1, 0–0',
    ]);
  });

  it('explains a Conquer without a point', async () => {
    await openGame({}, {events: [buildScoreEvent({kind: 'conquer', delta: 0, scoreAfter: 7})]});

    expect(listTimelineLabels()).toEqual(['0:00, Sam, Conquer +0 · draw a card instead, 7–0']);
  });

  it('shows the rest of a long timeline on request', async () => {
    const events = createRange(40).map(index => buildScoreEvent({id: `event-${index}`}));
    await openGame({}, {events});

    await pressControl('Show more events');

    expect(listTimelineLabels()).toHaveLength(40);
  });

  it('keeps an expanded timeline through a rotation', async () => {
    const events = createRange(40).map(index => buildScoreEvent({id: `event-${index}`}));
    await openGame({}, {events});
    await pressControl('Show more events');

    setWindow(LANDSCAPE);

    expect(listTimelineLabels()).toHaveLength(40);
  });

  it('charts the scores of a game with events', async () => {
    await openGame({}, {events: [buildScoreEvent()]});

    expect(screen.getByRole('img', {name: 'Chart of the scores over time'})).toBeOnTheScreen();
  });

  it('explains why a logged game has no timeline', async () => {
    await openGame();

    expect(screen.getByText('This game was logged without the Scoreboard.')).toBeOnTheScreen();
  });

  it('names both winners of a team game', async () => {
    await openGame({isTeamGame: true, names: ['Sam', 'Ines'], scores: [11, 11, 6, 6]});

    expect(screen.getByRole('heading', {name: 'Sam & Ines win'})).toBeOnTheScreen();
  });

  it('shows the name of a deck that is named after its Legend once', async () => {
    await openGame({}, {decks: [buildDeck({name: 'Vexa, Ember Queen'})]});
    await pressControl('Edit');

    await pressControl('Player 1 deck');
    await pressControl(/^Vexa, Ember Queen/, 'radio');
    await pressControl('Save');

    expect(screen.queryByText('Vexa, Ember Queen · Vexa, Ember Queen')).not.toBeOnTheScreen();
  });

  it('restores a deleted game with its events on Undo', async () => {
    const device = await openGame({}, {events: [buildScoreEvent()]});
    await pressControl('Delete game');
    await waitFor(async () => expect((await readStoredData(device.storage)).events).toEqual([]));

    await pressControl('Undo');

    expect(await readStoredData(device.storage)).toMatchObject({
      games: [{id: 'game-1'}],
      events: [{id: 'event-1'}],
    });
  });
});

describe('Edit game', () => {
  it('shows a saved note on Game Detail', async () => {
    await openGame();
    await pressControl('Add a note');

    await enterText('Note', 'Held the bridge');
    await pressControl('Save');

    expect(screen.getByRole('button', {name: 'Held the bridge'})).toBeOnTheScreen();
  });

  it('corrects the winner', async () => {
    await openGame();
    await pressControl('Edit');

    await pressControl('Mara won', 'radio');
    await pressControl('Save');

    expect(screen.getByRole('heading', {name: 'Mara wins'})).toBeOnTheScreen();
  });

  it('corrects a Legend', async () => {
    const device = await openGame();
    await pressControl('Edit');

    await pressControl('Player 2 Legend');
    await pressControl('Orrin, Tide Warden');
    await pressControl('Save');

    const {games} = await readStoredData(device.storage);
    expect(games[0].players[1].legendName).toBe('Orrin, Tide Warden');
  });

  it('corrects a deck', async () => {
    await openGame({}, {decks: [buildDeck()]});
    await pressControl('Edit');

    await pressControl('Player 1 deck');
    await pressControl(/^Vexa Burn/, 'radio');
    await pressControl('Save');

    expect(screen.getByText('Vexa, Ember Queen · Vexa Burn')).toBeOnTheScreen();
  });

  it('asks before a typed note is lost', async () => {
    await openGame();
    await pressControl('Edit');
    await enterText('Note', 'Held the bridge');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Held the bridge')).toBeOnTheScreen();
  });

  it('closes without a question when nothing changed', async () => {
    await openGame();
    await pressControl('Edit');

    await pressControl('Close');

    expect(screen.getByRole('heading', {name: 'Game detail'})).toBeOnTheScreen();
  });
});

describe('Match Summary', () => {
  it('shows the winner and the game wins', async () => {
    await openMatch([1, 0, 1]);

    expect(screen.getByRole('heading', {name: 'Mara wins'})).toBeOnTheScreen();
    expect(screen.getByText('2–1')).toBeOnTheScreen();
  });

  it('deletes the match with all its games', async () => {
    const device = await openMatch([0, 0]);

    await pressControl('Delete match');

    expect(await readStoredData(device.storage)).toMatchObject({games: [], matches: []});
  });

  it('is abandoned after its deciding game is deleted', async () => {
    await openMatch([1, 0, 1]);
    fireEvent.press(screen.getAllByRole('button', {name: /^Mara won /})[1]);

    await pressControl('Delete game');

    expect(screen.getByRole('heading', {name: 'Abandoned'})).toBeOnTheScreen();
  });

  it('also closes the Game Detail below it when the match is deleted', async () => {
    await openMatch([0, 0]);
    await pressControl('Go back');
    await pressControl(/^Game 1/);
    await pressControl(/^Sam won the match 2–0/);

    await pressControl('Delete match');

    expect(screen.getByRole('heading', {name: 'Stats'})).toBeOnTheScreen();
  });

  it('closes when its only game is deleted', async () => {
    await openMatch([0]);
    await pressControl(/^Sam won /);

    await pressControl('Delete game');

    expect(screen.getByRole('heading', {name: 'Stats'})).toBeOnTheScreen();
  });
});
