import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector, useStore } from 'react-redux';
import tw from 'twrnc';
import {
  FontScaleLimitContext,
  MAX_FONT_SCALE,
} from '../../context/FontScaleLimitContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useWindowSize } from '../../hooks/useWindowSize';
import { selectPreferences } from '../../redux/features/preferencesSlice';
import { THEMES } from '../../theme/themes';
import { LabCanvas } from './canvas/LabCanvas';
import { LabFailure } from './LabFailure';
import { LabWorkspace } from './LabWorkspace';
import { selectHasGuidance } from './session/labSelectors';
import {
  LabSessionContext,
  useLabSelector,
  useLabSession,
} from './session/LabSessionContext';
import { useHintUpdates } from './session/useHintUpdates';
import { useMatchAnnouncements } from './session/useMatchAnnouncements';
import { useViewports } from './session/useViewports';
import { shareMeasurements } from './tools/measure/results/shareMeasurements';

/** On a phone, larger controls would leave the image no space. The lab's sheets still scale fully. */
const PHONE_FONT_SCALE_LIMIT = 1.3;

function FocusedLab(slots) {
  const session = useLabSession();
  const store = useStore();
  const viewports = useViewports(session);
  const hasFailed = useLabSelector(state => state.status === 'error');
  const hasGuidance = useLabSelector(selectHasGuidance);
  const { areHintsEnabled } = useSelector(selectPreferences);
  const isReducedMotion = useReducedMotion();
  const [canvasKey, setCanvasKey] = useState(0);

  useHintUpdates(session, hasGuidance && areHintsEnabled);
  useMatchAnnouncements(session, hasGuidance);
  useEffect(() => shareMeasurements(session, store), [session, store]);
  useEffect(
    () => session.setState({ isReducedMotion }),
    [session, isReducedMotion],
  );

  function restartCanvas() {
    session.setState({ status: 'loading' });
    setCanvasKey(canvasKey + 1);
  }

  return (
    <View {...viewports.root} style={tw`flex-1`}>
      <StatusBar barStyle="light-content" />
      <LabCanvas key={canvasKey} session={session} />
      {hasFailed ? (
        <>
          {slots.header}
          <LabFailure onRetry={restartCanvas} />
        </>
      ) : (
        <LabWorkspace viewports={viewports} {...slots} />
      )}
    </View>
  );
}

/**
 * The always-dark lab, shared by the Probe Lab tab and lesson tasks. It renders nothing while its screen is
 * unfocused; `session` keeps its state. `header` is the top row, `meter` replaces the match meter, and `panel`
 * replaces all the probe controls; `readout` replaces the calliper's readout. `instructions` is a task's
 * `{ title, content }`. `hasTabBar` says that a tab bar already clears the bottom inset.
 */
export function Lab({ session, hasTabBar = false, ...slots }) {
  const isFocused = useIsFocused();
  const { isTablet } = useWindowSize();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <ThemeProvider colorScheme="dark">
      <LabSessionContext value={session}>
        <View style={[THEMES.dark.styles.screen, safeAreaStyle]}>
          <FontScaleLimitContext
            value={isTablet ? MAX_FONT_SCALE : PHONE_FONT_SCALE_LIMIT}
          >
            {isFocused && <FocusedLab {...slots} />}
          </FontScaleLimitContext>
        </View>
      </LabSessionContext>
    </ThemeProvider>
  );
}
