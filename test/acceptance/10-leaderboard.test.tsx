import {screen} from '@testing-library/react-native';
import {openTab, press} from '../interactions';
import {renderApp} from '../renderApp';
import {scoreHolds, startGame} from '../steps/play';
import {openStatsView} from '../steps/stats';

const LEGEND_A = 'Vexa, Ember Queen';
const LEGEND_B = 'Orrin, Tide Warden';

async function chooseLegends() {
  await press(/^Player 1 Legend/);
  await press(LEGEND_A);
  await press(/^Player 2 Legend/);
  await press(LEGEND_B);
}

async function playGameWonBy(playerName: string) {
  await openTab('Play');
  await startGame(chooseLegends);
  await scoreHolds(playerName, 8);
  await press('Confirm winner');
  await press('Save');
}

it('10. Leaderboard: two wins and a loss show 66.7%, 33.3% and a 2–1 matchup', async () => {
  await renderApp();
  await playGameWonBy('Player 1');
  await playGameWonBy('Player 1');
  await playGameWonBy('Player 2');

  await openStatsView('Leaderboard');
  expect(screen.getByRole('button', {name: /^Vexa, Ember Queen: /})).toHaveTextContent(/66\.7%/);
  expect(screen.getByRole('button', {name: /^Orrin, Tide Warden: /})).toHaveTextContent(/33\.3%/);

  await press(/^Vexa, Ember Queen: /);
  expect(screen.getByRole('button', {name: /^Vexa.* against Orrin/})).toHaveTextContent('2–1');
});
