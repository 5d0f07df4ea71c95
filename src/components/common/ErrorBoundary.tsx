import { Component, type ReactNode } from 'react';

import { describeError } from '@/utils/errors';

import { FullScreenError } from './FullScreenError';

/** Contains a render error, so that the rest of the app keeps working. React logs the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    return (
      <FullScreenError
        title="Something went wrong"
        message={describeError(
          this.state.error,
          'This screen couldn’t be shown. Your data is safe.',
        )}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
