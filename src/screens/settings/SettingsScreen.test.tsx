import {screen} from '@testing-library/react-native';
import {buildCard} from '../../../test/fixtures/cards';
import {openTab, pressControl} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';

async function openSettings() {
  const device = await renderApp();
  await openTab('Settings');
  return device;
}

it('applies the dark theme', async () => {
  await openSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: '#F5F5F5'});
});

it.each(['Keep screen awake', 'Haptics'])('keeps "%s" off after a restart', async name => {
  const device = await openSettings();

  await pressControl(name, 'switch');
  await restartApp(device);
  await openTab('Settings');

  expect(screen.getByRole('switch', {name})).not.toBeChecked();
});

it('shows the count and version after a card update', async () => {
  const device = await openSettings();
  device.server.publishCards([buildCard()], 'v2');

  await pressControl('Update card data');

  expect(screen.getByText(/^1 card · .* · version v2$/)).toBeOnTheScreen();
});

it('names the cause of a failed card update', async () => {
  const device = await openSettings();
  device.setConnected(false);

  await pressControl('Update card data');

  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await openSettings();

  expect(screen.getByText(/isn't endorsed by Riot Games/)).toBeOnTheScreen();
});
