import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushPendingWork} from './renderApp';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Presses the control that a screen reader would announce as `name`. */
export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushPendingWork();
}

/** Presses a button twice before the app can render the result of the first press. */
export async function pressButtonTwice(name: string) {
  const button = await screen.findByRole('button', {name});
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPendingWork();
}

export function openTab(name: string) {
  return pressControl(name, 'tab');
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}
