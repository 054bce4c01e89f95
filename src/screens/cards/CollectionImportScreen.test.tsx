import {screen} from '@testing-library/react-native';
import {openTab, pressControl} from '../../../test/interactions';
import {openCards, readOwnedCounts} from '../../../test/steps/cards';

const INITIAL_COUNTS = {'ogn-001': 1, 'ogn-002': 4};
const CSV = 'Card ID,Name,Quantity\nOGN-001,,2\nUNL-T02,Bird,3';

async function openImport() {
  const device = await openCards(INITIAL_COUNTS);
  await openTab('Collection');
  await pressControl(/Import CSV/);
  return device;
}

async function chooseFile(content) {
  const device = await openImport();
  device.setPickedFile('cards.csv', content);
  await pressControl('Choose file');
  return device;
}

it('lists a skipped token, and changes nothing before the confirmation', async () => {
  const device = await chooseFile(CSV);

  expect(await screen.findByText('Line 3 · Tokens are not tracked')).toBeOnTheScreen();
  expect(await readOwnedCounts(device)).toEqual(INITIAL_COUNTS);
});

it('adds to the collection', async () => {
  const device = await chooseFile(CSV);

  await pressControl('Add cards');

  expect(await readOwnedCounts(device)).toEqual({'ogn-001': 3, 'ogn-002': 4});
});

it('replaces the collection', async () => {
  const device = await chooseFile(CSV);

  await pressControl(/^Replace/, 'radio');
  await pressControl('Replace collection');

  expect(await readOwnedCounts(device)).toEqual({'ogn-001': 2});
});

it('undoes a replace', async () => {
  const device = await chooseFile(CSV);
  await pressControl(/^Replace/, 'radio');
  await pressControl('Replace collection');

  await pressControl('Undo import');

  expect(await readOwnedCounts(device)).toEqual(INITIAL_COUNTS);
});

it('undoes an import from Collection', async () => {
  const device = await chooseFile(CSV);
  await pressControl('Add cards');
  await pressControl('Done');

  await pressControl(/Undo import/);
  await pressControl('Undo');

  expect(await readOwnedCounts(device)).toEqual(INITIAL_COUNTS);
});

it('offers no undo after a later edit', async () => {
  await chooseFile(CSV);
  await pressControl('Add cards');
  await pressControl('Done');

  await pressControl('Quick add');
  await pressControl('Add Mind Spark, SFD-001');
  await pressControl('Close');

  expect(screen.getByText('Total owned')).toBeOnTheScreen();
  expect(screen.queryByText('Undo import')).toBeNull();
});

it('cannot import a file in which no card matches', async () => {
  await chooseFile('Name,Quantity\nBlack Lotus,1');

  expect(await screen.findByRole('button', {name: 'Add cards'})).toBeDisabled();
});

it('names the missing column', async () => {
  await chooseFile('Name,Price\nMind Spark,1');

  expect(await screen.findByText(/It needs a "Quantity" column/)).toBeOnTheScreen();
});

it('refuses an oversized file without reading it', async () => {
  const device = await openImport();
  const readBytes = jest.fn();
  device.pickedFile = {name: 'big.csv', byteCount: 11_000_000, readBytes};

  await pressControl('Choose file');

  expect(screen.getByText(/can be up to 10 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('shows progress while it reads', async () => {
  const device = await openImport();
  const readBytes = onProgress => new Promise(() => onProgress(0.5));
  device.pickedFile = {name: 'slow.csv', byteCount: 1000, readBytes};

  await pressControl('Choose file');

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

it('reports a file that cannot be read', async () => {
  const device = await openImport();
  const readBytes = () => Promise.reject(new Error('EACCES'));
  device.pickedFile = {name: 'locked.csv', byteCount: 1000, readBytes};

  await pressControl('Choose file');

  expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
});
