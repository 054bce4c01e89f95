import {mockTurboModule} from '../../../test/native/turboModules';

const nativeModule = {
  getString: jest.fn(),
  setString: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
mockTurboModule('RNCClipboard', nativeModule);
const {clipboard} = jest.requireActual('./clipboard');

it('reads text', async () => {
  nativeModule.getString.mockResolvedValue('3 Cleave');

  expect(await clipboard.getText()).toBe('3 Cleave');
});

it('writes text', async () => {
  await clipboard.setText('3 Cleave');

  expect(nativeModule.setString).toHaveBeenCalledWith('3 Cleave');
});
