const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** View props for a value that a screen reader changes by swiping up or down. `onStep` receives 1 or -1. */
export function getAdjustableProps({ label, valueText, onStep }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUSTABLE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
