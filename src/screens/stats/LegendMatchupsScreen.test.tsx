import {fireEvent, screen} from '@testing-library/react-native';
import {buildFinishedGame, type GameOverrides} from '../../../test/fixtures/games';
import {pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {openStatsView} from '../../../test/steps/stats';
import {createRange} from '../../domain/common/lists';

const A_BEATS_B = {legendNames: ['A', 'B']};
const A_BEATS_57_LEGENDS = createRange(57).map(index => ({legendNames: ['A', `L${index + 10}`]}));

async function renderLeaderboard(overrides: GameOverrides[]) {
  const games = overrides.map((fields, index) =>
    buildFinishedGame({id: `game-${index}`, ...fields}),
  );
  await renderApp({data: {games}});
  await openStatsView('Leaderboard');
}

async function renderMatchups(...overrides: GameOverrides[]) {
  await renderLeaderboard(overrides);
  await pressControl(/^A: /);
}

it('shows the record going first and second', async () => {
  await renderMatchups({...A_BEATS_B, firstSeat: 0}, {...A_BEATS_B, firstSeat: 1, winnerSeat: 1});

  expect(screen.getByLabelText('Going first: 1–0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Going second: 0–1')).toBeOnTheScreen();
});

it('shows how the Legend scores', async () => {
  await renderMatchups({...A_BEATS_B, players: [{points: {conquer: 6, hold: 2, other: 0}}]});

  expect(screen.getByText('Conquer 75%')).toBeOnTheScreen();
});

it('shows the number of mirror games on the diagonal', async () => {
  await renderMatchups({legendNames: ['A', 'A']});

  expect(screen.getByRole('button', {name: 'A against A: 1 mirror game'})).toBeOnTheScreen();
});

it("keeps the Leaderboard's filters", async () => {
  await renderLeaderboard([A_BEATS_B, {legendNames: ['A', 'B', 'C']}]);

  await pressControl('2 players');
  await pressControl(/^A: /);

  expect(screen.getByRole('button', {name: 'A against B: 1–0'})).toBeOnTheScreen();
});

it('switches to the Legend of a header', async () => {
  await renderMatchups(A_BEATS_B);

  fireEvent.press(screen.getAllByRole('button', {name: 'B matchups'})[0]);

  expect(await screen.findByLabelText('Record: 0–1')).toBeOnTheScreen();
});

it('opens the games of a cell', async () => {
  await renderMatchups({...A_BEATS_B, names: ['Sam']}, {legendNames: ['A', 'C'], names: ['Ines']});

  await pressControl('A against B: 1–0');

  expect(screen.getByRole('button', {name: / won /})).toHaveTextContent(/Sam/);
});

it('says so when the last game of a cell is deleted', async () => {
  await renderMatchups(A_BEATS_B);
  await pressControl('A against B: 1–0');

  await pressControl('Edit list');
  await pressControl(/^Delete game/);

  expect(screen.getByText('No games here')).toBeOnTheScreen();
});

it('mounts only the columns near the scroll position', async () => {
  await renderMatchups(...A_BEATS_57_LEGENDS);

  fireEvent.scroll(screen.getByLabelText('Matchup columns'), {
    nativeEvent: {contentOffset: {x: 2800, y: 0}},
  });

  expect(await screen.findByLabelText('A against L66: 1–0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('A against L10: 1–0')).toBeNull();
});

it('mounts only the rows near the scroll position', async () => {
  await renderMatchups(...A_BEATS_57_LEGENDS);

  fireEvent.scroll(screen.getByLabelText('Matchup rows'), {
    nativeEvent: {contentOffset: {x: 0, y: 2800}},
  });

  expect(screen.getByLabelText('L66 against A: 0–1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('L10 against A: 0–1')).toBeNull();
});
