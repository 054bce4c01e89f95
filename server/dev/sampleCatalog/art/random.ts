import {createHash} from 'node:crypto';

/** Returns a number from `min` (inclusive) to `max` (exclusive). */
export type Random = (min: number, max: number) => number;

/** The same `seed` gives the same sequence, so a card has the same art on every machine. */
export function createRandom(seed: string): Random {
  let callCount = 0;
  return (min, max) => {
    const digest = createHash('sha256').update(`${seed}:${callCount++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  };
}

export function pickRandom<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random(0, items.length))];
}
