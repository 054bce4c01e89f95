import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../interactions';
import {LANDSCAPE, PORTRAIT, renderApp, setWindow} from '../renderApp';
import {getRotation, startGame} from '../steps/play';

async function startFourPlayerGame() {
  await renderApp({window: LANDSCAPE});
  await startGame(() => pressControl('4', 'radio'));
}

it('5. 4-player landscape: each of four frames is rotated toward its own edge', async () => {
  await startFourPlayerGame();

  const frames = screen.getAllByLabelText(/^Frame of /);
  expect(frames).toHaveLength(4);
  expect(frames[0]).toHaveStyle({left: 0, top: 184.5});
  expect(frames[1]).toHaveStyle({left: 411, top: 184.5});
  expect(frames[2]).toHaveStyle({left: 411, top: 0});
  expect(frames[3]).toHaveStyle({left: 0, top: 0});
  expect(screen.getAllByTestId(/^frame-/).map(getRotation)).toEqual([
    '0deg',
    '0deg',
    '180deg',
    '180deg',
  ]);
});

it('5. 4-player landscape: a name edited inline persists after the device is rotated', async () => {
  await startFourPlayerGame();
  await pressControl('Rename Player 3');
  await enterText('Player name', 'Ines');
  await pressControl('Save name');

  setWindow(PORTRAIT);

  expect(screen.getByRole('button', {name: 'Rename Ines'})).toBeOnTheScreen();
});
