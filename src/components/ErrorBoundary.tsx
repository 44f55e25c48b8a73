import { Component, type ReactNode } from 'react';

type ErrorBoundaryProps = { onError: (error: unknown) => void; children: ReactNode };
type ErrorBoundaryState = { hasFailed: boolean };

/** Renders nothing after `children` throw, and passes the error to `onError`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
