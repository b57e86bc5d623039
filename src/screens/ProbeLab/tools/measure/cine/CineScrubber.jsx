import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';
import { useTheme } from '../../../../../context/ThemeContext';
import { useMeasuredSize } from '../../../../../hooks/useMeasuredSize';
import {
  CINE_DURATION_SECONDS,
  CINE_FRAME_SECONDS,
  isAtMoment,
  MOMENT_NAMES,
  PHASE_MOMENTS,
} from '../../../../../simulator/measurement/cine';
import { getAdjustableProps } from '../../../parts/adjustableProps';
import { StepButton } from '../../../parts/StepButton';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { seekCine } from './cineActions';
import { CineTrack, TRACK_HEIGHT } from './CineTrack';

const PLAYHEAD_WIDTH = 3;

const selectAgeSeconds = state =>
  state.cineEndTimeSeconds - state.frozenTimeSeconds;

function selectValueText(state) {
  const moment = PHASE_MOMENTS.find(candidate =>
    isAtMoment(candidate, state, state.frozenTimeSeconds),
  );
  return [
    `${selectAgeSeconds(state).toFixed(2)} seconds before the freeze`,
    MOMENT_NAMES[moment],
  ]
    .filter(Boolean)
    .join(', ');
}

function createScrubGesture(session, width) {
  const seekToTouch = ({ x }) =>
    seekCine(
      session,
      session.getState().cineEndTimeSeconds -
        CINE_DURATION_SECONDS * (1 - x / width),
    );
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
}

/** The cine loop on its ECG: drag the playhead, or step a frame at a time. */
export function CineScrubber() {
  const session = useLabSession();
  const { colors, styles } = useTheme();
  const [size, handleLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const caseId = useLabSelector(state => state.caseId);
  const cineEndTimeSeconds = useLabSelector(state => state.cineEndTimeSeconds);
  const sniffTimeSeconds = useLabSelector(state => state.sniffTimeSeconds);
  const ageSeconds = useLabSelector(selectAgeSeconds);
  const valueText = useLabSelector(selectValueText);
  const gesture = useMemo(
    () => createScrubGesture(session, width),
    [session, width],
  );
  const stepFrame = useCallback(
    sign =>
      seekCine(
        session,
        session.getState().frozenTimeSeconds + sign * CINE_FRAME_SECONDS,
      ),
    [session],
  );

  return (
    <View style={tw`flex-row items-center pt-1`}>
      <StepButton
        testID="cine-previous"
        accessibilityLabel="Previous frame"
        sign={-1}
        onStep={stepFrame}
      />
      <GestureDetector gesture={gesture}>
        <View
          testID="cine-scrubber"
          collapsable={false}
          onLayout={handleLayout}
          style={[
            styles.well,
            tw.style('flex-1 rounded-md', { height: TRACK_HEIGHT }),
          ]}
          {...getAdjustableProps({
            label: 'Cine loop',
            valueText,
            onStep: stepFrame,
          })}
        >
          <View pointerEvents="none" style={tw`absolute inset-0`}>
            <CineTrack
              {...{ width, caseId, cineEndTimeSeconds, sniffTimeSeconds }}
            />
            <View
              style={tw.style('absolute inset-y-0 rounded-full', {
                left:
                  width * (1 - ageSeconds / CINE_DURATION_SECONDS) -
                  PLAYHEAD_WIDTH / 2,
                width: PLAYHEAD_WIDTH,
                backgroundColor: colors.text,
              })}
            />
          </View>
        </View>
      </GestureDetector>
      <StepButton
        testID="cine-next"
        accessibilityLabel="Next frame"
        sign={1}
        onStep={stepFrame}
      />
    </View>
  );
}
