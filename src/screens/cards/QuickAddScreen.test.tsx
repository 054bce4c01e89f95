import {screen} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {pressControl} from '../../../test/interactions';
import {openCards, readOwnedCounts} from '../../../test/steps/cards';

async function openQuickAdd(counts = {}, device = new FakeDevice()) {
  await openCards(counts, device);
  await pressControl('Quick add');
  return device;
}

async function typeNumber(digits) {
  await pressControl(/^Set: /);
  await pressControl('OGN', 'radio');
  await pressControl('Numbers', 'radio');
  for (const digit of digits) {
    await pressControl(digit);
  }
}

describe('the grid', () => {
  it('adds one copy for each tap', async () => {
    const device = await openQuickAdd({'sfd-001': 1});

    await pressControl('Add Mind Spark, SFD-001');
    await pressControl('Add Mind Spark, SFD-001');

    expect(await readOwnedCounts(device)).toEqual({'sfd-001': 3});
    expect(screen.getByText('2 cards added')).toBeOnTheScreen();
  });

  it('undoes the latest copy', async () => {
    const device = await openQuickAdd();
    await pressControl('Add Mind Spark, SFD-001');
    await pressControl('Add Calm Sentinel, SFD-002');

    await pressControl('Undo');

    expect(await readOwnedCounts(device)).toEqual({'sfd-001': 1});
  });

  it('does not tally a copy beyond 99', async () => {
    await openQuickAdd({'sfd-001': 99});

    await pressControl('Add Mind Spark, SFD-001');

    expect(screen.getByText('You already have 99 copies of Mind Spark')).toBeOnTheScreen();
    expect(screen.getByText('0 cards added')).toBeOnTheScreen();
  });

  it('renders no other tile when a count changes', async () => {
    const device = new FakeDevice();
    const renderedUris = new Set();
    const services = device.createServices();
    device.createServices = () => ({
      ...services,
      CachedImage: ({uri}) => {
        renderedUris.add(uri);
        return null;
      },
    });
    await openQuickAdd({}, device);
    renderedUris.clear();

    await pressControl('Add Mind Spark, SFD-001');

    expect([...renderedUris]).toEqual(['https://images.test/sfd-001.webp']);
  });
});

describe('the number pad', () => {
  it('adds a card on the digit that completes its number', async () => {
    const device = await openQuickAdd();

    await typeNumber('31');

    expect(await readOwnedCounts(device)).toEqual({'ogn-031': 1});
  });

  it('waits for Add when more digits could follow', async () => {
    const device = await openQuickAdd();
    await typeNumber('11');

    await pressControl('Add');

    expect(await readOwnedCounts(device)).toEqual({'ogn-011': 1});
  });

  it('corrects the last copy to its alternate art', async () => {
    const device = await openQuickAdd();
    await typeNumber('101');

    await pressControl('Printing 101a');

    expect(await readOwnedCounts(device)).toEqual({'ogn-101a': 1});
  });

  it('names a number that the set lacks', async () => {
    await openQuickAdd();

    await typeNumber('39');

    expect(screen.getByText('OGN has no card 39.')).toBeOnTheScreen();
  });
});
