// The measurements that a calliper can be named as. A definition has:
// - id (that of the calculators' input, if one takes it), name, referenceId, and `placement`, a line of advice;
// - where it is made: viewIds and modes (best first), toolIds, and optionally a cine `moment` and a cursor `siteId`;
// - what it reads: quantityId, unit, decimals, and `extraOutputs`, further calculator inputs by quantity id;
// - how it is graded: `tolerance` (in its unit) or `relativeTolerance`, positionToleranceMm,
//   getTrueValue(caseId), which is null if the case lacks it, getPoints(scan), and getBestReading(caseId)
//   if a perfect calliper cannot read the true value.
import { roundToDecimals } from '../../calculation/rounding';
import { convertUnit } from '../../calculation/units';
import { getCaseCycle } from '../../content/cases';
import { isStripMode } from '../imaging/modes/modeSettings';
import { BORDER_DEFINITIONS } from './definitions/borders';
import { LENGTH_DEFINITIONS } from './definitions/lengths';
import { SPECTRAL_DEFINITIONS } from './definitions/spectra';
import { getExtent } from './polyline';
import { listToolIds, measureCalliper } from './tools';

export const MEASUREMENT_DEFINITIONS = [
  ...LENGTH_DEFINITIONS,
  ...BORDER_DEFINITIONS,
  ...SPECTRAL_DEFINITIONS,
];

export const getMeasurementDefinition = measurementId =>
  MEASUREMENT_DEFINITIONS.find(({ id }) => id === measurementId);

/** The tool that makes the measurement in `mode`, or undefined if that mode cannot. */
export const findToolId = ({ modes, toolIds }, mode) =>
  modes.includes(mode)
    ? listToolIds(mode).find(toolId => toolIds.includes(toolId))
    : undefined;

/** What `calliper` reads, rounded and in the definition's unit; null if it reads nothing. */
export function readValue({ quantityId, unit, decimals }, calliper) {
  const quantity = measureCalliper(calliper)[quantityId];
  return quantity.value === null
    ? null
    : roundToDecimals(
        convertUnit(quantity.value, quantity.unit, unit),
        decimals,
      );
}

export function readTrueValue({ getTrueValue, decimals }, caseId) {
  const value = getTrueValue(caseId);
  return value === null ? null : roundToDecimals(value, decimals);
}

/** Where the callipers belong in `scan`; on a strip, in the beat nearest to `nearTimeSeconds`. */
export function getReferencePoints(definition, scan, nearTimeSeconds) {
  const points = definition.getPoints(scan);
  if (!isStripMode(scan.mode)) {
    return points.map(({ x, y }) => ({ x, y }));
  }
  const { periodSeconds } = getCaseCycle(scan.caseId);
  const beatIndex = Math.round(
    (nearTimeSeconds - getExtent(points, 'x').middle) / periodSeconds,
  );
  return points.map(({ x, y }) => ({ x: x + beatIndex * periodSeconds, y }));
}
