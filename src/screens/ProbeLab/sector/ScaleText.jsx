import { Text } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../theme/typography';

const FONT_SIZE = 12;
const BASELINE_OFFSET = 4;

/** A scale's number or unit, centred vertically on `y`. */
export function ScaleText({ y, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      y={y + BASELINE_OFFSET}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={FONT_SIZE}
      fill={colors.textMuted}
      {...textProps}
    />
  );
}
