import {screen} from '@testing-library/react-native';
import {
  buildFinishedGame,
  buildMatch,
  buildMatchGames,
  type GameOverrides,
} from '../../../test/fixtures/games';
import {pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {openStatsView} from '../../../test/steps/stats';
import type {StoredData} from '../../domain/storedData/collections';

const NAMES = ['Sam', 'Mara'];

function buildGames(...overrides: GameOverrides[]) {
  return overrides.map((fields, index) =>
    buildFinishedGame({
      id: `game-${index}`,
      names: NAMES,
      startedAt: new Date(2026, 2, 10, index).toISOString(),
      ...fields,
    }),
  );
}

async function openDetailOfSam(data: Partial<StoredData>) {
  await renderApp({data});
  await openStatsView('Players');
  await pressControl(/^Sam: /);
}

it('shows the match record beside the game record', async () => {
  await openDetailOfSam({
    games: buildMatchGames([0, 1, 0], {names: NAMES}),
    matches: [buildMatch()],
  });

  expect(screen.getByLabelText('3 games: 2–1')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 match: 1–0')).toBeOnTheScreen();
});

it('shows the recent form', async () => {
  await openDetailOfSam({games: buildGames({}, {winnerSeat: null}, {winnerSeat: 1})});

  expect(screen.getByLabelText('Recent form, oldest first: win, draw, loss')).toBeOnTheScreen();
});

it('shows the results by month', async () => {
  await openDetailOfSam({games: buildGames({}, {winnerSeat: 1})});

  expect(screen.getByLabelText('March 2026: 1–1, 50.0%')).toBeOnTheScreen();
});

it("separates the player's Legend from the same Legend of an opponent", async () => {
  await openDetailOfSam({
    games: buildGames({legendNames: ['Jinx']}, {legendNames: [null, 'Jinx'], winnerSeat: 1}),
  });

  expect(screen.getByRole('button', {name: 'Jinx: 1–0, 100.0%'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'vs Jinx: 0–1, 0.0%'})).toBeOnTheScreen();
});

it('keeps the games of a deleted deck', async () => {
  await openDetailOfSam({games: buildGames({players: [{deckId: 'deleted'}]})});

  expect(screen.getByRole('button', {name: 'Deleted deck: 1–0, 100.0%'})).toBeOnTheScreen();
});

it('opens the games against one opponent', async () => {
  await openDetailOfSam({games: buildGames({}, {}, {names: ['Sam', 'Ines']})});

  await pressControl('vs Mara: 2–0, 100.0%');

  expect(screen.getAllByRole('button', {name: / won /})).toHaveLength(2);
});

it('reveals the opponents beyond the first five', async () => {
  await openDetailOfSam({
    games: buildGames(...[...'ABCDEF'].map(name => ({names: ['Sam', name]}))),
  });

  await pressControl('Show more opponents');

  expect(screen.getByRole('button', {name: /^vs F: /})).toBeOnTheScreen();
});
