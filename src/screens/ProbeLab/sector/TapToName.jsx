import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import {
  convertViewportToImage,
  isInsideSector,
} from '../../../simulator/imaging/sectorGeometry';
import { StructureCallout } from './StructureCallout';

/** A layer over the image that names whatever is tapped. */
export function TapToName({ layout }) {
  const [imagePoint, setImagePoint] = useState(null);
  const clearImagePoint = useCallback(() => setImagePoint(null), []);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onStart(event => {
          const tappedPoint = convertViewportToImage(layout, event);
          setImagePoint(
            isInsideSector(tappedPoint, layout.depthMm) ? tappedPoint : null,
          );
        }),
    [layout],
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
