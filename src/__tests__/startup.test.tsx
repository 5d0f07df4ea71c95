import { screen } from '@testing-library/react-native';

import { createFixtureContext, pressControl, renderApp } from '@dev/testing/renderApp';

test('a database that fails to open shows the cause, and retry opens it', async () => {
  const context = await createFixtureContext('empty');
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(context.connection);
  await renderApp(context, { openDatabase });
  expect(screen.getByText(/Nothing was changed or deleted.*disk I\/O error/)).toBeVisible();

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a database from a newer version is refused and left unchanged', async () => {
  const context = await createFixtureContext('empty');
  await context.connection.execAsync('PRAGMA user_version = 999');
  await renderApp(context, {
    openDatabase: async () => ({ ...context.connection, closeAsync: jest.fn() }),
  });

  expect(screen.getByText(/saved by a newer version of Tonus/)).toBeVisible();
  expect(await context.connection.getAllAsync('SELECT name FROM split_days', [])).toHaveLength(3);
});
