import type { SplitPreset } from '@/data/splitPresets';
import { replaceSplitDays, selectScheduledDays, upsertDayChoice } from '@/database/splitRepository';
import { splitSchema, type SplitDay } from '@/models/split';
import { toLocalDate } from '@/utils/time';
import { parseUserInput } from '@/utils/validation';

import type { ServiceContext } from './context';

export function createPresetDays(
  context: Pick<ServiceContext, 'createId'>,
  preset: SplitPreset,
): SplitDay[] {
  return preset.days.map((day) => ({ ...day, id: context.createId() }));
}

export function loadSplit(context: ServiceContext): Promise<SplitDay[]> {
  return context.database.read(selectScheduledDays);
}

/** Replaces the split. A day that keeps its id keeps its sessions' assignments. */
export async function saveSplit(context: ServiceContext, days: readonly SplitDay[]): Promise<void> {
  const validDays = parseUserInput(splitSchema, days);
  await context.database.write((sql) => replaceSplitDays(sql, validDays));
}

export function chooseDayForToday(context: ServiceContext, splitDayId: string): Promise<void> {
  const now = context.getNow();
  return context.database.write((sql) =>
    upsertDayChoice(sql, { date: toLocalDate(now), splitDayId, chosenAt: now }),
  );
}
