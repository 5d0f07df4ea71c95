import { groupByKey } from '@/utils/collections';
import { DAY_MS } from '@/utils/time';

/** Looks records up by id or by day, so that matching a long history is not quadratic. */
export interface TimeIndex<Item> {
  findById(id: string): Item | undefined;
  /** Returns at least the items that start within a day of `instant`. */
  listNear(instant: number): Item[];
  upsertItem(item: Item): void;
  /** Returns the latest version of each item passed to `upsertItem`. */
  listUpserted(): Item[];
}

function getDayNumber({ start }: { start: number }): number {
  return Math.floor(start / DAY_MS);
}

export function createTimeIndex<Item extends { id: string; start: number }>(
  items: readonly Item[],
): TimeIndex<Item> {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemsByDay = groupByKey(items, getDayNumber);
  const upsertedById = new Map<string, Item>();

  return {
    findById: (id) => itemsById.get(id),
    listNear(instant) {
      const dayNumber = getDayNumber({ start: instant });
      return [dayNumber - 1, dayNumber, dayNumber + 1]
        .flatMap((day) => itemsByDay.get(day) ?? [])
        .filter((item) => itemsById.get(item.id) === item);
    },
    upsertItem(item) {
      const dayNumber = getDayNumber(item);
      // A replaced version stays in its day's list, where `listNear` skips it.
      itemsByDay.set(dayNumber, [...(itemsByDay.get(dayNumber) ?? []), item]);
      itemsById.set(item.id, item);
      upsertedById.set(item.id, item);
    },
    listUpserted: () => [...upsertedById.values()],
  };
}
