import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../renderApp';
import {sendFeedback} from '../steps/feedback';

it('11. Offline feedback: the item is queued, and sent when the device is back online', async () => {
  const device = await renderApp();
  device.setConnected(false);

  await sendFeedback('No signal in the basement');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  act(() => device.setConnected(true));
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(device.server.feedbackById.size).toBe(1);
});
