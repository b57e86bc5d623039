import Move from 'lucide-react-native/icons/move';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { updatePreferences } from '../../../redux/features/preferencesSlice';
import { selectIsMatched } from '../session/labSelectors';
import { useLabSession } from '../session/LabSessionContext';

const GESTURES = [
  { Icon: Move, text: 'Drag: slide' },
  { Icon: RotateCw, text: 'Twist: rotate' },
  { Icon: MoveVertical, text: 'Two fingers: tilt' },
];
const MAX_FONT_SCALE = 1.3;
/** The tip stays until the first match, or until the probe has moved this far, towards the windows that it covers. */
const DISMISS_DISTANCE_MM = 50;

/** Explains the gestures on first use. Touches pass through it to the mannequin. */
export function GestureTip() {
  const { colors } = useTheme();
  const session = useLabSession();
  const dispatch = useDispatch();
  const dismissTip = useCallback(
    () => dispatch(updatePreferences({ hasSeenGestureTip: true })),
    [dispatch],
  );

  useEffect(() => {
    const start = session.getState().pose.position;
    return session.subscribe(() => {
      const state = session.getState();
      const { x, y } = state.pose.position;
      const distanceMm = Math.hypot(x - start.x, y - start.y);
      if (distanceMm > DISMISS_DISTANCE_MM || selectIsMatched(state)) {
        dismissTip();
      }
    });
  }, [session, dismissTip]);

  return (
    <View
      testID="gesture-tip"
      pointerEvents="box-none"
      style={tw.style(
        'my-1 max-w-full flex-row items-center self-center rounded-2xl pl-2.5',
        { backgroundColor: colors.accentFill },
      )}
    >
      <View
        accessible
        pointerEvents="none"
        style={tw`shrink flex-row flex-wrap gap-x-2 py-1.5`}
      >
        {GESTURES.map(({ Icon, text }) => (
          <View key={text} style={tw`flex-row items-center gap-1`}>
            <Icon size={13} color={colors.textOnAccent} />
            <AppText
              variant="label"
              tone="onAccent"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={tw`text-xs`}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <IconButton
        testID="gesture-tip-close"
        icon={X}
        accessibilityLabel="Dismiss tip"
        onPress={dismissTip}
        style={tw`-my-2 -ml-1.5 -mr-1`}
      />
    </View>
  );
}
