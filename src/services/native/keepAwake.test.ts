import {mockTurboModule} from '../../../test/native/turboModules';

const nativeModule = {activate: jest.fn(), deactivate: jest.fn()};
mockTurboModule('ReactNativeKCKeepAwake', nativeModule);
const {keepAwake} = jest.requireActual('./keepAwake');

it('prevents sleep when enabled', () => {
  keepAwake.setEnabled(true);

  expect(nativeModule.activate).toHaveBeenCalledTimes(1);
});

it('allows sleep when disabled', () => {
  keepAwake.setEnabled(false);

  expect(nativeModule.deactivate).toHaveBeenCalledTimes(1);
});
