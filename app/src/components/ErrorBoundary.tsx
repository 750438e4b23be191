import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  isInline?: boolean;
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
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <ErrorState
        error={error}
        isInline={this.props.isInline}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
