// A calliper is { id, toolId, points, scan, measurementId }. On the sector its points are image points in mm;
// on a strip they are { x: seconds, y: mm of depth or m/s }. `scan` records the lab at the time; see scan.js.
import { getBernoulliGradient } from '../../calculation/formulas';
import { convertUnit } from '../../calculation/units';
import { isSpectralMode } from '../imaging/modes/modeSettings';
import { divideIntoDisks, getSinglePlaneVolumeMl } from './disks';
import {
  getDistance,
  getEndPoints,
  getExtent,
  getPolygonArea,
  resampleEvenly,
  sampleSpline,
  simplifyPolyline,
} from './polyline';
import { clipToBaseline, measureEnvelope, measureSlope } from './spectrum';

export const TRACE_POINT_COUNT = 13;

/** A quantity is { label, value, unit, decimals, quantity? }; `value` is null if it cannot be computed. */
const createLength = (label, lengthMm) => ({
  label,
  value: convertUnit(lengthMm, 'mm', 'cm'),
  unit: 'cm',
  decimals: 2,
});

const createDuration = (label, seconds) => ({
  label,
  value: seconds === null ? null : convertUnit(seconds, 's', 'ms'),
  unit: 'ms',
  decimals: 0,
});

const createVelocity = (label, velocityMps) => ({
  label,
  value: Math.abs(velocityMps),
  unit: 'm/s',
  decimals: 2,
});

const createGradient = (label, value) => ({
  label,
  value,
  unit: 'mmHg',
  decimals: 0,
});

const getTimeSpan = points =>
  createDuration('Time', getExtent(points, 'x').size);

function measureBorder(points) {
  const border = sampleSpline(points);
  return {
    area: {
      label: 'Area',
      value: convertUnit(getPolygonArea(border), 'mm²', 'cm²'),
      unit: 'cm²',
      decimals: 1,
    },
    volume: {
      label: 'Volume',
      value: getSinglePlaneVolumeMl(border),
      unit: 'mL',
      decimals: 0,
    },
    length: createLength('Length', divideIntoDisks(border).lengthMm),
  };
}

function measureVelocity([{ y }], mode) {
  const velocity = createVelocity('Velocity', y);
  // Bernoulli's equation describes blood, not tissue.
  return mode === 'tdi'
    ? {
        velocity: {
          ...velocity,
          value: convertUnit(velocity.value, 'm/s', 'cm/s'),
          unit: 'cm/s',
          decimals: 1,
        },
      }
    : {
        velocity,
        gradient: createGradient('Gradient', getBernoulliGradient(y)),
      };
}

function measureTracedEnvelope(points) {
  const { vtiCm, peakMps, meanGradientMmHg } = measureEnvelope(points);
  return {
    vti: {
      label: 'VTI',
      value: vtiCm,
      unit: 'cm',
      decimals: 1,
      quantity: 'velocityTimeIntegral',
    },
    velocity: createVelocity('Peak', peakMps),
    meanGradient: createGradient('Mean', meanGradientMmHg),
  };
}

function measureDeceleration(points) {
  const { peak, decelerationSeconds, halfTimeSeconds } = measureSlope(points);
  return {
    halfTime: createDuration('PHT', halfTimeSeconds),
    decelerationTime: createDuration('DT', decelerationSeconds),
    velocity: createVelocity('Peak', peak.y),
  };
}

/** `reduceStroke` turns the path of a finger into the calliper's points, and `measure` those into quantities. */
const TOOLS = {
  distance: {
    reduceStroke: getEndPoints,
    measure: points => ({
      distance: createLength('Distance', getDistance(...points)),
    }),
  },
  border: {
    reduceStroke: stroke => resampleEvenly(stroke, TRACE_POINT_COUNT),
    measure: measureBorder,
  },
  depth: {
    reduceStroke: getEndPoints,
    measure: points => ({
      distance: createLength('Depth', getExtent(points, 'y').size),
      time: getTimeSpan(points),
    }),
  },
  time: {
    reduceStroke: getEndPoints,
    measure: points => ({ time: getTimeSpan(points) }),
  },
  velocity: {
    reduceStroke: stroke => stroke.slice(-1),
    measure: measureVelocity,
  },
  envelope: {
    reduceStroke: stroke =>
      simplifyPolyline(clipToBaseline(stroke), TRACE_POINT_COUNT),
    measure: measureTracedEnvelope,
  },
  slope: { reduceStroke: getEndPoints, measure: measureDeceleration },
};

/** The tools of an imaging mode; the first is the default. */
export function listToolIds(mode) {
  if (mode === 'm-mode') {
    return ['depth', 'time'];
  }
  if (mode === 'tdi') {
    return ['velocity', 'time'];
  }
  return isSpectralMode(mode)
    ? ['velocity', 'envelope', 'slope', 'time']
    : ['distance', 'border'];
}

export const reduceStroke = (toolId, stroke) =>
  TOOLS[toolId].reduceStroke(stroke);

/** The calliper's quantities by id, the main one first. */
export const measureCalliper = ({ toolId, points, scan }) =>
  TOOLS[toolId].measure(points, scan.mode);
