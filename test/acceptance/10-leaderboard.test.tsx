import {screen} from '@testing-library/react-native';
import {openTab, pressControl} from '../interactions';
import {renderApp} from '../renderApp';
import {scoreHolds, startGame} from '../steps/play';
import {openStatsView} from '../steps/stats';

const LEGEND_A = 'Vexa, Ember Queen';
const LEGEND_B = 'Orrin, Tide Warden';

async function chooseLegends() {
  await pressControl(/^Player 1 Legend/);
  await pressControl(LEGEND_A);
  await pressControl(/^Player 2 Legend/);
  await pressControl(LEGEND_B);
}

async function playGameWonBy(playerName: string) {
  await openTab('Play');
  await startGame(chooseLegends);
  await scoreHolds(playerName, 8);
  await pressControl('Confirm winner');
  await pressControl('Save');
}

it('10. Leaderboard: two wins and a loss show 66.7%, 33.3% and a 2–1 matchup', async () => {
  await renderApp();
  await playGameWonBy('Player 1');
  await playGameWonBy('Player 1');
  await playGameWonBy('Player 2');

  await openStatsView('Leaderboard');
  expect(screen.getByRole('button', {name: /^Vexa, Ember Queen: /})).toHaveTextContent(/66\.7%/);
  expect(screen.getByRole('button', {name: /^Orrin, Tide Warden: /})).toHaveTextContent(/33\.3%/);

  await pressControl(/^Vexa, Ember Queen: /);
  expect(screen.getByRole('button', {name: /^Vexa.* against Orrin/})).toHaveTextContent('2–1');
});
