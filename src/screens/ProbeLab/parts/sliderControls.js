import { MM_PER_CM } from '../../../calculation/units';
import { formatClockFace } from '../../../simulator/probe/clockFace';
import { MAX_ROCK_DEG, MAX_TILT_DEG } from '../../../simulator/probe/pose';
import { changePose } from '../session/labActions';
import { formatSigned } from './formatSigned';

// Each export is the `control` of one StepSlider.

export const ROTATION_CONTROL = {
  id: 'rotation',
  label: 'Rotation',
  minimum: 0,
  maximum: 359,
  step: 1,
  isCircular: true,
  hintAction: 'rotate',
  selectValue: ({ pose }) => Math.round(pose.rotationDeg) % 360,
  applyValue: (session, rotationDeg) => changePose(session, { rotationDeg }),
  formatValue: rotationDeg => `${rotationDeg}°`,
  formatDetail: formatClockFace,
};

const createSignedAngleControl = ({ id, label, poseKey, limitDeg }) => ({
  id,
  label,
  minimum: -limitDeg,
  maximum: limitDeg,
  step: 1,
  hintAction: id,
  selectValue: ({ pose }) => Math.round(pose[poseKey]),
  applyValue: (session, angleDeg) =>
    changePose(session, { [poseKey]: angleDeg }),
  formatValue: angleDeg => `${formatSigned(angleDeg)}°`,
});

export const TILT_CONTROL = createSignedAngleControl({
  id: 'tilt',
  label: 'Tilt',
  poseKey: 'tiltDeg',
  limitDeg: MAX_TILT_DEG,
});

export const ROCK_CONTROL = createSignedAngleControl({
  id: 'rock',
  label: 'Rock',
  poseKey: 'rockDeg',
  limitDeg: MAX_ROCK_DEG,
});

export const DEPTH_CONTROL = {
  id: 'depth',
  label: 'Depth',
  minimum: 60,
  maximum: 260,
  step: 10,
  selectValue: ({ depthMm }) => depthMm,
  applyValue: (session, depthMm) => session.setState({ depthMm }),
  formatValue: depthMm => `${depthMm / MM_PER_CM} cm`,
};

export const GAIN_CONTROL = {
  id: 'gain',
  label: 'Gain',
  minimum: -20,
  maximum: 20,
  step: 1,
  selectValue: ({ gainDb }) => gainDb,
  applyValue: (session, gainDb) => session.setState({ gainDb }),
  formatValue: gainDb => `${formatSigned(gainDb)} dB`,
};
