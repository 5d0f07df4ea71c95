import { createContext, use } from 'react';

import type { AppDependencies } from '@/platform/dependencies';
import type { ServiceContext } from '@/services/context';

export type AppContextValue = AppDependencies & ServiceContext;

export const AppContext = createContext<AppContextValue | null>(null);

/** Returns the dependencies with the open database; pass the result to any service. */
export function useAppContext(): AppContextValue {
  const context = use(AppContext);
  if (!context) throw new Error('useAppContext was called outside AppContext');
  return context;
}
