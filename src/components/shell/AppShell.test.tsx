import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {pressControl} from '../../../test/interactions';
import {renderApp, renderComponent} from '../../../test/renderApp';
import {useStores} from '../../context/AppContext';
import {useNotice} from '../../context/NoticeContext';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';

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

it('adds the height of the storage banner to the top inset', async () => {
  function InsetProbe() {
    return <View testID="probe" style={{top: useSafeAreaInsets().top}} />;
  }
  const device = new FakeDevice();
  device.storage.remainingWriteCount = 1;
  await renderComponent(<InsetProbe />, {device});

  const layout = {width: 390, height: 60};
  fireEvent(await screen.findByText(/not saved yet/), 'layout', {nativeEvent: {layout}});

  expect(screen.getByTestId('probe')).toHaveStyle({top: 107});
});

it('resolves a color class to the native color of a newly chosen theme', async () => {
  function ThemeProbe() {
    const {updateSettings} = useStores().settings;
    return (
      <View testID="probe" className="bg-surfaceRaised">
        <Button label="Dark" onPress={() => updateSettings({theme: 'dark'})} />
      </View>
    );
  }
  await renderComponent(<ThemeProbe />);

  await pressControl('Dark');

  expect(screen.getByTestId('probe')).toHaveStyle({backgroundColor: '#2A2A2C'});
});

it('hides a centered notice when a dialog opens', async () => {
  function NoticeAndDialog() {
    const showNotice = useNotice();
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Notify" onPress={() => showNotice({message: 'No point', rotation: 0})} />
        <Button label="Open" onPress={() => setIsOpen(true)} />
        {isOpen && <Dialog title="Time is up" onClose={() => {}} />}
      </>
    );
  }
  await renderComponent(<NoticeAndDialog />);
  await pressControl('Notify');

  await pressControl('Open');

  expect(screen.queryByText('No point')).toBeNull();
});

it('runs the action of a notice', async () => {
  const onUndo = jest.fn();
  function DeleteButton() {
    const showNotice = useNotice();
    const notice = {message: 'Deleted', action: {label: 'Undo', onPress: onUndo}};
    return <Button label="Delete" onPress={() => showNotice(notice)} />;
  }
  await renderComponent(<DeleteButton />);

  await pressControl('Delete');
  await pressControl('Undo');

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
  await pressControl('Back to start');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
