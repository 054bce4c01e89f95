import {fromBase32} from '@exodus/bytes/base32.js';
import {encodeDeckCode} from './encodeDeckCode';
import {parseCardReference} from './layout';

const buildSection = (qtyByCode: Record<string, number>) =>
  Object.entries(qtyByCode).map(([code, qty]) => ({reference: parseCardReference(code)!, qty}));

function encodeBytes(main: Record<string, number>, side: Record<string, number> = {}) {
  return [
    ...fromBase32(
      encodeDeckCode({main: buildSection(main), side: buildSection(side), champion: null}),
    ),
  ];
}

it.each([
  [0x13, {'OGN-001': 12}, {'OGN-002': 3}],
  [0x14, {'VEN-R01': 1}, {}],
  [0x15, {'VEN-SP1': 1}, {}],
  [0x15, {'OGN-001': 13}, {}],
  [0x15, {}, {'OGN-001': 4}],
])('writes the header %i for main %j and side %j', (expectedHeader, main, side) => {
  expect(encodeBytes(main, side)[0]).toBe(expectedHeader);
});

it('orders groups by set and variant, and cards by number', () => {
  const bytes = encodeBytes({'SFD-001': 12, 'OGN-005a': 12, 'OGN-010': 12, 'OGN-009': 12});

  expect(bytes.slice(1, 15)).toEqual([3, 2, 0, 0, 9, 10, 1, 0, 1, 5, 1, 3, 0, 1]);
});
