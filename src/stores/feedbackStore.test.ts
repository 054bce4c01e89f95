import {FakeDevice} from '../../test/fakes/FakeDevice';
import {readStoredData} from '../../test/storedData';
import {createStores} from './createStores';

const INPUT = {category: 'idea', message: 'Add a chess clock'} as const;

const waitForPendingWork = () => new Promise(resolve => setImmediate(resolve));

async function submitWithMode(mode) {
  const device = new FakeDevice();
  device.server.mode = mode;
  const {feedback} = createStores(device.createServices());
  await feedback.submitFeedback(INPUT);
  await waitForPendingWork();
  const [item] = (await readStoredData(device.storage)).feedback;
  device.server.mode = 'ok';
  device.server.requests.length = 0;
  return {device, feedback, item};
}

it.each([
  ['ok', 'sent'],
  ['unreachable', 'queued'],
  ['serverError', 'queued'],
  ['badRequest', 'failed'],
])('stores the item after server mode %s as %s', async (mode, expectedStatus) => {
  const {item} = await submitWithMode(mode);

  expect(item.status).toBe(expectedStatus);
});

it('sends exactly the fields of the contract', async () => {
  const {device, item} = await submitWithMode('ok');

  expect(device.server.feedbackById.get(item.id)).toEqual({
    ...INPUT,
    id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/),
    appVersion: '1.2.3',
    createdAt: device.currentTime.toISOString(),
  });
});

it('sends a queued item at the next launch', async () => {
  const {device} = await submitWithMode('unreachable');

  createStores(device.createServices()).feedback.start();
  await waitForPendingWork();

  expect(device.server.feedbackById.size).toBe(1);
});

it('sends an item once for two triggers at once', async () => {
  const {device, feedback} = await submitWithMode('unreachable');

  feedback.start();
  device.setConnected(false);
  device.setConnected(true);
  await waitForPendingWork();

  expect(device.server.requests).toEqual(['POST /feedback']);
});

it('does not retry a failed item by itself', async () => {
  const {device, feedback} = await submitWithMode('badRequest');

  feedback.start();
  await waitForPendingWork();

  expect(device.server.requests).toEqual([]);
});
