import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="Something went wrong"
        message="Your saved progress and records are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
