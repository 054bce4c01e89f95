const DEFAULT_BATCH_SIZE = 200;

/** Lets the app draw a frame and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** `items.map(mapItem)` in batches that each take less than a frame. */
export async function mapInBatches<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Value,
  onProgress: (fraction: number) => void = () => {},
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % batchSize === 0) {
      onProgress(index / items.length);
      await yieldToEventLoop();
    }
    values.push(mapItem(item, index));
  }
  return values;
}
