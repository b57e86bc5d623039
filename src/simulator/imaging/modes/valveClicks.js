// A leaflet that snaps open or shut inside the beam draws a thin vertical line on the spectrum.
import { Line3, MathUtils, Vector3 } from 'three';
import { getCardiacPhase } from '../../physiology/cardiacCycle';
import { convertImageToBody, convertPolarToImage } from '../sectorGeometry';
import { getSampledRange } from './modeSettings';

const CLICK_HALF_WIDTH_MS = 5;
const FULL_STRENGTH_DISTANCE_MM = 5;
const ZERO_STRENGTH_DISTANCE_MM = 16;

// A closing click is stronger than an opening click.
const OUTFLOW_CLICKS = { outflowOpening: 0.3, outflowClosure: 1 };
const INFLOW_CLICKS = { inflowOpening: 0.2, cycleEnd: 0.6 };
const CLICKS_BY_LANDMARK = {
  aorticCenter: OUTFLOW_CLICKS,
  pulmonaryCenter: OUTFLOW_CLICKS,
  mitralCenter: INFLOW_CLICKS,
  tricuspidCenter: INFLOW_CLICKS,
};

/** The clicks, as { timeMs, strength }, of the valves near the gate or the cursor's line. */
export function listValveClicks({ anatomy, cycle }, state, probeFrame) {
  const { startMm, endMm } = getSampledRange(state);
  const angleRad = MathUtils.degToRad(state.cursorAngleDeg);
  const getCursorPoint = rangeMm =>
    new Vector3().copy(
      convertImageToBody(
        probeFrame,
        convertPolarToImage({ angleRad, rangeMm }),
      ),
    );
  const segment = new Line3(getCursorPoint(startMm), getCursorPoint(endMm));
  return Object.entries(CLICKS_BY_LANDMARK).flatMap(([landmark, clicks]) => {
    const valve = new Vector3().copy(anatomy.landmarks[landmark]);
    const distanceMm = segment
      .closestPointToPoint(valve, true, new Vector3())
      .distanceTo(valve);
    const proximity =
      1 -
      MathUtils.smoothstep(
        distanceMm,
        FULL_STRENGTH_DISTANCE_MM,
        ZERO_STRENGTH_DISTANCE_MM,
      );
    return Object.entries(proximity > 0 ? clicks : {}).map(
      ([eventName, strength]) => ({
        timeMs: cycle.eventTimesMs[eventName],
        strength: strength * proximity,
      }),
    );
  });
}

/** Strength from 0 to 1 of the strongest of `clicks` at `timeSeconds`. */
export function getClickStrength(clicks, cycle, timeSeconds) {
  const { cycleEnd } = cycle.eventTimesMs;
  const beatTimeMs = getCardiacPhase(cycle, timeSeconds) * cycleEnd;
  let maxStrength = 0;
  for (const { timeMs, strength } of clicks) {
    const gapMs = Math.abs(beatTimeMs - timeMs);
    if (Math.min(gapMs, cycleEnd - gapMs) < CLICK_HALF_WIDTH_MS) {
      maxStrength = Math.max(maxStrength, strength);
    }
  }
  return maxStrength;
}
