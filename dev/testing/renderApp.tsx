import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { App } from '@/App';
import type { AppDependencies, DateTimePickerProps } from '@/platform/dependencies';
import { useSyncStore } from '@/stores/syncStore';
import { FIXTURES, type FixtureName } from '@dev/fixtures';
import type { NodeContext } from '@dev/node/nodeContext';

import { createTestContext, NOW, parseLocalTime } from './builders';

/** Confirms the local date-time that a test types into the field labelled "Date and time". */
function TestDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Date and time"
      onChangeText={(text) => onConfirm(parseLocalTime(text))}
    />
  );
}

/** Returns a context seeded with `fixtureName`. `empty` is onboarded and has no data. */
export async function createFixtureContext(
  fixtureName: FixtureName,
  now = NOW,
): Promise<NodeContext> {
  const context = await createTestContext(now);
  Object.assign(context.healthSource.state, FIXTURES[fixtureName].getHealthOptions(now));
  await FIXTURES[fixtureName].seedData(context);
  return context;
}

/** Renders the whole app on the database and fakes of `context`, and waits for the launch sync. */
export async function renderApp(
  context: NodeContext,
  overrides: Partial<AppDependencies> = {},
): Promise<void> {
  const dependencies: AppDependencies = {
    ...context,
    openDatabase: async () => context.connection,
    getRegionalFormat: () => ({ locale: 'en-GB', uses24HourClock: true }),
    DateTimePicker: TestDateTimePicker,
    ...overrides,
  };
  render(<App dependencies={dependencies} />);
  await screen.findAllByRole('heading');
  if (context.healthSource.state.delayMs === 0) {
    await waitFor(() => expect(useSyncStore.getState().progress).toBeNull());
  }
  await flushEffects();
}

/** Renders the app on a new context seeded with `fixtureName`, and returns that context. */
export async function renderFixture(fixtureName: FixtureName): Promise<NodeContext> {
  const context = await createFixtureContext(fixtureName);
  await renderApp(context);
  return context;
}

/** Lets pending promises settle; SQLite is synchronous here, so that includes every query. */
export async function flushEffects(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox';

/** Presses the control named `name` once it appears, and waits for what it starts. */
export async function pressControl(
  name: string | RegExp,
  role: ControlRole = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushEffects();
}

/** Picks `value` in the `SelectRow` titled `title`; iOS needs its sheet opened and confirmed. */
export async function selectOption(title: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${title}`));
  fireEvent(screen.getAllByLabelText(title).at(-1)!, 'valueChange', value);
  if (Platform.OS === 'ios') await pressControl('Done');
  await flushEffects();
}

export function selectRpe(rpe: number): void {
  fireEvent.press(
    within(screen.getByRole('adjustable', { name: 'Session effort' })).getByText(`${rpe}`),
  );
}
