import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { isBackupReminderDue } from '@/services/backup/backupReminder';
import { saveCheckIn } from '@/services/checkIns';
import { DAY_MS } from '@/utils/time';
import { createTestContext, NOW, saveTestSession, TODAY } from '@dev/testing/builders';

// The only session is written at NOW.
test.each<[string, number, Partial<Settings>, boolean]>([
  ['29 days after the first record', 29, {}, false],
  ['30 days after the first record', 30, {}, true],
  ['with nothing new since the backup', 90, { lastBackupAt: NOW + 1 }, false],
  ['with a session newer than an old backup', 30, { lastBackupAt: NOW - 1 }, true],
  ['29 days after a dismissal', 59, { backupReminderDismissedAt: NOW + 30 * DAY_MS }, false],
  ['30 days after a dismissal', 60, { backupReminderDismissedAt: NOW + 30 * DAY_MS }, true],
])('the reminder %s', async (_name, dayCount, settings, expectedIsDue) => {
  const context = await createTestContext();
  await saveTestSession(context);
  context.clock.now += dayCount * DAY_MS;

  expect(await isBackupReminderDue(context, { ...DEFAULT_SETTINGS, ...settings })).toBe(
    expectedIsDue,
  );
});

test('a check-in alone counts as new data', async () => {
  const context = await createTestContext();
  await saveCheckIn(context, TODAY, NEUTRAL_CHECK_IN);
  context.clock.now += 30 * DAY_MS;

  expect(await isBackupReminderDue(context, DEFAULT_SETTINGS)).toBe(true);
});

test('no reminder is due without records', async () => {
  expect(await isBackupReminderDue(await createTestContext(), DEFAULT_SETTINGS)).toBe(false);
});
