import {act, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {press} from '../../../test/interactions';
import {renderComponent} from '../../../test/renderApp';
import {ActionSheet} from './ActionSheet';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

function DeleteFlow({onDelete = () => {}}) {
  const [overlay, setOverlay] = useState<'menu' | 'confirm' | null>(null);
  const close = () => setOverlay(null);
  const actions = [{title: 'Delete', onPress: () => setOverlay('confirm')}];
  return (
    <>
      <Button label="Menu" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <ActionSheet title="Deck" actions={actions} onClose={close} />}
      {overlay === 'confirm' && (
        <ConfirmDialog
          title="Delete deck?"
          message="This cannot be undone."
          confirmLabel="Yes"
          onConfirm={onDelete}
          onClose={close}
        />
      )}
    </>
  );
}

it('hides the screen from screen readers while an overlay is open', async () => {
  await renderComponent(<DeleteFlow />);

  await press('Menu');

  expect(screen.queryByRole('button', {name: 'Menu'})).toBeNull();
});

it('shows the screen again after the overlay closes', async () => {
  await renderComponent(<DeleteFlow />);

  await press('Menu');
  await press('Close Deck');

  expect(screen.getByRole('button', {name: 'Menu'})).toBeOnTheScreen();
});

it('closes the overlay on the back button', async () => {
  const device = await renderComponent(<DeleteFlow />);
  await press('Menu');

  act(() => device.pressBackButton());

  expect(screen.queryByText('Delete')).toBeNull();
});

it('opens a dialog from a sheet', async () => {
  const onDelete = jest.fn();
  await renderComponent(<DeleteFlow onDelete={onDelete} />);

  await press('Menu');
  await press('Delete');
  await press('Yes');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
