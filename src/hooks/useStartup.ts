import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { AppDependencies } from '@/platform/dependencies';
import { openServiceContext } from '@/services/startup';
import { hydrateStores } from '@/stores/hydrateStores';
import { fontAssets } from '@/theme/fontAssets';
import { describeError } from '@/utils/errors';
import { setRegionalFormat } from '@/utils/format';

import type { AppContextValue } from './useAppContext';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; context: AppContextValue };

async function startApp(dependencies: AppDependencies): Promise<AppContextValue> {
  setRegionalFormat(dependencies.getRegionalFormat());
  // Fonts load first, because the error screen needs them too.
  await loadAsync(fontAssets);
  const context = { ...dependencies, ...(await openServiceContext(dependencies)) };
  await hydrateStores(context);
  return context;
}

export function useStartup(dependencies: AppDependencies): {
  state: StartupState;
  retry: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    startApp(dependencies).then(
      (context) => setState({ status: 'ready', context }),
      (error: unknown) =>
        setState({
          status: 'failed',
          message: describeError(error, 'Nothing was changed or deleted.'),
        }),
    );
  }, [dependencies, state.status]);

  return { state, retry: () => setState({ status: 'loading' }) };
}
