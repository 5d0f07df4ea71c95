import { decideToday } from '@/domain/coaching/decision';
import { listSessionOptions } from '@/domain/coaching/sessionOptions';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import type { TopSetInput } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildTopSet, createTestContext, NOW, saveTestSession, TODAY } from '@dev/testing/builders';

import { saveCheckIn } from '../checkIns';
import { loadOptionTemplate } from '../guidance';
import { saveSplit } from '../split';
import { loadToday } from '../today';

async function createContext(): Promise<NodeContext> {
  const context = await createTestContext();
  await saveSplit(context, [{ id: 'upper', name: 'Upper', muscles: ['chest', 'biceps'] }]);
  return context;
}

function saveSets(
  context: NodeContext,
  daysAgo: number,
  topSets: TopSetInput[],
  splitDayId: string | null = 'upper',
) {
  return saveTestSession(context, { start: NOW - daysAgo * DAY_MS, topSets, splitDayId });
}

async function loadFirstOptionSets(context: NodeContext) {
  const snapshot = await loadToday(context);
  const [option] = listSessionOptions(snapshot, decideToday(snapshot, DEFAULT_SETTINGS));
  return (await loadOptionTemplate(context, option!)).topSets;
}

test('an option holds the most frequent exercises first, with their latest sets', async () => {
  const context = await createContext();
  await saveSets(context, 9, [buildTopSet(80, 5)]);
  await saveSets(context, 6, [buildTopSet(15, 10, 'Dumbbell curl'), buildTopSet(85, 5)]);

  expect(await loadFirstOptionSets(context)).toEqual([
    buildTopSet(85, 5),
    buildTopSet(15, 10, 'Dumbbell curl'),
  ]);
});

test('sessions without a split day supply exercises by muscle', async () => {
  const context = await createContext();
  await saveSets(context, 6, [buildTopSet(120, 5, 'Back squat'), buildTopSet(85, 5)], null);

  expect(await loadFirstOptionSets(context)).toEqual([buildTopSet(85, 5)]);
});

test('an exercise that a flagged muscle supports is left out', async () => {
  const context = await createContext();
  await saveSets(context, 6, [buildTopSet(85, 5), buildTopSet(15, 10, 'Dumbbell curl')]);
  await saveCheckIn(context, TODAY, { ...NEUTRAL_CHECK_IN, flaggedMuscles: ['triceps'] });

  expect(await loadFirstOptionSets(context)).toEqual([buildTopSet(15, 10, 'Dumbbell curl')]);
});
