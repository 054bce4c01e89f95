/** Caches the result for as long as the argument is reachable. */
export function memoizeByObject<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}
