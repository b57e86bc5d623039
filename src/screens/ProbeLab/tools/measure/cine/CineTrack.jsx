import { memo } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { getCaseCycle } from '../../../../../content/cases';
import { useTheme } from '../../../../../context/ThemeContext';
import { CINE_DURATION_SECONDS } from '../../../../../simulator/measurement/cine';
import {
  getInspiration,
  getSniff,
} from '../../../../../simulator/physiology/breathing';
import { getEcgValue } from '../../../../../simulator/physiology/cardiacCycle';

export const TRACK_HEIGHT = 44;
const BASELINE_Y = 31;
const ECG_AMPLITUDE = 20;
const BREATH_AMPLITUDE = 11;
const SAMPLES_PER_BEAT = 96;

/** Samples fall on the same phases in every beat, so that every R wave has the same height. */
function listSampleTimes(periodSeconds, endTimeSeconds) {
  const stepSeconds = periodSeconds / SAMPLES_PER_BEAT;
  const lastIndex = Math.floor(endTimeSeconds / stepSeconds);
  return Array.from(
    { length: Math.floor(CINE_DURATION_SECONDS / stepSeconds) },
    (_, offset) => (lastIndex - offset) * stepSeconds,
  );
}

/** The loop's ECG, in front of a faint line that rises with each breath and sniff. */
export const CineTrack = memo(function CineTrackContent({
  width,
  caseId,
  cineEndTimeSeconds,
  sniffTimeSeconds,
}) {
  const { colors } = useTheme();
  const cycle = getCaseCycle(caseId);
  const times = listSampleTimes(cycle.periodSeconds, cineEndTimeSeconds);
  const plotCurve = getHeight =>
    times
      .map(time => {
        const x =
          width * (1 - (cineEndTimeSeconds - time) / CINE_DURATION_SECONDS);
        return `${x.toFixed(1)},${(BASELINE_Y - getHeight(time)).toFixed(1)}`;
      })
      .join(' ');
  return (
    <Svg width={width} height={TRACK_HEIGHT}>
      <Polyline
        points={plotCurve(
          time =>
            BREATH_AMPLITUDE *
            (getInspiration(time) + getSniff(time, sniffTimeSeconds)),
        )}
        fill="none"
        stroke={colors.borderStrong}
      />
      <Polyline
        points={plotCurve(
          time =>
            ECG_AMPLITUDE * getEcgValue(cycle, time / cycle.periodSeconds),
        )}
        fill="none"
        stroke={colors.success}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
