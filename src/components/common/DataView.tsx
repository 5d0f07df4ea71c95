import type { ReactNode } from 'react';

import { ErrorState, Skeleton } from '@/components/ui';
import type { ScreenData } from '@/hooks/useScreenData';

interface DataViewProps<Data> {
  state: ScreenData<Data>;
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `useScreenData`. */
export function DataView<Data>({
  state,
  skeletonHeights,
  children,
}: DataViewProps<Data>): ReactNode {
  if (state.errorMessage !== null) {
    return (
      <ErrorState title="Couldn’t load this" message={state.errorMessage} onRetry={state.reload} />
    );
  }
  if (state.data === undefined) return <Skeleton heights={skeletonHeights} />;
  return children(state.data);
}
