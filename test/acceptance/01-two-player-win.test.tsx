import {screen} from '@testing-library/react-native';
import {openTab, pressControl} from '../interactions';
import {renderApp, restartApp} from '../renderApp';
import {scoreHolds, startGame} from '../steps/play';
import {readStoredData} from '../storedData';

it('1. 2-player win: eight Holds and a confirmation put a finished game in History', async () => {
  const device = await renderApp();
  await startGame();

  await scoreHolds('Player 1', 8);
  expect(screen.getByRole('heading', {name: 'Player 1 wins!'})).toBeOnTheScreen();
  await pressControl('Confirm winner');

  const {games} = await readStoredData(device.storage);
  expect(games).toMatchObject([{status: 'finished', winnerSeat: 0, targetScore: 8}]);
  await restartApp(device);
  await openTab('Stats');
  await openTab('History');
  expect(
    await screen.findByRole('button', {name: /^Player 1 won 8, Player 2 0/}),
  ).toBeOnTheScreen();
});
