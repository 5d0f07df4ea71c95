import type { Session } from '@/models/session';
import { loadExerciseHistories } from '@/services/sessions/exerciseHistories';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildTopSet, createTestContext, NOW, saveTestSession } from '@dev/testing/builders';

let context: NodeContext;
let recordSession: Session;

/** At 3 reps the e1RM is 1.1 times `weightKg`. */
function saveBenchPress(daysAgo: number, weightKg: number): Promise<Session> {
  const topSets = [buildTopSet(weightKg, 3)];
  return saveTestSession(context, { start: NOW - daysAgo * DAY_MS, topSets });
}

async function loadBestE1rm(before: number, excludedSessionId: string | null) {
  const cutoff = { before, excludedSessionId };
  const { histories } = await loadExerciseHistories(context, ['Bench press'], cutoff);
  return histories.get('Bench press')?.bestE1rm;
}

beforeEach(async () => {
  context = await createTestContext();
  await saveBenchPress(5, 80);
  recordSession = await saveBenchPress(4, 100);
  await saveBenchPress(3, 90);
});

describe('the e1RM to beat', () => {
  test('is the current record for a new session', async () => {
    expect(await loadBestE1rm(NOW, null)).toBe(110);
  });

  test('is the previous record while the record’s session keeps its start', async () => {
    expect(await loadBestE1rm(recordSession.start, recordSession.id)).toBe(88);
  });

  test('includes a set that was no PR once the record’s session moves past it', async () => {
    expect(await loadBestE1rm(NOW, recordSession.id)).toBe(99);
  });

  test('includes another session with the same start', async () => {
    expect(await loadBestE1rm(recordSession.start, null)).toBe(110);
  });
});
