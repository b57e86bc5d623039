import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { CalliperOverlay } from './callipers/CalliperOverlay';
import { ZoomButtons } from './cine/ZoomButtons';
import { createFrozenGestures } from './createFrozenGestures';

/** The top layer of a frozen image: zoom and callipers. `children` take the taps while nothing is being measured. */
export function FrozenLayer({ layout, children }) {
  const session = useLabSession();
  const mode = useLabSelector(state => state.mode);
  const isMeasuring = useLabSelector(state => state.isMeasuring);
  const gesture = useMemo(
    () => createFrozenGestures(session, { mode, isMeasuring }),
    [session, mode, isMeasuring],
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="frozen-layer"
          collapsable={false}
          style={tw`absolute inset-0`}
        >
          <CalliperOverlay />
          {!isMeasuring && children}
        </View>
      </GestureDetector>
      <ZoomButtons layout={layout} />
    </>
  );
}
