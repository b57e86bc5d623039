import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import tw from 'twrnc';
import { ANNOTATION_COLOR } from '../../../components/media/ImageLabel';
import { getCallipers } from '../../../content/lessons/callipers';
import { getClipOverlay } from '../../../content/views/overlays';

// Drawing units, about one point each on a phone.
const HEIGHT = 260;
const CROSS = 'm-4 0 h8 m-4 -4 v8';
const DASH_PATTERN = [3, 3];

/** The ground-truth callipers of `picture`, as a layer that is letterboxed like its still. */
export function TrueCallipers({ picture }) {
  const { aspectRatio } = getClipOverlay(picture.mediaId);
  const width = HEIGHT * aspectRatio;
  return (
    <View
      testID="lesson-callipers"
      style={tw.style('absolute inset-0', { pointerEvents: 'none' })}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        {getCallipers(picture).map(({ lengthId, endPoints }) => {
          const [start, end] = endPoints.map(
            ({ x, y }) => `${x * width} ${y * HEIGHT}`,
          );
          const crosses = `M${start} ${CROSS} M${end} ${CROSS}`;
          return (
            <G key={lengthId} stroke={ANNOTATION_COLOR}>
              <Path d={`M${start} L${end}`} strokeDasharray={DASH_PATTERN} />
              <Path d={crosses} stroke="black" strokeWidth={4} opacity={0.6} />
              <Path d={crosses} strokeWidth={1.75} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
