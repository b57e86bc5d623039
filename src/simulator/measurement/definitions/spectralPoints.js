// Where callipers belong on a perfectly aligned spectrum: { x: seconds after the QRS onset, y: m/s }.
// A wave is { siteId, events }, where `events` names the two cycle events between which it lies.
import { MS_PER_S, convertUnit } from '../../../calculation/units';
import {
  getCaseFlow,
  getDopplerGroundTruth,
} from '../../../content/cases/caseFlow';
import { getCursorSite } from '../../../content/cases/cursorPlacement';
import { findMinimum } from '../../../utils/arrays';
import { sampleCurve } from '../../physiology/periodicCurve';
import { getEndPoints, simplifyPolyline } from '../polyline';
import { TRACE_POINT_COUNT } from '../tools';

const WAVE_SAMPLE_COUNT = 60;
/** A slope's second point lies this far from the peak towards the baseline, unless the wave ends sooner. */
const MAX_SLOPE_FRACTION = 0.7;

function sampleBetweenEvents(cycle, events, getValue) {
  const [startMs, endMs] = events.map(
    name => ({ cycleStart: 0, ...cycle.eventTimesMs }[name]),
  );
  return Array.from({ length: WAVE_SAMPLE_COUNT + 1 }, (_, index) => {
    const timeMs = startMs + ((endMs - startMs) * index) / WAVE_SAMPLE_COUNT;
    return {
      x: timeMs / MS_PER_S,
      y: getValue(timeMs / cycle.eventTimesMs.cycleEnd),
    };
  });
}

function sampleWave({ siteId, events }, caseId) {
  const { cycle, flows } = getCaseFlow(caseId);
  const { flowId, direction } = getCursorSite(siteId);
  // A cursor through the aortic valve also crosses any obstruction below it.
  const crossedFlows = [
    flows[flowId],
    flowId === 'aorticValve' && flows.lvotObstruction,
  ].filter(Boolean);
  return sampleBetweenEvents(
    cycle,
    events,
    phase =>
      direction *
      Math.max(
        ...crossedFlows.map(flow => sampleCurve(flow.velocityCurve, phase)),
      ),
  );
}

const findPeak = points => findMinimum(points, ({ y }) => -Math.abs(y));

export const getPeakPoints = (wave, caseId) => [
  findPeak(sampleWave(wave, caseId)),
];

export const getEnvelopePoints = (wave, caseId) =>
  simplifyPolyline(sampleWave(wave, caseId), TRACE_POINT_COUNT);

export function getDurationPoints(wave, caseId) {
  const points = sampleWave(wave, caseId);
  return getEndPoints(points);
}

export function getAccelerationPoints(wave, caseId) {
  const points = sampleWave(wave, caseId);
  return [points[0], findPeak(points)];
}

export function getMitralSlopePoints(wave, caseId) {
  const points = sampleWave(wave, caseId);
  const peak = findPeak(points);
  const decelerationSeconds =
    getDopplerGroundTruth(caseId).decelerationTime / MS_PER_S;
  const fraction = Math.min(
    (points[points.length - 1].x - peak.x) / decelerationSeconds,
    MAX_SLOPE_FRACTION,
  );
  return [
    peak,
    { x: peak.x + fraction * decelerationSeconds, y: (1 - fraction) * peak.y },
  ];
}

/** The annulus moves away from an apical probe, fastest when contraction falls fastest. */
export function getEPrimePoints({ id, events }, caseId) {
  const { cycle, contractionRates, groundTruth } = getCaseFlow(caseId);
  const { x } = findMinimum(
    sampleBetweenEvents(cycle, events, phase =>
      sampleCurve(contractionRates, phase),
    ),
    ({ y }) => y,
  );
  return [{ x, y: -convertUnit(groundTruth[id], 'cm/s', 'm/s') }];
}
