/** `Object.groupBy` does not exist on Hermes. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Orders by code unit. `localeCompare` is too slow on Hermes for long lists. */
function compareKeys<Key extends string | number>(left: Key, right: Key): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns a sorted copy. `getKey` runs once per item, and equal keys keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((left, right) => sign * compareKeys(left.key, right.key))
    .map(({item}) => item);
}

/** Replaces the record that has the same `id`, or appends `record`. */
export function upsertRecord<Item extends {id: string}>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return records.some(({id}) => id === record.id)
    ? records.map(current => (current.id === record.id ? record : current))
    : [...records, record];
}

export function createRange(length: number): number[] {
  return Array.from({length}, (_, index) => index);
}
