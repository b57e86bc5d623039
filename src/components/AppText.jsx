import { Text } from 'react-native';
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
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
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
