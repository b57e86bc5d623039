import { G, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../theme/typography';
import { getLabelBounds, LABEL_FONT_SIZE } from './labelBounds';

/** Annotations are yellow, as on a scanner: no echo and no Doppler mode draws text in it. */
export const ANNOTATION_COLOR = '#fde68a';
const BACKING_COLOR = 'rgba(0, 0, 0, 0.66)';
const CORNER_RADIUS = 5;
const BASELINE_OFFSET = 0.36 * LABEL_FONT_SIZE;

/** An SVG label centred on `x`, `y` points, legible over the brightest echo. */
export function ImageLabel({ text, x, y, testID }) {
  return (
    <G testID={testID}>
      <Rect
        {...getLabelBounds({ text, x, y })}
        rx={CORNER_RADIUS}
        fill={BACKING_COLOR}
      />
      <Text
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={LABEL_FONT_SIZE}
        fill={ANNOTATION_COLOR}
      >
        {text}
      </Text>
    </G>
  );
}
