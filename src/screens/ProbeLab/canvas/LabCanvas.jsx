import { Component, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { LabFrames } from './LabFrames';
import { createRenderer } from './labRenderer';
import { useModels } from './useModels';

function ActiveCanvas({ session }) {
  const { Canvas, waitForGpu } = usePlatform();
  const [error, setError] = useState(null);
  const models = useModels(setError);
  // On iOS, a blocking GL call in the background stalls JavaScript until the app returns.
  const frameloop = useIsAppActive() ? 'demand' : 'never';

  // An error boundary sees only the errors that are thrown while rendering.
  if (error) {
    throw error;
  }
  return (
    <Canvas gl={createRenderer} frameloop={frameloop} flat>
      {models && (
        <LabFrames
          session={session}
          models={models}
          waitForGpu={waitForGpu}
          onError={setError}
        />
      )}
    </Canvas>
  );
}

/** Reports every failure below it as the session's 'error' status. */
class CanvasBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.session.setState({ status: 'error' });
  }

  componentWillUnmount() {
    if (!this.state.hasFailed) {
      this.props.session.setState({ status: 'loading' });
    }
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/**
 * The one GL canvas behind the lab. It draws the sector and the mannequin in
 * the session's `viewports`. Mount it only while its screen is focused, because
 * a hidden tab would keep rendering, and with a new key to retry after an error.
 */
function LabCanvasView({ session }) {
  return (
    <View style={styles.canvas}>
      <CanvasBoundary session={session}>
        <ActiveCanvas session={session} />
      </CanvasBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export const LabCanvas = memo(LabCanvasView);
