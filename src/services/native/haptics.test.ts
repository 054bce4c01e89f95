import {mockTurboModule} from '../../../test/native/turboModules';

const trigger = jest.fn();
mockTurboModule('RNHapticFeedback', {trigger});
const {haptics} = jest.requireActual('./haptics');

it.each([
  ['tap', 'impactLight', false],
  ['success', 'notificationSuccess', false],
  ['alarm', 'notificationError', true],
])('plays %s as %s, within the system settings', (kind, feedbackType, enableVibrateFallback) => {
  haptics.trigger(kind);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType, {
    enableVibrateFallback,
    ignoreAndroidSystemSettings: false,
  });
});
