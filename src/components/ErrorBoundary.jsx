import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

/** Replaces a subtree that threw while rendering with a message and a button that mounts it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollScreen>
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Something went wrong"
          message="This screen could not be shown. Your saved progress and favourites are not affected."
        >
          {this.props.onBack && (
            <Button
              label="Back"
              variant="secondary"
              onPress={this.props.onBack}
            />
          )}
          <Button
            label="Try again"
            icon={RotateCcw}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
}
