import { selectHeartRateLoadSessions, updateSessionLoads } from '@/database/sessionLoadQueries';
import { calculateSessionLoad } from '@/domain/training/sessionLoad';
import { createBirthYearSchema, sleepScheduleSchema } from '@/models/profile';
import type { Settings, SleepSchedule } from '@/models/settings';
import { parseUserInput } from '@/utils/validation';

import type { ServiceContext } from './context';
import { rebuildDailySignals } from './healthSync/dailySignalsCache';

/** Runs last within the transaction, so that a failure to store rolls the recalculation back. */
type SettingsWriter = (changes: Partial<Settings>) => Promise<void>;

/** Stores the schedule and rebuilds the daily signals, whose main sleep depends on it. */
export async function saveSleepSchedule(
  context: ServiceContext,
  input: SleepSchedule,
  saveSettings: SettingsWriter,
): Promise<void> {
  const schedule = parseUserInput(sleepScheduleSchema, input);
  await context.database.write(async (sql) => {
    await rebuildDailySignals(sql, schedule);
    await saveSettings(schedule);
  });
}

/** Stores the birth year and recomputes the loads that depend on maximum heart rate. */
export async function saveBirthYear(
  context: ServiceContext,
  input: number | null,
  saveSettings: SettingsWriter,
): Promise<void> {
  const currentYear = new Date(context.getNow()).getFullYear();
  const birthYear = parseUserInput(createBirthYearSchema(currentYear), input);
  await context.database.write(async (sql) => {
    const sessions = await selectHeartRateLoadSessions(sql);
    await updateSessionLoads(
      sql,
      sessions.map((session) => ({ id: session.id, ...calculateSessionLoad(session, birthYear) })),
    );
    await saveSettings({ birthYear });
  });
}
