import {screen} from '@testing-library/react-native';
import type {Owned} from '../../src/domain/collection/owned';
import type {FakeDevice} from '../fakes/FakeDevice';
import {openTab} from '../interactions';
import {renderApp} from '../renderApp';
import {readStoredData} from '../storedData';

const TILE_LABEL = /, ([A-Z]{3}-\w+)$/;

function buildOwned(counts: Record<string, number>): Owned[] {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  return Object.entries(counts).map(([cardId, count]) => ({cardId, count, updatedAt}));
}

/** Launches the app with these owned counts by card id, and opens the Cards tab. */
export async function openCards(counts: Record<string, number> = {}, device?: FakeDevice) {
  const launchedDevice = await renderApp({device, data: {owned: buildOwned(counts)}});
  await openTab('Cards');
  return launchedDevice;
}

/** The codes of the tiles that the grid has rendered. */
export function getTileCodes() {
  return screen
    .queryAllByRole('button', {name: TILE_LABEL})
    .map(tile => TILE_LABEL.exec(tile.props.accessibilityLabel)?.[1]);
}

export async function readOwnedCounts(device: FakeDevice) {
  const {owned} = await readStoredData(device.storage);
  return Object.fromEntries(owned.map(({cardId, count}) => [cardId, count]));
}
