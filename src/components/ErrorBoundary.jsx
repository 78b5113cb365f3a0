import {Component} from 'react';

import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Confines a rendering error to one screen, instead of closing the app. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen ran into a problem">
          <Button
            label="Try again"
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
