import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Svg from 'react-native-svg';
import { MathUtils } from 'three';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ANNOTATION_COLOR } from '../../../components/media/ImageLabel';
import {
  RING_RADIUS,
  StructureRing,
} from '../../../components/media/StructureRing';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { convertImageToViewport } from '../../../simulator/imaging/sectorGeometry';
import { useLabSession } from '../session/LabSessionContext';
import { useLabelMap } from '../session/useLabelMap';
import { identifyStructure } from './identifyStructure';

const VISIBLE_DURATION_MS = 4000;
const RING_GAP = RING_RADIUS + 6;

/** Above the ring where there is space, and never beyond the viewport's sides. */
function getCalloutPosition({ x, y }, size, layout) {
  const topAbove = y - RING_GAP - size.height;
  return {
    left: MathUtils.clamp(x - size.width / 2, 0, layout.width - size.width),
    top: topAbove >= 0 ? topAbove : y + RING_GAP,
  };
}

/** Names the structure at `imagePoint`, until the probe moves or a few seconds pass. */
export function StructureCallout({ imagePoint, layout, onExpire }) {
  const session = useLabSession();
  const [size, handleLayout] = useMeasuredSize();
  const name = useLabelMap(
    useCallback(
      (previousName, labelMap) =>
        previousName ?? identifyStructure(labelMap, imagePoint),
      [imagePoint],
    ),
  );

  useEffect(() => {
    const { pose } = session.getState();
    return session.subscribe(() => {
      const state = session.getState();
      if (state.namedPoint && state.pose !== pose) {
        onExpire();
      }
    });
  }, [session, onExpire]);

  useEffect(() => {
    if (!name) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(name);
    const timeoutId = setTimeout(onExpire, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [name, onExpire]);

  const point = convertImageToViewport(layout, imagePoint);
  return (
    <>
      <Svg width="100%" height="100%" style={tw`absolute`}>
        <StructureRing {...point} />
      </Svg>
      {name && (
        <View
          onLayout={handleLayout}
          style={[
            tw`absolute rounded-lg px-2.5 py-1`,
            { backgroundColor: ANNOTATION_COLOR },
            size ? getCalloutPosition(point, size, layout) : tw`opacity-0`,
          ]}
        >
          <AppText
            testID="structure-name"
            variant="label"
            style={tw`text-gray-950`}
          >
            {name}
          </AppText>
        </View>
      )}
    </>
  );
}
