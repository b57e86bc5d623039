import { formatNumber } from '../../../../calculation/formatting';
import { CM_PER_M } from '../../../../calculation/units';

const CENTIMETRES_PER_SECOND = { name: 'cm/s', factor: CM_PER_M, decimals: 0 };
const METRES_PER_SECOND = { name: 'm/s', factor: 1, decimals: 1 };

/** Jets and flows are read in m/s; colour scales and tissue velocities in cm/s. */
export const getVelocityUnit = mode =>
  mode === 'pw' || mode === 'cw' ? METRES_PER_SECOND : CENTIMETRES_PER_SECOND;

/** `velocityMps` as a number in the unit of `mode`. */
export function formatVelocity(mode, velocityMps) {
  const { factor, decimals } = getVelocityUnit(mode);
  return formatNumber(velocityMps * factor, decimals);
}
