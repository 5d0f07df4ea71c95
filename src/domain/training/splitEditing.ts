import { SPLIT_PRESETS, type SplitPreset } from '@/data/splitPresets';
import type { SplitDay } from '@/models/split';

type DayContent = Omit<SplitDay, 'id'>;

function hasSameName(left: DayContent, right: DayContent): boolean {
  return left.name.toLowerCase() === right.name.toLowerCase();
}

/** Compares names and muscles; the order of the muscles has no meaning. */
export function hasSameContent(left: DayContent, right: DayContent | undefined): boolean {
  return (
    left.name === right?.name &&
    left.muscles.length === right.muscles.length &&
    left.muscles.every((muscle) => right.muscles.includes(muscle))
  );
}

export function isSameSplit(left: readonly DayContent[], right: readonly DayContent[]): boolean {
  return (
    left.length === right.length && left.every((day, index) => hasSameContent(day, right[index]))
  );
}

export function findMatchingPreset(days: readonly SplitDay[]): SplitPreset | undefined {
  return SPLIT_PRESETS.find((preset) => isSameSplit(preset.days, days));
}

/** Gives each of `days` the id of a known day of the same name, which keeps its sessions assigned. */
export function reuseDayIds(days: readonly SplitDay[], knownDays: readonly SplitDay[]): SplitDay[] {
  const usedIds = new Set<string>();
  return days.map((day) => {
    const id = knownDays.find((known) => hasSameName(known, day) && !usedIds.has(known.id))?.id;
    if (id === undefined) return day;
    usedIds.add(id);
    return { ...day, id };
  });
}

/** Inserts `day` at `index`, and removes any other day with the same id. */
export function insertDay(days: readonly SplitDay[], day: SplitDay, index: number): SplitDay[] {
  const otherDays = days.filter((other) => other.id !== day.id);
  return [...otherDays.slice(0, index), day, ...otherDays.slice(index)];
}
