import {act, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {pressControl} from '../../../test/interactions';
import {renderComponent} from '../../../test/renderApp';
import {ActionSheet} from './ActionSheet';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

function DeleteFlow({onDelete = () => {}}) {
  const [overlay, setOverlay] = useState<'menu' | 'confirm' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const actions = [{title: 'Delete', onPress: () => setOverlay('confirm')}];
  return (
    <>
      <Button label="Menu" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <ActionSheet title="Deck" actions={actions} onClose={closeOverlay} />}
      {overlay === 'confirm' && (
        <ConfirmDialog
          title="Delete deck?"
          message="This cannot be undone."
          confirmLabel="Yes"
          onConfirm={onDelete}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

it('hides the screen from screen readers while an overlay is open', async () => {
  await renderComponent(<DeleteFlow />);

  await pressControl('Menu');

  expect(screen.queryByRole('button', {name: 'Menu'})).toBeNull();
});

it('shows the screen again after the overlay closes', async () => {
  await renderComponent(<DeleteFlow />);

  await pressControl('Menu');
  await pressControl('Close Deck');

  expect(screen.getByRole('button', {name: 'Menu'})).toBeOnTheScreen();
});

it('closes the overlay on the back button', async () => {
  const device = await renderComponent(<DeleteFlow />);
  await pressControl('Menu');

  act(() => device.pressBackButton());

  expect(screen.queryByText('Delete')).toBeNull();
});

it('opens a dialog from a sheet', async () => {
  const onDelete = jest.fn();
  await renderComponent(<DeleteFlow onDelete={onDelete} />);

  await pressControl('Menu');
  await pressControl('Delete');
  await pressControl('Yes');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
