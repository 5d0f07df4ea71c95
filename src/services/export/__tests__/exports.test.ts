import Papa from 'papaparse';

import { createCsvExport } from '@/services/export/exportCsv';
import { createJsonExport } from '@/services/export/exportJson';
import { storedSettings } from '@/services/storedValues';
import { toKilograms } from '@/utils/units';
import type { NodeContext } from '@dev/node/nodeContext';
import { seedOnboarding } from '@dev/sampleData/seed';
import { buildTopSet, createTestContext, saveTestSession, TODAY } from '@dev/testing/builders';
import { createPopulatedContext } from '@dev/testing/dataBuilders';

async function exportCsvRows(context: NodeContext): Promise<Record<string, string>[]> {
  const { text } = await createCsvExport(context);
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',' }).data;
}

async function createBiometricContext(): Promise<NodeContext> {
  const context = await createPopulatedContext();
  const settings = await storedSettings.load(context.storage);
  await storedSettings.save(context.storage, { ...settings, includeBiometricsInExport: true });
  return context;
}

describe('CSV', () => {
  test('a row holds the session in its own zone and in the chosen unit', async () => {
    const context = await createTestContext();
    const [pushDay] = await seedOnboarding(context, { units: 'lb' });
    await saveTestSession(context, {
      utcOffsetMin: -210,
      splitDayId: pushDay!.id,
      equipment: ['barbell', 'smith_machine'],
      topSets: [
        { ...buildTopSet(toKilograms(225, 'lb'), 5), setCount: 3 },
        buildTopSet(0, 12, 'Dip'),
      ],
    });

    expect(await exportCsvRows(context)).toEqual([
      {
        Date: TODAY,
        'Start time': '02:30',
        'Time zone': 'UTC-03:30',
        Name: 'Strength',
        Type: 'Strength',
        Sport: '',
        'Split day': 'Push',
        'Duration (min)': '60',
        'RPE (1-10)': '8',
        'Feel (1-5)': '',
        Load: '480',
        'Load from': 'RPE',
        'Primary muscles': 'Chest',
        'Supporting muscles': 'Triceps',
        'Movement patterns': '',
        Equipment: 'Barbell; Smith machine',
        'Top sets (sets × lb × reps)': 'Bench press 3 × 225 × 5; Dip 1 × 0 × 12',
        'PRs (e1RM in lb)': 'Bench press 262.5',
        Notes: '',
      },
    ]);
  });

  test.each(['=SUM(A1)', '+1', '-2 kg', '@cmd', '\tx', '  =1+1', '=1+1\nsecond line', '＝1'])(
    'the note %j is escaped as text',
    async (notes) => {
      const context = await createTestContext();
      await saveTestSession(context, { notes });

      expect((await exportCsvRows(context))[0]?.Notes).toBe(`'${notes}`);
    },
  );

  test('quotes, commas, line breaks and emoji stay in one cell', async () => {
    const context = await createTestContext();
    const notes = 'Felt "great", a+b\r\nthen 💪\nend';
    await saveTestSession(context, { notes });

    expect((await exportCsvRows(context)).map((row) => row.Notes)).toEqual([notes]);
  });

  test('the file starts with a byte order mark', async () => {
    expect((await createCsvExport(await createPopulatedContext())).text).toMatch(/^\uFEFFDate,/);
  });

  test('without biometrics a run keeps the load from its heart rate', async () => {
    const [run] = await exportCsvRows(await createPopulatedContext());

    expect(run).toMatchObject({ Sport: 'Running', Load: '498', 'Load from': 'Heart rate' });
  });

  test('without biometrics a run has no heart rate or energy', async () => {
    const [run] = await exportCsvRows(await createPopulatedContext());

    expect(JSON.stringify(run)).not.toMatch(/152|640/);
  });

  test('with biometrics a run has its heart rate, energy and load', async () => {
    expect((await exportCsvRows(await createBiometricContext()))[0]).toMatchObject({
      Load: '498',
      'Average heart rate (bpm)': '152',
      'Energy (kcal)': '640',
    });
  });

  test('an empty history is refused', async () => {
    await expect(createCsvExport(await createTestContext())).rejects.toThrow('no sessions');
  });
});

describe('JSON', () => {
  test('the default export holds sessions, sets, check-ins and the split', async () => {
    const { text } = await createJsonExport(await createPopulatedContext());

    expect(JSON.parse(text)).toMatchObject({
      split: [{ name: 'Push' }, { name: 'Pull' }, { name: 'Legs' }],
      customExercises: [{ name: 'Sandbag toss' }],
      sessions: [
        { sport: 'running', start: '2027-01-12T08:00:00.000Z' },
        { load: 480, topSets: [{ weightKg: 100, isPR: true }, { e1rm: null }] },
      ],
      checkIns: [{ date: TODAY, flaggedMuscles: ['neck'] }],
    });
  });

  test('the default export holds no biometric field or value', async () => {
    const { text } = await createJsonExport(await createPopulatedContext());

    expect(text).not.toMatch(/hrv|rhr|avgHr|energy|sleepMin|sample|score|component|birth|watch/i);
    expect(text).not.toMatch(/: (61\.5|52|152|640|435|450|498)\b/);
  });

  test('with biometrics the export adds heart rate, entered sleep, samples and scores', async () => {
    const document = JSON.parse((await createJsonExport(await createBiometricContext())).text);

    expect(document.sessions[0]).toMatchObject({ avgHr: 152, energyKcal: 640, load: 498 });
    expect(document.checkIns[0].sleepMin).toBe(435);
    expect(document.biometrics.samples).toHaveLength(3);
    expect(document.biometrics.days.at(-1)).toMatchObject({ date: TODAY, hrvMs: 61.5, score: 49 });
  });
});
