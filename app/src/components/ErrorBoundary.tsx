import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  isInline?: boolean;
  /** Shown above the error, so that a failed screen keeps a way back. */
  toolbar?: ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

/** Confines a rendering error to one screen or section. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { isInline, toolbar, children } = this.props;
    const { error } = this.state;
    if (!error) {
      return children;
    }
    const errorState = (
      <ErrorState
        error={error}
        isInline={isInline}
        onRetry={() => this.setState({ error: null })}
      />
    );
    return toolbar ? <Screen toolbar={toolbar}>{errorState}</Screen> : errorState;
  }
}
