import { Component, type ReactNode } from 'react';

import { describeError } from '@/utils/errors';

import { FullScreenError } from './FullScreenError';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Hands the error to the parent, which then shows it in place of the full-screen message. */
  onError?: (error: unknown) => void;
}

/** Contains a render error, so that the rest of the app keeps working. React logs the error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { error: unknown }> {
  override state: { error: unknown } = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (this.state.error === null) return this.props.children;
    if (this.props.onError) return null;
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
