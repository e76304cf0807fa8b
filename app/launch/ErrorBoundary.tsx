import { Component, type PropsWithChildren, type ReactNode } from "react";
import { RecoveryScreen } from "./RecoveryScreen";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Keeps the raw data export reachable when a screen throws, even on every launch. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        cause="renderError"
        onRetry={async () => this.setState({ hasError: false })}
      />
    );
  }
}
