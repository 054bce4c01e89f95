import {toBase32} from '@exodus/bytes/base32.js';
import {unwrapResult} from '../../../../../test/fixtures/result';
import {decodeDeckCode} from './decodeDeckCode';

const decodeBytes = (...bytes: number[]) => decodeDeckCode(toBase32(Uint8Array.from(bytes)));
const EMPTY_GROUP_LISTS = Array(11).fill(0);
/** One group of one card: SFD-200a. */
const GROUP_LIST = [1, 1, 3, 1, 0xc8, 0x01];
const REFERENCE = {setCode: 'SFD', prefix: '', number: 200, variant: 'a'};

it('reads version 1, which has only a main section', () => {
  const content = unwrapResult(decodeBytes(0x11, ...EMPTY_GROUP_LISTS, ...GROUP_LIST));

  expect(content).toEqual({
    main: [{reference: REFERENCE, qty: 1}],
    side: [],
    champion: null,
    extraLegends: [],
  });
});

it('reads the side section of version 2', () => {
  const content = unwrapResult(decodeBytes(0x12, ...EMPTY_GROUP_LISTS, 0, ...GROUP_LIST, 0, 0));

  expect(content.side).toEqual([{reference: REFERENCE, qty: 3}]);
});

it('reads the extra Legends of version 6', () => {
  const content = unwrapResult(decodeBytes(0x16, 1, 0, 0, 0, 1, 5, 0, 2, 3));

  expect(content.extraLegends).toEqual([{setCode: 'VEN', prefix: 'SP', number: 3, variant: ''}]);
});

it.each([
  ['uses format 2', [0x23]],
  ['uses version 7', [0x17]],
  ['uses card set 8', [0x13, 1, 1, 8, 0, 1]],
  ['uses card variant 5', [0x13, 1, 1, 0, 5, 1]],
  ['uses card prefix 3', [0x14, 1, 1, 0, 0, 3, 1]],
  ['is cut off', [0x13, 1, 1, 0]],
  ['is cut off', [0x13, 0xff, 0xff, 0x7f]],
  ['is damaged', [0x15, 2]],
  ['is damaged', [0x13, 0xff, 0xff, 0xff, 0xff]],
  ['is damaged', [0x15, 0, 0, 0, 0, 9]],
])('reports that the code %s for the bytes %j', (expectedCause, bytes) => {
  expect(decodeBytes(...bytes)).toEqual({
    ok: false,
    message: expect.stringContaining(expectedCause),
  });
});

it('names a character outside the alphabet', () => {
  expect(decodeDeckCode('CMAA0AAA')).toEqual({
    ok: false,
    message: expect.stringContaining('never contains “0”'),
  });
});
