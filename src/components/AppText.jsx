import { useContext } from 'react';
import { Text } from 'react-native';
import { FontScaleLimitContext } from '../context/FontScaleLimitContext';
import { useTheme } from '../context/ThemeContext';
import { TEXT_VARIANTS } from '../theme/typography';

const COLOR_NAMES = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accent',
  success: 'success',
  caution: 'caution',
  error: 'error',
  onAccent: 'textOnAccent',
};
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

export function AppText({
  variant = 'body',
  tone = 'default',
  isTabular = false,
  maxFontSizeMultiplier = Infinity,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, fontScaleLimit)}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[COLOR_NAMES[tone]] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
