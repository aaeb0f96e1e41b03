import { Component } from 'react';
import Screen from '../screen/Screen';
import EmptyState from './EmptyState';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Everything you saved is still on this phone, and a running timer keeps going."
          actionLabel="Reopen Matside"
          onAction={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
