import { useState } from 'react';
import { useTheme } from '../context/ThemeContext';

/** Tracks a TextInput's focus. `getRingStyle(restingColor, focusedColor?)` colours its border, and thickens it while focused. */
export function useFocusRing() {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusCallbacks: {
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    getRingStyle: (restingColor, focusedColor = colors.accent) =>
      isFocused
        ? {
            borderColor: focusedColor,
            outlineColor: focusedColor,
            outlineStyle: 'solid',
            outlineWidth: 1,
          }
        : { borderColor: restingColor },
  };
}
