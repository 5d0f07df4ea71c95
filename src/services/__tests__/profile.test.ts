import { DEFAULT_SETTINGS } from '@/models/settings';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { saveBirthYear, saveSleepSchedule } from '@/services/profile';
import { loadToday } from '@/services/today';
import { loadSession } from '@dev/node/storedSessions';
import {
  buildSleep,
  createTestContext,
  parseLocalTime,
  saveTestSession,
  TODAY,
} from '@dev/testing/builders';

const RUN = { activityType: 'cardio', avgHr: 152 } as const;

test('a birth year recomputes heart-rate loads and no others', async () => {
  const context = await createTestContext();
  const run = await saveTestSession(context, RUN);
  const lift = await saveTestSession(context, { avgHr: 152 });

  await saveBirthYear(context, 1967, jest.fn());

  // 60 × 152 / (220 − 60) × 10
  expect((await loadSession(context, run.id)).load).toBe(570);
  expect((await loadSession(context, lift.id)).load).toBe(480);
});

test('clearing the birth year returns to a maximum heart rate of 190', async () => {
  const context = await createTestContext();
  const run = await saveTestSession(context, RUN);
  await saveBirthYear(context, 1967, jest.fn());

  await saveBirthYear(context, null, jest.fn());

  expect((await loadSession(context, run.id)).load).toBe(480);
});

test('a failure to store the birth year leaves the loads unchanged', async () => {
  const context = await createTestContext();
  const run = await saveTestSession(context, RUN);
  const saveSettings = jest.fn().mockRejectedValue(new Error('disk full'));

  await expect(saveBirthYear(context, 1967, saveSettings)).rejects.toThrow('disk full');

  expect((await loadSession(context, run.id)).load).toBe(480);
});

test.each([1926, 2018, 1990.5])('the birth year %d is refused', async (birthYear) => {
  await expect(saveBirthYear(await createTestContext(), birthYear, jest.fn())).rejects.toThrow(
    'Birth year must be from 1927 to 2017.',
  );
});

test('a new sleep window turns a short daytime sleep into the main sleep', async () => {
  const context = await createTestContext(parseLocalTime(`${TODAY}T18:00`));
  context.healthSource.state.samples = [buildSleep(`${TODAY}T10:00`, `${TODAY}T12:30`)];
  await syncHealth(context, { ...DEFAULT_SETTINGS, healthAuthorized: true });
  expect((await loadToday(context)).day.sleep.value).toBeNull();

  await saveSleepSchedule(context, { sleepTime: '08:00', wakeTime: '15:00' }, jest.fn());

  expect((await loadToday(context)).day.sleep.value).toBe(150);
});
