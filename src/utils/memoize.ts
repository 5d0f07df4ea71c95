/** Returns `compute` with its results kept in `cache`. `compute` must not return undefined. */
export function memoizeByKey<Key, Value>(
  compute: (key: Key) => Value,
  cache = new Map<Key, Value>(),
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
