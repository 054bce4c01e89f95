import {screen} from '@testing-library/react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import {pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {startGame} from '../../../test/steps/play';

function listHostElements(root: ReactTestInstance) {
  return root.findAll(element => typeof element.type === 'string');
}

/** An element that renders again gets a new props object. */
function trackRenders(root: ReactTestInstance) {
  const initialProps = new Set(listHostElements(root).map(element => element.props));
  return (subtree = root) =>
    listHostElements(subtree).filter(element => !initialProps.has(element.props)).length;
}

async function renderFourPlayerBoard() {
  const device = await renderApp();
  await startGame(() => pressControl('4', 'radio'));
  return device;
}

it("re-renders no other player's frame on a score tap", async () => {
  await renderFourPlayerBoard();
  const countRenderedElements = trackRenders(screen.getByTestId('board'));

  await pressControl('Hold for Player 2');

  const frames = screen.getAllByLabelText(/^Frame of /);
  expect(frames.map(frame => countRenderedElements(frame) > 0)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

it('re-renders only the clock when a second passes', async () => {
  const device = await renderFourPlayerBoard();
  const countRenderedElements = trackRenders(screen.getByTestId('board'));

  device.advanceTime(1000);
  const clock = await screen.findByRole('button', {name: /^Game options: 0:01/});

  expect(countRenderedElements()).toBe(countRenderedElements(clock));
});
