import {FakeDevice} from '../../test/fakes/FakeDevice';
import {buildCard, TEST_CARDS} from '../../test/fixtures/cards';
import {readStoredData} from '../../test/storedData';
import {createStores} from './createStores';

const MS_PER_HOUR = 3_600_000;
const NEW_CARDS = [buildCard({id: 'unl-001'})];

async function runSync(device: FakeDevice) {
  const {cardSync} = createStores(device.createServices());
  void cardSync.syncCards();
  await jest.advanceTimersByTimeAsync(15_000);
  return cardSync.state.getState();
}

async function createSyncedDevice() {
  const device = new FakeDevice();
  await runSync(device);
  device.server.requests.length = 0;
  return device;
}

async function startSync(device: FakeDevice) {
  createStores(device.createServices()).cardSync.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('downloads the cards on the first launch', async () => {
  const device = new FakeDevice();

  await startSync(device);

  expect((await readStoredData(device.storage)).cards).toEqual(TEST_CARDS);
});

it('requests only the meta when the version is unchanged', async () => {
  const device = await createSyncedDevice();

  await runSync(device);

  expect(device.server.requests).toEqual(['GET /cards/meta']);
});

it('replaces the cards when the version differs', async () => {
  const device = await createSyncedDevice();
  device.server.publishCards(NEW_CARDS, 'v2');

  await runSync(device);

  expect((await readStoredData(device.storage)).cards).toEqual(NEW_CARDS);
});

it('stores the version of the ETag when a CDN lags behind the meta', async () => {
  const device = new FakeDevice();
  device.server.etagVersion = 'v0';

  await runSync(device);

  expect((await readStoredData(device.storage)).cardMeta[0].version).toBe('v0');
});

it('downloads the same version again when the stored list is corrupt', async () => {
  const device = await createSyncedDevice();
  device.storage.values.set('cards', JSON.stringify([TEST_CARDS[0], 'damaged']));

  await startSync(device);

  expect((await readStoredData(device.storage)).cards).toEqual(TEST_CARDS);
});

describe.each([
  ['is slow', 'slow', NEW_CARDS, 'timeout'],
  ['is down', 'unreachable', NEW_CARDS, 'unreachable'],
  ['answers 500', 'serverError', NEW_CARDS, 'serverError'],
  ['answers HTML', 'html', NEW_CARDS, 'invalidResponse'],
  ['sends half a body', 'truncatedBody', NEW_CARDS, 'invalidResponse'],
  ['sends an empty list', 'ok', [], 'invalidResponse'],
  ['sends one invalid card', 'ok', [...NEW_CARDS, {id: 'unl-002'}], 'invalidResponse'],
  ['sends an id twice', 'ok', [...NEW_CARDS, ...NEW_CARDS], 'invalidResponse'],
])('when the server %s', (_description, mode, cards, failure) => {
  let device: FakeDevice;

  beforeEach(async () => {
    device = await createSyncedDevice();
    device.server.publishCards(cards, 'v2');
    device.server.mode = mode;
  });

  it('keeps the old catalog', async () => {
    await runSync(device);

    expect((await readStoredData(device.storage)).cards).toEqual(TEST_CARDS);
  });

  it(`reports ${failure}`, async () => {
    expect(await runSync(device)).toEqual({status: 'failed', failure});
  });
});

describe('silent checks', () => {
  it('makes none within a day of the last', async () => {
    const device = await createSyncedDevice();
    device.advanceTime(23 * MS_PER_HOUR);

    await startSync(device);

    expect(device.server.requests).toEqual([]);
  });

  it('makes one after a day without a restart', async () => {
    const device = await createSyncedDevice();
    await startSync(device);

    device.advanceTime(24 * MS_PER_HOUR);
    await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

    expect(device.server.requests).toEqual(['GET /cards/meta']);
  });

  it('makes one when connectivity returns', async () => {
    const device = await createSyncedDevice();
    device.setConnected(false);
    await startSync(device);

    device.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.server.requests).toEqual(['GET /cards/meta']);
  });
});
