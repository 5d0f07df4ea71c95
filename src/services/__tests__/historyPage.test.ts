import type { HistoryCursor, HistoryFilter } from '@/models/history';
import { loadHistoryPage } from '@/services/history';
import { DAY_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import {
  buildTopSet,
  createTestContext,
  NOW,
  parseLocalTime,
  saveTestSession,
} from '@dev/testing/builders';

let context: NodeContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function listNames(filter: HistoryFilter = {}): Promise<string[]> {
  const { sessions } = await loadHistoryPage(context, filter);
  return sessions.map((session) => session.name);
}

async function saveNamedSessions(names: readonly string[]): Promise<void> {
  for (const [index, name] of names.entries()) {
    await saveTestSession(context, { name, start: NOW - (index + 1) * DAY_MS });
  }
}

describe('paging', () => {
  test('sessions are listed newest first', async () => {
    await saveTestSession(context, { name: 'Older', start: NOW - 2 * DAY_MS });
    await saveTestSession(context, { name: 'Newer', start: NOW - DAY_MS });

    expect(await listNames()).toEqual(['Newer', 'Older']);
  });

  test('sessions with equal start times each appear on exactly one page', async () => {
    const savedIds: string[] = [];
    for (let index = 0; index < 7; index++) savedIds.push((await saveTestSession(context)).id);

    const listedIds: string[] = [];
    let cursor: HistoryCursor | undefined;
    do {
      const page = await loadHistoryPage(context, { cursor, limit: 3 });
      listedIds.push(...page.sessions.map((session) => session.id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(listedIds.sort()).toEqual(savedIds.sort());
  });

  test('a full last page has no cursor', async () => {
    await saveNamedSessions(['A', 'B']);

    expect((await loadHistoryPage(context, { limit: 2 })).nextCursor).toBeNull();
  });

  test('a searched page takes at most three statements', async () => {
    await saveTestSession(context, { topSets: [buildTopSet(100, 5)] });
    context.connection.onStatement = jest.fn();

    await loadHistoryPage(context, { query: 'bench press' });

    expect(context.connection.onStatement).toHaveBeenCalledTimes(3);
  });
});

test('only the session with the current record is marked', async () => {
  await saveTestSession(context, { start: NOW - 3 * DAY_MS, topSets: [buildTopSet(100, 5)] });
  await saveTestSession(context, { start: NOW - 2 * DAY_MS, topSets: [buildTopSet(105, 5)] });
  await saveTestSession(context, { start: NOW - DAY_MS, topSets: [buildTopSet(90, 5)] });

  const { sessions } = await loadHistoryPage(context);

  expect(sessions.map((session) => session.hasRecord)).toEqual([false, true, false]);
});

describe('filters', () => {
  test('a type filter omits other types', async () => {
    await saveTestSession(context, { name: 'Lift' });
    await saveTestSession(context, { name: 'Run', activityType: 'cardio' });

    expect(await listNames({ activityType: 'cardio' })).toEqual(['Run']);
  });

  test('lastDate compares with the date where the session took place', async () => {
    const start = parseLocalTime('2027-01-11T08:00');
    await saveTestSession(context, { name: 'Monday in Berlin', start });
    await saveTestSession(context, { name: 'Sunday in Hawaii', start, utcOffsetMin: -600 });

    expect(await listNames({ lastDate: '2027-01-10' })).toEqual(['Sunday in Hawaii']);
  });
});

describe('search', () => {
  test.each([
    ['a part of the name', 'eav'],
    ['the notes', 'shoulder niggle'],
    ['an exercise', 'romanian'],
    ['an exercise alias', 'RDL'],
    ['words from several fields, in any order', ' niggle  deadlift heavy '],
  ])('finds a session by %s', async (_field, query) => {
    await saveTestSession(context, {
      name: 'Other',
      topSets: [buildTopSet(20, 8, 'Dumbbell curl')],
    });
    await saveTestSession(context, {
      name: 'Heavy day',
      notes: 'Left\nshoulder niggle',
      topSets: [buildTopSet(100, 5, 'Romanian deadlift')],
    });

    expect(await listNames({ query })).toEqual(['Heavy day']);
  });

  test('an exercise does not match another session with the same start', async () => {
    await saveTestSession(context, { name: 'Upper', topSets: [buildTopSet(100, 5)] });
    await saveTestSession(context, { name: 'Lower', topSets: [buildTopSet(140, 5, 'Back squat')] });

    expect(await listNames({ query: 'squat' })).toEqual(['Lower']);
  });

  test.each(['%', '_', '*', '?', '[', ']', '^', '\\', "'", '"', '💪'])(
    'treats %s as literal text',
    async (character) => {
      await saveTestSession(context, { name: 'Plain', topSets: [buildTopSet(100, 5)] });
      await saveTestSession(context, { name: `A${character}B` });

      expect(await listNames({ query: character })).toEqual([`A${character}B`]);
    },
  );

  test.each([
    ['Übung', 'übung'],
    ['épaules', 'ÉPAULES'],
    ['Ноги', 'нОГИ'],
    ['ΏΜΟΣ', 'ώμος'],
    ['İtiş', 'itiş'],
    ["Sam's gym", 'sam’s'],
  ])('finds "%s" for "%s"', async (name, query) => {
    await saveNamedSessions([name, 'Other']);

    expect(await listNames({ query })).toEqual([name]);
  });
});
