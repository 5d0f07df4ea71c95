/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the first item with the greatest value, or undefined when `items` is empty. */
export function findMaxBy<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number,
): Item | undefined {
  let maxItem: Item | undefined;
  let maxValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maxValue) {
      maxItem = item;
      maxValue = value;
    }
  }
  return maxItem;
}

export function mapToRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)])) as Record<Key, Value>;
}

/** Returns `items` without `item` if present, otherwise with it appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares by code unit, so the order does not depend on the phone's locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
