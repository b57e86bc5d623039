import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import tw from 'twrnc';
import { MS_PER_S } from '../../../calculation/units';
import { getCaseCycle } from '../../../content/cases';
import { useTheme } from '../../../context/ThemeContext';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import {
  getCardiacPhase,
  getEcgValue,
} from '../../../simulator/physiology/cardiacCycle';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';

const VISIBLE_BEAT_COUNT = 2;
const SAMPLES_PER_BEAT = 120;
const HEIGHT = 26;
const BASELINE_Y = 20;
const AMPLITUDE = 18;

/** One more beat than is visible, so that the trace can scroll by a beat and then restart unnoticed. */
function getTracePoints(cycle, beatWidth) {
  const sampleCount = (VISIBLE_BEAT_COUNT + 1) * SAMPLES_PER_BEAT + 1;
  return Array.from({ length: sampleCount }, (_, index) => {
    const beats = index / SAMPLES_PER_BEAT;
    const y = BASELINE_Y - AMPLITUDE * getEcgValue(cycle, beats % 1);
    return `${(beats * beatWidth).toFixed(1)},${y.toFixed(1)}`;
  }).join(' ');
}

/** The cardiac phase as a natively driven value, set from the lab's clock once a beat so that it cannot drift. */
function useAnimatedPhase(cycle) {
  const session = useLabSession();
  const frozenTimeSeconds = useLabSelector(state => state.frozenTimeSeconds);
  const isAppActive = useIsAppActive();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    function animateBeat() {
      const timeSeconds = frozenTimeSeconds ?? session.getTimeSeconds();
      const startPhase = getCardiacPhase(cycle, timeSeconds);
      phase.setValue(startPhase);
      if (frozenTimeSeconds === null && isAppActive) {
        Animated.timing(phase, {
          toValue: 1,
          duration: (1 - startPhase) * cycle.periodSeconds * MS_PER_S,
          easing: Easing.linear,
          isInteraction: false,
          useNativeDriver: true,
        }).start(({ finished }) => finished && animateBeat());
      }
    }
    animateBeat();
    return () => phase.stopAnimation();
  }, [session, cycle, phase, frozenTimeSeconds, isAppActive]);

  return phase;
}

/** A scrolling ECG whose right edge is the instant that the image shows. */
export function EcgTrace({ width }) {
  const { colors } = useTheme();
  const cycle = useLabSelector(state => getCaseCycle(state.caseId));
  const phase = useAnimatedPhase(cycle);
  const beatWidth = width / VISIBLE_BEAT_COUNT;
  const points = useMemo(
    () => getTracePoints(cycle, beatWidth),
    [cycle, beatWidth],
  );
  const scrollStyle = useMemo(
    () => ({
      width: width + beatWidth,
      transform: [{ translateX: Animated.multiply(phase, -beatWidth) }],
    }),
    [phase, width, beatWidth],
  );

  return (
    <View
      testID="ecg-trace"
      style={tw.style('absolute bottom-1 left-3 overflow-hidden', { width })}
    >
      <Animated.View style={scrollStyle}>
        <Svg width={width + beatWidth} height={HEIGHT}>
          <Polyline
            points={points}
            fill="none"
            stroke={colors.success}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
