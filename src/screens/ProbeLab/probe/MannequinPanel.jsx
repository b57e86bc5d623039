import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { selectPreferences } from '../../../redux/features/preferencesSlice';
import { selectIsReady } from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { GestureTip } from './GestureTip';
import { MannequinButtons } from './MannequinButtons';
import { SlideAdjuster } from './SlideAdjuster';
import { useProbeGestures } from './useProbeGestures';

function LoadingPlaceholder() {
  const { colors } = useTheme();
  return (
    <View
      pointerEvents="none"
      style={tw.style('absolute inset-0 items-center justify-center', {
        backgroundColor: colors.background,
      })}
    >
      <AppText variant="caption" tone="muted">
        Preparing the mannequin…
      </AppText>
    </View>
  );
}

/** The transparent touch surface over the 3D mannequin. A compact one has no space for buttons. */
export function MannequinPanel({ viewportProps, isCompact }) {
  const session = useLabSession();
  const gestures = useProbeGestures(session);
  const isReady = useLabSelector(selectIsReady);
  const { hasSeenGestureTip } = useSelector(selectPreferences);
  const compactStyle = useWindowSize().isTablet ? tw`h-48 w-72` : tw`w-28`;

  // Without its button, Orbit could not be switched off.
  useEffect(() => {
    if (isCompact) {
      session.setState({ isOrbiting: false });
    }
  }, [session, isCompact]);

  return (
    <View style={isCompact ? compactStyle : tw`min-h-25 flex-1`}>
      <View {...viewportProps} style={tw`flex-1`}>
        <GestureDetector gesture={gestures}>
          <View
            testID="mannequin"
            collapsable={false}
            style={tw`flex-1 flex-row`}
          >
            <SlideAdjuster axis="x" />
            <SlideAdjuster axis="y" />
          </View>
        </GestureDetector>
      </View>
      {!isReady && !isCompact && <LoadingPlaceholder />}
      {!isCompact && (
        <View pointerEvents="box-none" style={tw`absolute inset-1`}>
          <MannequinButtons />
          {!hasSeenGestureTip && <GestureTip />}
        </View>
      )}
    </View>
  );
}
