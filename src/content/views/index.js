import { createPose } from '../../simulator/probe/pose';
import { APICAL_VIEWS } from './definitions/apicalViews';
import { PARASTERNAL_LONG_AXIS_VIEWS } from './definitions/parasternalLongAxisViews';
import { PARASTERNAL_SHORT_AXIS_VIEWS } from './definitions/parasternalShortAxisViews';
import { SUBCOSTAL_VIEWS } from './definitions/subcostalViews';
import { SUPRASTERNAL_VIEWS } from './definitions/suprasternalViews';
import { getOverlayId, getViewMediaIds } from './mediaIds';
import targetPoses from './targetPoses.json';
import { targetPosesSchema, viewDefinitionSchema } from './viewSchema';
import { WINDOWS } from './windows';

export { WINDOWS };
export const DEFAULT_VIEW_ID = 'plax';

const NORMAL_CASE_ID = 'normal';

const DEFINITIONS = [
  ...PARASTERNAL_LONG_AXIS_VIEWS,
  ...PARASTERNAL_SHORT_AXIS_VIEWS,
  ...APICAL_VIEWS,
  ...SUBCOSTAL_VIEWS,
  ...SUPRASTERNAL_VIEWS,
].map(definition => viewDefinitionSchema.parse(definition));

const TARGET_POSES = targetPosesSchema.parse(targetPoses);
const targetCache = new Map();

function getWindow(windowId) {
  return WINDOWS.find(({ id }) => id === windowId);
}

function createTarget(viewId, caseId) {
  const solvedPose = TARGET_POSES[caseId]?.[viewId];
  if (!solvedPose) {
    throw new Error(
      `No target pose for viewId "${viewId}" and caseId "${caseId}"; run npm run generate:assets`,
    );
  }
  const { windowId, toleranceMm, toleranceDeg } = DEFINITIONS.find(
    ({ id }) => id === viewId,
  );
  return {
    pose: createPose(solvedPose),
    depthMm: solvedPose.depthMm,
    windowId,
    toleranceMm,
    toleranceDeg,
  };
}

/** What the score and the hints aim at. The same arguments give the same object. */
export function getViewTarget(viewId, caseId = NORMAL_CASE_ID) {
  const key = `${caseId}/${viewId}`;
  if (!targetCache.has(key)) {
    targetCache.set(key, createTarget(viewId, caseId));
  }
  return targetCache.get(key);
}

function createView({ clinicalClipId, guide, ...definition }) {
  const { pose, depthMm } = getViewTarget(definition.id);
  const { patientPosition, location } = getWindow(definition.windowId);
  const { thumbnailId, stillId, loopId } = getViewMediaIds(definition.id);
  return {
    ...definition,
    depthMm,
    targetPosition: pose.position,
    targetRotationDeg: pose.rotationDeg,
    targetTiltDeg: pose.tiltDeg,
    guide: { patientPosition, window: location, ...guide },
    thumbnailId,
    stillId,
    simulationAssetId: loopId,
    referenceClipId: clinicalClipId ?? loopId,
    overlayId: getOverlayId(loopId),
  };
}

/** The standard views in the order of a study, with the normal heart's targets. */
export const VIEWS = DEFINITIONS.map(createView);

export function getView(viewId) {
  return VIEWS.find(({ id }) => id === viewId);
}
