import { parseArgs } from 'node:util';

import { z } from 'zod';

import { UserError } from '@/models/userError';
import { saveCheckIn } from '@/services/checkIns';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { saveSession } from '@/services/sessions/saveSession';
import { storedSettings } from '@/services/storedValues';
import type { NodeContext } from '@dev/node/nodeContext';
import { seedOnboarding } from '@dev/sampleData/seed';

import { restoreBackupFile, writeBackupFile } from './backupFiles';
import { reportCoaching } from './coachingReport';
import {
  openFileArgument,
  resolveArgumentPath,
  runJsonCommand,
  withTemporaryContext,
} from './command';
import { reportDays } from './dayReport';
import { reportMuscles } from './muscleReport';
import { readScenario, type Scenario } from './scenarioSchema';
import { reportSessions } from './sessionReport';

const USAGE = 'Usage: npm run run-scenario -- FILE [--write-backup FILE] [--restore FILE]';
const OPTIONS = { 'write-backup': { type: 'string' }, restore: { type: 'string' } } as const;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({ 'write-backup': z.string().optional(), restore: z.string().optional() }),
});

async function applyScenario(context: NodeContext, scenario: Scenario): Promise<void> {
  await seedOnboarding(context);
  const settings = await storedSettings.load(context.storage);
  for (const session of scenario.sessions) await saveSession(context, session, settings);
  for (const { date, ...checkIn } of scenario.checkIns) await saveCheckIn(context, date, checkIn);
  context.healthSource.state.samples = scenario.samples;
  context.healthSource.state.workouts = scenario.workouts;
  await syncHealth(context, settings);
}

runJsonCommand(async () => {
  const { data } = argumentsSchema.safeParse(parseArgs({ options: OPTIONS, strict: false }));
  if (!data) throw new UserError(USAGE);
  const { positionals, values } = data;
  const scenario = await readScenario(openFileArgument(positionals[0]));
  if (scenario.timeZone) process.env.TZ = scenario.timeZone;

  return withTemporaryContext(scenario.now, async (context) => {
    await applyScenario(context, scenario);
    if (values['write-backup'] !== undefined) {
      await writeBackupFile(context, resolveArgumentPath(values['write-backup']));
    }
    const restoreError =
      values.restore === undefined
        ? null
        : await restoreBackupFile(context, openFileArgument(values.restore));
    return {
      days: await reportDays(context),
      muscles: await reportMuscles(context),
      sessions: await reportSessions(context),
      coaching: await reportCoaching(context, scenario.simulation),
      restoreError,
    };
  });
});
