/* eslint-disable no-bitwise */

/** A set of list indexes, one bit each. Without a JIT, a plain array is faster than a typed one. */
export type BitSet = readonly number[];

/** The non-empty blocks of a BitSet. */
export type SparseBitSet = {blockIndex: number; bits: number}[];

const BLOCK_SHIFT = 5;
const BLOCK_SIZE = 1 << BLOCK_SHIFT;

function createBlocks(itemCount: number): number[] {
  return new Array<number>(Math.ceil(itemCount / BLOCK_SIZE)).fill(0);
}

/** `indexes` must ascend. */
export function createSparseBitSet(indexes: readonly number[]): SparseBitSet {
  const blocks: SparseBitSet = [];
  let block: SparseBitSet[number] | undefined;
  for (const index of indexes) {
    const blockIndex = index >> BLOCK_SHIFT;
    if (block?.blockIndex !== blockIndex) {
      block = {blockIndex, bits: 0};
      blocks.push(block);
    }
    block.bits |= 1 << (index % BLOCK_SIZE);
  }
  return blocks;
}

export function mergeBitSets(sparseSets: readonly SparseBitSet[], itemCount: number): BitSet {
  const blocks = createBlocks(itemCount);
  const addBlock = ({blockIndex, bits}: SparseBitSet[number]): void => {
    blocks[blockIndex] |= bits;
  };
  sparseSets.forEach(sparseSet => sparseSet.forEach(addBlock));
  return blocks;
}

/** `indexes` must ascend. */
export function createBitSet(indexes: readonly number[], itemCount: number): BitSet {
  return mergeBitSets([createSparseBitSet(indexes)], itemCount);
}

export function intersectBitSets(left: BitSet, right: BitSet): BitSet {
  return left.map((bits, blockIndex) => bits & right[blockIndex]);
}

/** The `items` in the first of `tiers`, then the remaining ones in the second, and so on. */
export function selectItems<Item>(items: readonly Item[], tiers: readonly BitSet[]): Item[] {
  const selectedItems = new Array<Item>(items.length);
  const selectedBlocks = createBlocks(items.length);
  const blockCount = selectedBlocks.length;
  let selectedCount = 0;
  for (const tier of tiers) {
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      let bits = tier[blockIndex] & ~selectedBlocks[blockIndex];
      selectedBlocks[blockIndex] |= bits;
      for (let index = blockIndex << BLOCK_SHIFT; bits; index++, bits >>>= 1) {
        if (bits & 1) {
          selectedItems[selectedCount++] = items[index];
        }
      }
    }
  }
  selectedItems.length = selectedCount;
  return selectedItems;
}
