// Half a frame at 60 Hz.
const BATCH_DURATION_MS = 8;

/** Lets the app draw a frame and handle touches. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** `items.map(mapItem)` in batches that each take less than a frame. */
export async function mapInBatches<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Value,
  onProgress: (fraction: number) => void = () => {},
): Promise<Value[]> {
  const values: Value[] = [];
  let batchStartTime = Date.now();
  for (let index = 0; index < items.length; index++) {
    if (Date.now() - batchStartTime >= BATCH_DURATION_MS) {
      onProgress(index / items.length);
      await yieldToEventLoop();
      batchStartTime = Date.now();
    }
    values.push(mapItem(items[index], index));
  }
  return values;
}
