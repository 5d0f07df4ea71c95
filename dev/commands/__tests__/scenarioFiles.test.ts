import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { UserError } from '@/models/userError';
import { openFileArgument } from '@dev/commands/command';
import { readScenario } from '@dev/commands/scenarioSchema';

const NOW_TEXT = '2027-01-14T08:00:00Z';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tonus-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function readScenarioText(text: string) {
  const filePath = path.join(directory, 'scenario.json');
  writeFileSync(filePath, text);
  return readScenario(openFileArgument(filePath));
}

test('a scenario may start with a byte order mark', async () => {
  const scenario = await readScenarioText(`\uFEFF{"now":"${NOW_TEXT}"}`);

  expect(scenario.now).toBe(Date.parse(NOW_TEXT));
});

test.each([
  ['invalid JSON', '{"now":', /Cannot read .*scenario\.json as UTF-8 JSON/],
  ['a missing field', '{}', /at now/],
  ['an unknown time zone', `{"now":"${NOW_TEXT}","timeZone":"Berlin"}`, /IANA time zone/],
])('a scenario with %s is refused with its cause', async (_cause, text, message) => {
  await expect(readScenarioText(text)).rejects.toThrow(UserError);
  await expect(readScenarioText(text)).rejects.toThrow(message);
});

test('a missing file is refused with its path', () => {
  const filePath = path.join(directory, 'absent.json');

  expect(() => openFileArgument(filePath)).toThrow(`No such file: ${filePath}`);
});

test('a directory is refused', () => {
  expect(() => openFileArgument(directory)).toThrow('not a directory');
});
