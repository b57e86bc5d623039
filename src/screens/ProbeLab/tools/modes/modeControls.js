import {
  BASELINE_SHIFT_STEP,
  isStripMode,
  MAX_BASELINE_SHIFT,
  SCALE_OPTIONS_MPS,
  SWEEP_OPTIONS_MM_PER_SECOND,
} from '../../../../simulator/imaging/modes/modeSettings';
import { formatVelocity, getVelocityUnit } from './velocityUnits';

const BASELINE_STEP_COUNT = Math.round(
  MAX_BASELINE_SHIFT / BASELINE_SHIFT_STEP,
);

/** A StepSlider control whose value is an index into `options`. */
function createOptionControl({
  options,
  selectOption,
  getChanges,
  formatOption,
  ...identity
}) {
  return {
    ...identity,
    minimum: 0,
    maximum: options.length - 1,
    step: 1,
    selectValue: state => options.indexOf(selectOption(state)),
    applyValue: (session, optionIndex) =>
      session.setState(getChanges(session.getState(), options[optionIndex])),
    formatValue: optionIndex => formatOption(options[optionIndex]),
  };
}

/** With a shifted baseline, the scale is named by the fastest velocity that it shows. */
function formatScale(mode, scaleMps, baselineShift) {
  const limitText = formatVelocity(
    mode,
    scaleMps * (1 + Math.abs(baselineShift)),
  );
  return `${baselineShift === 0 ? '±' : ''}${limitText} ${
    getVelocityUnit(mode).name
  }`;
}

const createScaleControl = (mode, baselineShift) =>
  createOptionControl({
    id: 'scale',
    label: 'Scale',
    options: SCALE_OPTIONS_MPS[mode],
    selectOption: ({ scalesMps }) => scalesMps[mode],
    getChanges: ({ scalesMps }, scaleMps) => ({
      scalesMps: { ...scalesMps, [mode]: scaleMps },
    }),
    formatOption: scaleMps => formatScale(mode, scaleMps, baselineShift),
  });

function formatBaseline(stepCount) {
  if (stepCount === 0) {
    return 'Centre';
  }
  return `${stepCount > 0 ? 'Up' : 'Down'} ${Math.abs(stepCount)}`;
}

const createBaselineControl = mode => ({
  id: 'baseline',
  label: 'Baseline',
  minimum: -BASELINE_STEP_COUNT,
  maximum: BASELINE_STEP_COUNT,
  step: 1,
  selectValue: ({ baselineShifts }) =>
    Math.round(baselineShifts[mode] / BASELINE_SHIFT_STEP),
  applyValue: (session, stepCount) =>
    session.setState({
      baselineShifts: {
        ...session.getState().baselineShifts,
        [mode]: stepCount * BASELINE_SHIFT_STEP,
      },
    }),
  formatValue: formatBaseline,
});

const SWEEP_CONTROL = createOptionControl({
  id: 'sweep',
  label: 'Sweep',
  options: SWEEP_OPTIONS_MM_PER_SECOND,
  selectOption: state => state.sweepMmPerSecond,
  getChanges: (state, sweepMmPerSecond) => ({ sweepMmPerSecond }),
  formatOption: sweepMmPerSecond => `${sweepMmPerSecond} mm/s`,
});

/** The StepSlider controls that `mode` has. */
export const listModeControls = (mode, baselineShift) => [
  ...(mode in SCALE_OPTIONS_MPS
    ? [createScaleControl(mode, baselineShift), createBaselineControl(mode)]
    : []),
  ...(isStripMode(mode) ? [SWEEP_CONTROL] : []),
];
