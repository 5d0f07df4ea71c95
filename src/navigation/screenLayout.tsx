import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';

/** Gives each screen its own error boundary, so that navigation survives a render error. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
