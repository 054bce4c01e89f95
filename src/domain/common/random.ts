/** Returns `byteCount` uniformly random bytes. */
export type RandomSource = (byteCount: number) => Uint8Array;

const UINT32_VALUE_COUNT = 2 ** 32;

/** A uniform integer in [0, valueCount). Rejection sampling removes the modulo bias. */
export function getRandomIndex(valueCount: number, getRandomBytes: RandomSource): number {
  const unbiasedLimit = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % valueCount);
  let value: number;
  do {
    value = getRandomBytes(4).reduce((total, byte) => total * 256 + byte, 0);
  } while (value >= unbiasedLimit);
  return value % valueCount;
}

/** Returns a copy in uniformly random order (Fisher–Yates). */
export function shuffleItems<Item>(items: readonly Item[], getRandomBytes: RandomSource): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = getRandomIndex(index + 1, getRandomBytes);
    [shuffledItems[index], shuffledItems[swapIndex]] = [
      shuffledItems[swapIndex],
      shuffledItems[index],
    ];
  }
  return shuffledItems;
}
