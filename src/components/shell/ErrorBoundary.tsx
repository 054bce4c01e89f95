import {Component, type ReactNode} from 'react';
import {Button} from '../common/Button';
import {EmptyScreenState} from '../common/EmptyState';
import {Screen} from '../common/Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Mounts `children` anew after a render error. The stores, and so the data, live above it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyScreenState
          isError
          icon="alert-octagon-outline"
          title="Something went wrong"
          message="Your games, decks and collection are safe.">
          <Button label="Back to start" onPress={() => this.setState({hasError: false})} />
        </EmptyScreenState>
      </Screen>
    );
  }
}
