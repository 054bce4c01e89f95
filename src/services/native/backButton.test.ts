import {BackHandler} from 'react-native';
import {backButton} from './backButton';

it('keeps a back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  backButton.subscribe(listener);

  const isHandled = addEventListener.mock.calls[0][1]();

  expect([isHandled, listener.mock.calls.length]).toEqual([true, 1]);
});
