import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {press} from '../../../test/interactions';
import {renderApp, renderComponent} from '../../../test/renderApp';
import {useNotice} from '../../context/NoticeContext';
import {Button} from '../common/Button';

it('shows the five tabs', async () => {
  await renderApp();

  const tabNames = screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

  expect(tabNames).toEqual(['Play', 'Cards', 'Decks', 'Stats', 'Settings']);
});

it('asks for an update when the data is from a newer version', async () => {
  const device = new FakeDevice();
  device.storage.values.set('schemaVersion', '99');

  await renderApp({device});

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
});

it('tells the player when a write fails', async () => {
  const device = new FakeDevice();
  device.storage.remainingWriteCount = 1;

  await renderApp({device});

  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
});

it('runs the action of a notice', async () => {
  const onUndo = jest.fn();
  function DeleteButton() {
    const showNotice = useNotice();
    const notice = {message: 'Deleted', action: {label: 'Undo', onPress: onUndo}};
    return <Button label="Delete" onPress={() => showNotice(notice)} />;
  }
  await renderComponent(<DeleteButton />);

  await press('Delete');
  await press('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Button label="Recovered" onPress={() => {}} />;
  }
  await renderComponent(<UnstableScreen />);

  isBroken = false;
  await press('Back to start');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
