import tw from 'twrnc';
import { PALETTES } from './palette';
import { FONT_FAMILIES } from './typography';

function createTheme(colorScheme) {
  const colors = PALETTES[colorScheme];
  const styles = {
    screen: tw.style('flex-1', { backgroundColor: colors.background }),
    card: tw.style('rounded-2xl border', {
      backgroundColor: colors.surface,
      borderColor: colors.border,
    }),
    well: tw.style('rounded-xl', { backgroundColor: colors.surfaceRaised }),
    divider: tw.style('h-px', { backgroundColor: colors.border }),
    input: tw.style('min-h-11 rounded-xl border px-3', {
      backgroundColor: colors.surface,
      borderColor: colors.borderStrong,
      color: colors.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
    }),
    pressed: tw`opacity-60`,
  };
  return { colorScheme, colors, styles };
}

export const THEMES = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
