import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressControl} from '../../../test/interactions';
import {LANDSCAPE, renderComponent, setWindow} from '../../../test/renderApp';
import {readStoredData} from '../../../test/storedData';
import type {ToolRoll} from '../../domain/tools/toolRoll';
import {ToolsSheet} from './ToolsSheet';

const STORED_ROLL: ToolRoll = {
  id: 'roll-1',
  kind: 'dice',
  spec: '3d20',
  result: '4 + 20 + 11 = 35',
  at: '2027-01-10T12:00:00.000Z',
};

function renderTools(rolls: ToolRoll[] = []) {
  return renderComponent(<ToolsSheet onClose={() => {}} />, {data: {rolls}});
}

function listResultLabels() {
  return screen.getAllByRole('listitem').map(item => item.props['aria-label']);
}

it('rolls in one tap and shows the total', async () => {
  await renderTools();

  await pressControl('Roll 2d6');

  expect(screen.getByLabelText(/^Result, 2d6: [1-6] \+ [1-6] = \d+$/)).toHaveTextContent(/^Total/);
});

it('rolls the chosen number and type of dice', async () => {
  await renderTools();

  await pressControl('Increase dice');
  await pressControl('d20', 'radio');
  await pressControl('Roll 3d20');

  expect(screen.getByLabelText(/^Result, 3d20: \d+ \+ \d+ \+ \d+ = \d+$/)).toBeOnTheScreen();
});

it('starts with the dice that were rolled last', async () => {
  await renderTools([STORED_ROLL]);

  expect(screen.getByRole('button', {name: 'Roll 3d20'})).toBeOnTheScreen();
});

it('lists a coin flip before the earlier results', async () => {
  await renderTools([STORED_ROLL]);

  await pressControl('Flip coin');

  expect(listResultLabels()).toEqual([
    expect.stringMatching(/^Coin: (Heads|Tails)$/),
    '3d20: 4 + 20 + 11 = 35',
  ]);
});

it('stores only the last 10 results', async () => {
  const device = await renderTools([STORED_ROLL]);

  for (let flipIndex = 0; flipIndex < 10; flipIndex++) {
    await pressControl('Flip coin');
  }

  const {rolls} = await readStoredData(device.storage);
  expect(rolls.map(({kind}) => kind)).toEqual(new Array(10).fill('coin'));
});

it('vibrates on a roll', async () => {
  const device = await renderTools();

  await pressControl('Roll 2d6');

  expect(device.haptics).toEqual(['tap']);
});

it('announces the result to screen readers', async () => {
  await renderTools();

  await pressControl('Flip coin');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    listResultLabels()[0],
  );
});

it('keeps the result when the device is turned', async () => {
  await renderTools();
  await pressControl('Roll 2d6');

  setWindow(LANDSCAPE);

  expect(screen.getByLabelText(/^Result, 2d6/)).toBeOnTheScreen();
});
