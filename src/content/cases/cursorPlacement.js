import { MathUtils } from 'three';
import {
  DEFAULT_MODE_SETTINGS,
  SCALE_OPTIONS_MPS,
} from '../../simulator/imaging/modes/modeSettings';
import {
  SECTOR_ANGLE_DEG,
  convertBodyToImage,
  convertImageToPolar,
} from '../../simulator/imaging/sectorGeometry';
import { getFlowGeometry } from '../../simulator/physiology/flowGeometry';
import { getCurvePeak } from '../../simulator/physiology/periodicCurve';
import { getProbeFrame } from '../../simulator/probe/probeFrame';
import { getViewTarget } from '../views';
import { getCaseFlow } from './caseFlow';
import { placeColourBox } from './colourBoxPlacement';
import { CURSOR_SITES } from './cursorSites';

const BASELINE_SHIFT = 0.6;
// The peak should fill no more than this fraction of its side of the baseline.
const MAX_PEAK_FRACTION = 0.84;
const METRES_PER_MM = 0.001;
const DEPTH_STEP_MM = 10;
const RIGHT_UPPER_VEIN_INDEX = 2;

export const getCursorSite = siteId =>
  CURSOR_SITES.find(({ id }) => id === siteId);

/** False if the site is for a regurgitation or an obstruction that the case lacks. */
export const hasCursorSite = (caseId, { flowId }) =>
  getCaseFlow(caseId).flows[flowId] !== null;

/** What a site's point functions take. */
function createSiteContext({ anatomy, streams }) {
  const veins = streams.filter(({ flowId }) => flowId === 'pulmonaryVeins');
  const [origin, mouth] = veins[RIGHT_UPPER_VEIN_INDEX].nodes;
  return {
    ...anatomy,
    ...getFlowGeometry(anatomy),
    rightUpperPulmonaryVein: origin.point.clone().lerp(mouth.point, 0.5),
  };
}

/** The `{ angleDeg, rangeMm }` of `bodyPoint`, with its angle clamped to the sector. */
function projectPoint(probeFrame, bodyPoint) {
  const { angleRad, rangeMm } = convertImageToPolar(
    convertBodyToImage(probeFrame, bodyPoint),
  );
  const angleDeg = MathUtils.clamp(
    MathUtils.radToDeg(angleRad),
    -SECTOR_ANGLE_DEG / 2,
    SECTOR_ANGLE_DEG / 2,
  );
  return { angleDeg, rangeMm };
}

/** The peak speed that the site's spectrum must hold; undefined for a site with a fixed scale. */
function getSitePeakMps(
  { flowId, excursionName, excursionRatio = 1 },
  { flows, anatomy, contractionRates },
) {
  if (excursionName) {
    return (
      METRES_PER_MM *
      excursionRatio *
      anatomy.parameters[excursionName] *
      getCurvePeak(contractionRates.map(Math.abs))
    );
  }
  // A cursor through the aortic valve also crosses any obstruction below it.
  const flow =
    (flowId === 'aorticValve' && flows.lvotObstruction) || flows[flowId];
  return flow && getCurvePeak(flow.velocityCurve);
}

/** The smallest scale that holds the site's signal, with the baseline shifted away from its flow. */
function getSiteScale(site, caseFlow) {
  const {
    mode,
    direction,
    scaleMps = DEFAULT_MODE_SETTINGS.scalesMps[mode],
  } = site;
  const baselineShift = direction
    ? -direction * BASELINE_SHIFT
    : site.baselineShift ?? 0;
  const peakMps = getSitePeakMps(site, caseFlow);
  if (peakMps === undefined) {
    return { scaleMps, baselineShift };
  }
  const neededMps = peakMps / MAX_PEAK_FRACTION / (1 + Math.abs(baselineShift));
  const options = SCALE_OPTIONS_MPS[mode];
  return {
    scaleMps:
      options.find(option => option >= neededMps) ?? Math.max(...options),
    baselineShift,
  };
}

/**
 * The mode settings (see DEFAULT_MODE_SETTINGS) with which a good operator examines `siteId`, from
 * `pose` or else from the target pose of the site's first view.
 */
export function getSiteSettings(siteId, caseId, pose) {
  const site = getCursorSite(siteId);
  const caseFlow = getCaseFlow(caseId);
  const probeFrame = getProbeFrame(
    pose ?? getViewTarget(site.viewIds[0], caseId).pose,
  );
  const context = createSiteContext(caseFlow);
  const sitePoint = projectPoint(probeFrame, site.getPoint(context));
  const jetEnds = (site.getJetEnds?.(context) ?? []).map(bodyPoint =>
    projectPoint(probeFrame, bodyPoint),
  );
  const { mode } = site;
  const settings = {
    ...DEFAULT_MODE_SETTINGS,
    mode,
    cursorAngleDeg: sitePoint.angleDeg,
    gateDepthMm: sitePoint.rangeMm,
    colourBox: placeColourBox(sitePoint, jetEnds),
  };
  if (mode === 'm-mode') {
    return settings;
  }
  const { scaleMps, baselineShift } = getSiteScale(site, caseFlow);
  return {
    ...settings,
    scalesMps: { ...settings.scalesMps, [mode]: scaleMps },
    baselineShifts: { ...settings.baselineShifts, [mode]: baselineShift },
  };
}

/** The sites that `viewId` shows in `mode` for this case; the first is the usual one. */
export const listCursorSites = (caseId, viewId, mode) =>
  CURSOR_SITES.filter(
    site =>
      site.mode === mode &&
      site.viewIds.includes(viewId) &&
      hasCursorSite(caseId, site),
  );

/** The lab state of a good operator who examines `siteId` in `viewId`: pose, depth and mode settings. */
export function getSiteState(
  siteId,
  caseId,
  viewId = getCursorSite(siteId).viewIds[0],
) {
  const { pose, depthMm } = getViewTarget(viewId, caseId);
  const settings = getSiteSettings(siteId, caseId, pose);
  const neededDepthMm =
    DEPTH_STEP_MM * (Math.ceil(settings.gateDepthMm / DEPTH_STEP_MM) + 1);
  return {
    caseId,
    viewId,
    pose,
    depthMm: Math.max(depthMm, neededDepthMm),
    ...settings,
  };
}
