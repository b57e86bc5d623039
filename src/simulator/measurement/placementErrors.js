// How far a calliper is from a definition. Each error is in units of its tolerance, so 1 or less passes.
import { MathUtils } from 'three';
import { getSiteSettings } from '../../content/cases/cursorPlacement';
import { getViewTarget } from '../../content/views';
import {
  isGatedMode,
  isSpectralMode,
  isStripMode,
} from '../imaging/modes/modeSettings';
import { getMatchScore } from '../probe/matchScore';
import { getReferencePoints } from './catalogue';
import {
  getDistance,
  getDistanceToPolyline,
  getExtent,
  sampleSpline,
} from './polyline';
import { getFlowDirection } from './spectrum';

const CURSOR_TOLERANCE_MM = 10;
const GATE_TOLERANCE_MM = 15;
const MIN_TIME_TOLERANCE_SECONDS = 0.09;
/** Of a traced wave's duration. */
const TIME_TOLERANCE_FRACTION = 0.5;

/** The best match score of `pose` among the views in which the measurement is made. */
export const getViewScore = ({ viewIds }, { pose, caseId }) =>
  Math.max(
    ...viewIds.map(viewId =>
      getMatchScore(pose, getViewTarget(viewId, caseId)),
    ),
  );

/** The instant that the calliper measures: its frame, or the middle of its extent on a strip. */
export const getCalliperTimeSeconds = ({ scan, points }) =>
  isStripMode(scan.mode) ? getExtent(points, 'x').middle : scan.timeSeconds;

/** The signed errors of the cursor (positive to screen right) and of the gate (positive deeper). */
function getCursorErrors({ siteId }, scan) {
  const site = getSiteSettings(siteId, scan.caseId, scan.pose);
  const sidewaysMm =
    site.gateDepthMm *
    MathUtils.degToRad(scan.cursorAngleDeg - site.cursorAngleDeg);
  const depthMm = isGatedMode(scan.mode)
    ? scan.gateDepthMm - site.gateDepthMm
    : 0;
  return [sidewaysMm / CURSOR_TOLERANCE_MM, depthMm / GATE_TOLERANCE_MM];
}

/** The error of the cursor and gate; 0 in the modes that have none. */
export const getCursorError = (definition, scan) =>
  isStripMode(scan.mode) ? Math.hypot(...getCursorErrors(definition, scan)) : 0;

/** The move that removes the larger of the cursor's errors, such as 'the gate down'. */
export function describeCursorMove(definition, scan) {
  const [sidewaysError, depthError] = getCursorErrors(definition, scan);
  const subject = isGatedMode(scan.mode) ? 'the gate' : 'the cursor';
  if (Math.abs(depthError) > Math.abs(sidewaysError)) {
    return `${subject} ${depthError > 0 ? 'up' : 'down'}`;
  }
  return `${subject} ${sidewaysError > 0 ? 'left' : 'right'}`;
}

/** The larger error of two ends, whichever end was placed first. */
function compareEnds([first, second], [start, end], getError) {
  return Math.min(
    Math.max(getError(first, start), getError(second, end)),
    Math.max(getError(first, end), getError(second, start)),
  );
}

const getLargestGap = (points, otherPoints) => {
  const curve = sampleSpline(otherPoints);
  return Math.max(...points.map(point => getDistanceToPolyline(point, curve)));
};

const OFFSET_GETTERS = {
  distance: (points, reference) => compareEnds(points, reference, getDistance),
  depth: (points, reference) =>
    compareEnds(points, reference, (from, to) => Math.abs(to.y - from.y)),
  border: (points, reference) =>
    Math.max(
      getLargestGap(points, reference),
      getLargestGap(reference, points),
    ),
};

const findReferencePoints = (definition, calliper) =>
  getReferencePoints(
    definition,
    calliper.scan,
    getCalliperTimeSeconds(calliper),
  );

/** How far the worst part of a calliper on the sector or on an M-mode is from where it belongs. */
export const getOffsetMm = (definition, calliper) =>
  OFFSET_GETTERS[calliper.toolId](
    calliper.points,
    findReferencePoints(definition, calliper),
  );

/** On a spectrum the value checks the height, so this checks only that the calliper is on the right wave. */
function getWaveError(definition, calliper) {
  const { points, toolId } = calliper;
  const reference = findReferencePoints(definition, calliper);
  if (
    toolId !== 'time' &&
    getFlowDirection(points) !== getFlowDirection(reference)
  ) {
    return Infinity;
  }
  const wave = getExtent(reference, 'x');
  // A slope may be drawn to any length, so only its start is compared.
  const anchor = toolId === 'slope' ? 'minimum' : 'middle';
  return (
    Math.abs(getExtent(points, 'x')[anchor] - wave[anchor]) /
    Math.max(TIME_TOLERANCE_FRACTION * wave.size, MIN_TIME_TOLERANCE_SECONDS)
  );
}

export const getPositionError = (definition, calliper) =>
  isSpectralMode(calliper.scan.mode)
    ? getWaveError(definition, calliper)
    : getOffsetMm(definition, calliper) / definition.positionToleranceMm;
