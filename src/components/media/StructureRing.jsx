import { Circle, G } from 'react-native-svg';
import { ANNOTATION_COLOR } from './ImageLabel';

export const RING_RADIUS = 10;

/** An SVG ring around `x`, `y` points, outlined so that it shows on black and on white. */
export function StructureRing({ x, y }) {
  const circleProps = { cx: x, cy: y, r: RING_RADIUS, fill: 'none' };
  return (
    <G>
      <Circle {...circleProps} stroke="black" strokeWidth={5} opacity={0.6} />
      <Circle {...circleProps} stroke={ANNOTATION_COLOR} strokeWidth={2.5} />
    </G>
  );
}
