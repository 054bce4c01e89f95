import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../fakes/FakeDevice';
import {openTab, pressControl} from '../interactions';
import {renderApp} from '../renderApp';
import {getScore, scoreHolds, startGame} from '../steps/play';

async function launchOffline() {
  const device = new FakeDevice();
  device.setConnected(false);
  return renderApp({device});
}

describe('12. Offline first launch', () => {
  it('the Play tab works', async () => {
    await launchOffline();

    await startGame();
    await scoreHolds('Player 1', 1);

    expect(getScore('Player 1')).toBe(1);
  });

  it.each(['Cards', 'Decks'])(
    'the %s tab shows "Card data not downloaded" with Retry',
    async tab => {
      await launchOffline();

      await openTab(tab);

      expect(screen.getByText('Card data not downloaded')).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    },
  );

  it('Retry downloads the cards once the server answers', async () => {
    const device = await launchOffline();
    await openTab('Cards');

    device.server.mode = 'ok';
    await pressControl('Retry');

    expect(await screen.findByRole('button', {name: /Vexa, Firestarter/})).toBeOnTheScreen();
  });
});
