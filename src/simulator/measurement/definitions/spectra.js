import { getDopplerGroundTruth } from '../../../content/cases/caseFlow';
import { getCursorSite } from '../../../content/cases/cursorPlacement';
import {
  getAccelerationPoints,
  getDurationPoints,
  getEnvelopePoints,
  getEPrimePoints,
  getMitralSlopePoints,
  getPeakPoints,
} from './spectralPoints';

function defineSpectrum({ locatePoints, ...definition }) {
  const { mode, viewIds } = getCursorSite(definition.siteId);
  return {
    modes: [mode],
    viewIds,
    getTrueValue: caseId => getDopplerGroundTruth(caseId)[definition.id],
    getPoints: ({ caseId }) => locatePoints(definition, caseId),
    ...definition,
  };
}

const PEAK = {
  toolIds: ['velocity'],
  quantityId: 'velocity',
  unit: 'm/s',
  decimals: 2,
  relativeTolerance: 0.1,
  locatePoints: getPeakPoints,
  placement: 'Mark the tip of the systolic envelope, below the baseline.',
};
const VTI = {
  toolIds: ['envelope'],
  quantityId: 'vti',
  unit: 'cm',
  quantity: 'velocityTimeIntegral',
  decimals: 1,
  relativeTolerance: 0.15,
  locatePoints: getEnvelopePoints,
  placement:
    'Trace the outer edge of one systolic envelope, from baseline to baseline.',
};
const DURATION = {
  toolIds: ['time'],
  quantityId: 'time',
  unit: 'ms',
  decimals: 0,
  relativeTolerance: 0.15,
};

const EJECTION = ['outflowOpening', 'outflowClosure'];
const E_WAVE = ['inflowOpening', 'atrialOnset'];
const LVOT = { siteId: 'lvot', events: EJECTION };
const AORTIC_VALVE = { siteId: 'aortic-valve', events: EJECTION };
const RVOT = { siteId: 'rvot', events: EJECTION };
const SYSTOLIC_REGURGITATION = {
  ...PEAK,
  events: ['cycleStart', 'inflowOpening'],
};
const INFLOW_PEAK = {
  ...PEAK,
  siteId: 'mitral-inflow',
  unit: 'cm/s',
  decimals: 0,
  relativeTolerance: 0.12,
};
const INFLOW_SLOPE = {
  ...DURATION,
  toolIds: ['slope'],
  events: E_WAVE,
  relativeTolerance: 0.2,
  locatePoints: getMitralSlopePoints,
  placement:
    'Start at the peak of the E wave and lay the line along its falling edge.',
};
const E_PRIME = {
  ...PEAK,
  unit: 'cm/s',
  decimals: 1,
  relativeTolerance: 0.18,
  events: ['outflowClosure', 'atrialOnset'],
  locatePoints: getEPrimePoints,
  placement: 'Mark the first wave below the baseline after the T wave.',
};

export const SPECTRAL_DEFINITIONS = [
  {
    ...PEAK,
    ...LVOT,
    id: 'lvotVelocity',
    name: 'LVOT peak',
    referenceId: 'lvot-peak-velocity',
  },
  {
    ...VTI,
    ...LVOT,
    id: 'lvotVti',
    name: 'LVOT VTI',
    referenceId: 'lvot-velocity-time-integral',
    extraOutputs: { lvotVelocity: 'velocity' },
  },
  {
    ...DURATION,
    ...LVOT,
    id: 'lvEjectionTime',
    name: 'Ejection time',
    locatePoints: getDurationPoints,
    placement: 'Go from the start of the systolic envelope to its end.',
  },
  {
    ...PEAK,
    ...AORTIC_VALVE,
    id: 'avVelocity',
    name: 'Aortic peak',
    referenceId: 'aortic-peak-velocity',
    extraOutputs: { velocity: 'velocity' },
  },
  {
    ...VTI,
    ...AORTIC_VALVE,
    id: 'avVti',
    name: 'Aortic VTI',
    extraOutputs: { avVelocity: 'velocity', meanGradient: 'meanGradient' },
  },
  {
    ...INFLOW_PEAK,
    id: 'eVelocity',
    name: 'Mitral E',
    events: E_WAVE,
    referenceId: 'mitral-e-velocity',
    placement:
      'Mark the peak of the first wave after the T wave, above the baseline.',
  },
  {
    ...INFLOW_PEAK,
    id: 'aVelocity',
    name: 'Mitral A',
    events: ['atrialOnset', 'cycleEnd'],
    referenceId: 'mitral-a-velocity',
    placement:
      'Mark the peak of the wave just before the QRS, above the baseline.',
  },
  {
    ...INFLOW_SLOPE,
    id: 'decelerationTime',
    name: 'Deceleration time',
    siteId: 'mitral-inflow',
    quantityId: 'decelerationTime',
    referenceId: 'mitral-deceleration-time',
    extraOutputs: { eVelocity: 'velocity' },
  },
  {
    ...INFLOW_SLOPE,
    id: 'pressureHalfTime',
    name: 'Mitral PHT',
    siteId: 'mitral-valve',
    modes: ['cw', 'pw'],
    quantityId: 'halfTime',
  },
  {
    ...VTI,
    id: 'mitralVti',
    name: 'Mitral VTI',
    siteId: 'mitral-valve',
    events: ['inflowOpening', 'cycleEnd'],
    extraOutputs: { mitralPeakVelocity: 'velocity' },
    placement: 'Trace the outer edge of the E and A waves together.',
  },
  {
    ...E_PRIME,
    id: 'septalEPrime',
    name: 'Septal e′',
    siteId: 'septal-annulus',
    referenceId: 'septal-e-prime',
  },
  {
    ...E_PRIME,
    id: 'lateralEPrime',
    name: 'Lateral e′',
    siteId: 'lateral-annulus',
    referenceId: 'lateral-e-prime',
  },
  {
    ...SYSTOLIC_REGURGITATION,
    id: 'mrVelocity',
    name: 'MR peak',
    siteId: 'mitral-regurgitation',
  },
  {
    ...SYSTOLIC_REGURGITATION,
    id: 'trVelocity',
    name: 'TR peak',
    siteId: 'tricuspid-regurgitation',
    referenceId: 'tr-peak-velocity',
    extraOutputs: { velocity: 'velocity' },
  },
  {
    ...VTI,
    ...RVOT,
    id: 'rvotVti',
    name: 'RVOT VTI',
    referenceId: 'rvot-velocity-time-integral',
  },
  {
    ...DURATION,
    ...RVOT,
    id: 'rvotAccelerationTime',
    name: 'RVOT acceleration time',
    referenceId: 'rvot-acceleration-time',
    locatePoints: getAccelerationPoints,
    placement: 'Go from the start of the systolic envelope to its peak.',
  },
].map(defineSpectrum);
