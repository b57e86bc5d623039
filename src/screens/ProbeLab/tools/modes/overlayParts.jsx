import { Path, Text } from 'react-native-svg';
import { useTheme } from '../../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../../theme/typography';

export const CURSOR_COLOR = '#a5f3fc';
const HALO_COLOR = 'rgba(0, 0, 0, 0.55)';
const HALO_WIDTH = 2;
const NUMBER_FONT_SIZE = 12;
const NUMBER_BASELINE_OFFSET = 4;

export const formatPoint = ({ x, y }) => `${x} ${y}`;

/** A line with a dark halo, so that it shows over the brightest echo. */
export function CursorPath({ strokeWidth, testID, ...pathProps }) {
  const sharedProps = { fill: 'none', strokeLinecap: 'round', ...pathProps };
  return (
    <>
      <Path
        {...sharedProps}
        stroke={HALO_COLOR}
        strokeWidth={strokeWidth + HALO_WIDTH}
      />
      <Path
        {...sharedProps}
        testID={testID}
        stroke={CURSOR_COLOR}
        strokeWidth={strokeWidth}
      />
    </>
  );
}

/** A scale's number or unit, centred vertically on `y`. */
export function ScaleText({ y, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      y={y + NUMBER_BASELINE_OFFSET}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={NUMBER_FONT_SIZE}
      fill={colors.textMuted}
      {...textProps}
    />
  );
}
