import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
