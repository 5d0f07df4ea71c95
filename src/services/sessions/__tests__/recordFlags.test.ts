import fc from 'fast-check';

import { selectRows } from '@/database/table';
import { TOP_SETS_TABLE } from '@/database/topSetRepository';
import type { TopSet } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { mergeExercises } from '@/services/customExercises';
import { readExerciseIndex } from '@/services/exerciseIndex';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { buildSessionInput, createTestContext, NOW } from '@dev/testing/builders';

import { deleteSession } from '../deleteSession';
import { saveSession } from '../saveSession';

const nameArbitrary = fc.constantFrom('Bench press', 'Zork lift', 'Quux lift', 'Assisted zork');
// Few distinct values, so that ties and equal starts are common.
const sessionArbitrary = fc.record({
  start: fc.integer({ min: 1, max: 6 }).map((daysAgo) => NOW - daysAgo * DAY_MS),
  topSets: fc.array(
    fc.record({
      exercise: nameArbitrary,
      weightKg: fc.constantFrom(0, 70, 80, 82.5, 100),
      reps: fc.constantFrom(1, 5, 10, 12),
      setCount: fc.constant(1),
    }),
    { maxLength: 4 },
  ),
});
const operationArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'save', 'edit', 'edit', 'delete', 'merge'),
  session: sessionArbitrary,
  sessionIndex: fc.nat(),
  names: fc.tuple(nameArbitrary, nameArbitrary),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function mergeByName(context: NodeContext, names: readonly string[]): Promise<void> {
  const index = await context.database.read(readExerciseIndex);
  const [source, target] = names.map((name) => index.findByName(name));
  if (source && target && source !== target && index.isCustom(source.id)) {
    await mergeExercises(context, source.id, target.id);
  }
}

async function applyOperation(context: NodeContext, sessionIds: string[], operation: Operation) {
  const input = buildSessionInput(operation.session);
  const sessionId = sessionIds[operation.sessionIndex % sessionIds.length];
  if (operation.kind === 'merge') {
    await mergeByName(context, operation.names);
  } else if (operation.kind === 'save' || sessionId === undefined) {
    sessionIds.push((await saveSession(context, input, DEFAULT_SETTINGS)).id);
  } else if (operation.kind === 'edit') {
    await saveSession(context, input, DEFAULT_SETTINGS, sessionId);
  } else {
    await deleteSession(context, sessionId);
    sessionIds.splice(sessionIds.indexOf(sessionId), 1);
  }
}

/** The definition, by brute force. `topSets` is in the order that breaks ties at one start. */
function recomputeFlags(
  topSets: readonly TopSet[],
  isAssisted: (id: string) => boolean,
): boolean[] {
  const getScore = ({ exerciseId, weightKg, reps }: TopSet) =>
    isAssisted(exerciseId) || reps > 10 ? 0 : Math.round((weightKg * (30 + reps)) / 3);
  return topSets.map((topSet, index) => {
    const isBeaten = topSets.some((other, otherIndex) => {
      if (other.exerciseId !== topSet.exerciseId || other.sessionStart > topSet.sessionStart) {
        return false;
      }
      const margin = getScore(other) - getScore(topSet);
      return otherIndex < index ? margin >= 0 : margin > 0;
    });
    return getScore(topSet) > 0 && !isBeaten;
  });
}

test('PRs after any saves, edits, deletes and merges equal a full recomputation', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 5, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const context = await createTestContext();
      const sessionIds: string[] = [];
      for (const operation of operations) {
        await applyOperation(context, sessionIds, operation);
        const index = await context.database.read(readExerciseIndex);
        const topSets = await context.database.read((sql) =>
          selectRows(sql, TOP_SETS_TABLE, 'ORDER BY sessionStart, sessionId, position'),
        );
        expect(topSets.map(({ isPR }) => isPR)).toEqual(
          recomputeFlags(topSets, (id) => index.findById(id)!.isAssisted),
        );
      }
      await context.connection.closeAsync();
    }),
  );
}, 60_000);
