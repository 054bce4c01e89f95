import {createSeededRandomSource} from '../../../test/fixtures/random';
import {getRandomIndex, shuffleItems} from './random';

it('rejects a value from the incomplete last block of the range', () => {
  const byteSequences = [Uint8Array.of(255, 255, 255, 255), Uint8Array.of(0, 0, 0, 7)];

  expect(getRandomIndex(6, () => byteSequences.shift()!)).toBe(1);
});

it('produces every permutation', () => {
  const getRandomBytes = createSeededRandomSource();

  const orders = Array.from({length: 100}, () => shuffleItems([1, 2, 3], getRandomBytes).join(''));

  expect(new Set(orders).size).toBe(6);
});
