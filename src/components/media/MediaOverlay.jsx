import { View } from 'react-native';
import Svg from 'react-native-svg';
import tw from 'twrnc';
import { ImageLabel } from './ImageLabel';
import { removeOverlappingLabels } from './labelBounds';
import { getLetterboxedFrame, positionLabelInFrame } from './letterbox';
import { StructureRing } from './StructureRing';

/**
 * The teaching layer above a clip or still that is letterboxed in `size`. With `isUnnamed`, each label is
 * drawn as a ring, for a quiz.
 */
export function MediaOverlay({ labels, size, aspectRatio, isUnnamed }) {
  const frame = size && getLetterboxedFrame(size, aspectRatio);
  const positionedLabels = frame
    ? labels.map(label => positionLabelInFrame(label, frame))
    : [];
  const Annotation = isUnnamed ? StructureRing : ImageLabel;
  const names = labels.map(({ name, text }) => name ?? text).join(', ');
  return (
    <View
      testID="clip-label-overlay"
      accessible
      accessibilityLabel={
        isUnnamed ? 'One structure is ringed' : `Labelled: ${names}`
      }
      style={tw.style('absolute inset-0', { pointerEvents: 'none' })}
    >
      <Svg width="100%" height="100%">
        {removeOverlappingLabels(positionedLabels).map(({ text, x, y }) => (
          <Annotation key={`${x},${y}`} text={text} x={x} y={y} />
        ))}
      </Svg>
    </View>
  );
}
