import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import {
  convertViewportToImage,
  isInsideSector,
} from '../../../simulator/imaging/sectorGeometry';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { StructureCallout } from './StructureCallout';

/** A layer over the image that names whatever is tapped. */
export function TapToName({ layout }) {
  const session = useLabSession();
  const imagePoint = useLabSelector(state => state.namedPoint);
  const clearImagePoint = useCallback(
    () => session.setState({ namedPoint: null }),
    [session],
  );
  useEffect(() => clearImagePoint, [clearImagePoint]);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onStart(event => {
          const tappedPoint = convertViewportToImage(layout, event);
          session.setState({
            namedPoint: isInsideSector(tappedPoint, layout.depthMm)
              ? tappedPoint
              : null,
          });
        }),
    [session, layout],
  );

  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        style={tw.style('absolute', {
          width: layout.width,
          height: layout.height,
        })}
      >
        {imagePoint && (
          <StructureCallout
            key={`${imagePoint.x},${imagePoint.y}`}
            imagePoint={imagePoint}
            layout={layout}
            onExpire={clearImagePoint}
          />
        )}
      </View>
    </GestureDetector>
  );
}
