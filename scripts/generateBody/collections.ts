export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`Index ${index} is outside length ${items.length}.`);
  return item;
}

/** Wraps `index` around both ends of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItem(items, (index + items.length) % items.length);
}

export function getValue<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Map has no entry for key ${JSON.stringify(key)}.`);
  return value;
}

export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}
