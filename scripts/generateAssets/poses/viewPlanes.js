// Each view's scan plane, in terms of the anatomy's landmarks.
//   window       a point near the skin; the probe stays close to it
//   center       lies in the plane, as near the central beam as the window allows
//   inPlane      other points that the plane passes through
//   crossAxis    for a short axis: the direction that the marker is perpendicular to
//   rotationDeg  the textbook marker position, towards which the fit is drawn
//   depthMm      the default depth for the normal heart
import { Vector3 } from 'three';
import { NORMAL_PARAMETERS } from '../../../src/simulator/anatomy/parameters';

const DEPTH_STEP_MM = 10;
// A dilation adds to the radius, so twice to the length, and a margin is added to that.
const ATRIAL_LENGTH_PER_DILATION = 2.6;
const ROOT_CLEARANCE_MM = 2;
const RV_FOCUSED_SLIDE_MM = 10;

const mixPoints = (from, to, fraction) =>
  new Vector3().lerpVectors(from, to, fraction);
const movePoint = (point, x, y, z) => new Vector3(x, y, z).add(point);

function getParasternalPlanes({ landmarks, flowAxes, parameters }) {
  const { parasternalWindow: window, mitralCenter, lvApex } = landmarks;
  const longAxis = new Vector3().subVectors(lvApex, mitralCenter).normalize();
  const shortAxis = {
    window,
    crossAxis: longAxis,
    rotationDeg: 45,
    depthMm: 140,
  };
  return {
    plax: {
      window,
      center: mixPoints(landmarks.lvotCenter, landmarks.mitralLeafletTips, 0.7),
      inPlane: [
        landmarks.aorticSinusCenter,
        mitralCenter,
        landmarks.lvMidLevel,
      ],
      rotationDeg: 315,
      depthMm: 160,
    },
    'rv-inflow': {
      window: movePoint(window, 5, -3, 0),
      center: landmarks.tricuspidCenter,
      inPlane: [landmarks.raCenter, landmarks.rvCenter],
      rotationDeg: 315,
      depthMm: 140,
    },
    'rv-outflow': {
      window,
      center: landmarks.pulmonaryCenter,
      inPlane: [
        landmarks.rightPulmonaryArtery,
        landmarks.leftPulmonaryArtery,
        mixPoints(landmarks.rvotCenter, landmarks.lvMidLevel, 0.5),
      ],
      rotationDeg: 330,
      depthMm: 130,
    },
    'psax-aortic': {
      ...shortAxis,
      // A dilated root pushes the right atrium towards the sternum's shadow.
      window: movePoint(window, 0.6 * parameters.aorticRootDilationMm, 0, 0),
      center: mixPoints(
        landmarks.aorticCenter,
        landmarks.aorticSinusCenter,
        0.68,
      ),
      crossAxis: mixPoints(flowAxes.aortic, longAxis.clone().negate(), 0.5),
    },
    'psax-mitral': { ...shortAxis, center: landmarks.lvMitralLevel },
    'psax-papillary': { ...shortAxis, center: landmarks.lvPapillaryLevel },
    'psax-apical': {
      ...shortAxis,
      window: landmarks.lowParasternalWindow,
      center: mixPoints(landmarks.lvApicalLevel, lvApex, 0.2),
      depthMm: 120,
    },
  };
}

function getApicalPlanes({ landmarks, parameters }) {
  const {
    apicalWindow: window,
    mitralCenter,
    tricuspidCenter,
    lvApex,
  } = landmarks;
  const apical = { window, depthMm: 170 };
  // The 4-chamber planes pass just behind the valve centres, clear of the aortic root.
  const clearanceMm = ROOT_CLEARANCE_MM + 0.5 * parameters.aorticRootDilationMm;
  const moveBehind = point =>
    movePoint(point, 0, -0.9 * clearanceMm, -0.45 * clearanceMm);
  // A dilated RV reaches the apex, and leaves the sector if the probe slides as far laterally.
  const slideMm = RV_FOCUSED_SLIDE_MM - 0.7 * parameters.rvDilationMm;
  return {
    'apical-4-chamber': {
      ...apical,
      center: moveBehind(mixPoints(mitralCenter, tricuspidCenter, 0.2)),
      inPlane: [lvApex, moveBehind(mitralCenter), moveBehind(tricuspidCenter)],
      rotationDeg: 75,
    },
    'apical-5-chamber': {
      ...apical,
      center: mixPoints(landmarks.aorticCenter, mitralCenter, 0.1),
      rotationDeg: 66,
    },
    'apical-2-chamber': {
      ...apical,
      // An off-centre cut under-reads the systolic cavity, but the LV's axis is too near the aortic root.
      center: mixPoints(mitralCenter, landmarks.lvBase, 0.5),
      inPlane: [lvApex],
      rotationDeg: 12,
    },
    'apical-3-chamber': {
      ...apical,
      center: mixPoints(mitralCenter, landmarks.aorticCenter, 0.2),
      inPlane: [lvApex, mitralCenter, landmarks.aorticCenter],
      rotationDeg: 315,
    },
    'apical-rv-focused': {
      ...apical,
      window: movePoint(window, slideMm, 0.4 * slideMm, -slideMm),
      center: landmarks.rvBasalCenter,
      inPlane: [lvApex, moveBehind(mitralCenter)],
      rotationDeg: 63,
    },
  };
}

function getSubcostalPlane({ landmarks }) {
  const { subcostalWindow, tricuspidCenter } = landmarks;
  return {
    window: subcostalWindow,
    center: mixPoints(tricuspidCenter, landmarks.lvCenter, 0.6),
    inPlane: [
      landmarks.laCenter,
      landmarks.mitralCenter,
      tricuspidCenter,
      landmarks.lvMidLevel,
    ],
    rotationDeg: 100,
    depthMm: 190,
  };
}

function getVesselPlanes({ landmarks }) {
  return {
    'subcostal-ivc': {
      window: landmarks.subcostalWindow,
      center: landmarks.ivcHepatic,
      inPlane: [landmarks.ivcJunction, landmarks.ivcDistal],
      rotationDeg: 0,
      depthMm: 160,
    },
    'abdominal-aorta': {
      window: landmarks.abdominalWindow,
      center: landmarks.infrarenalAorta,
      inPlane: [
        landmarks.abdominalAortaProximal,
        landmarks.abdominalAortaDistal,
      ],
      rotationDeg: 0,
      depthMm: 140,
    },
    suprasternal: {
      window: landmarks.suprasternalWindow,
      center: landmarks.aorticArch,
      inPlane: [
        landmarks.ascendingAorta,
        landmarks.proximalDescendingAorta,
        mixPoints(
          landmarks.proximalDescendingAorta,
          landmarks.descendingAorta,
          0.45,
        ),
      ],
      rotationDeg: 10,
      depthMm: 140,
    },
  };
}

/** An enlarged heart reaches `growthMm` further from the probe, so its views need more depth. */
function deepenPlanes(planes, growthMm) {
  const extraDepthMm = DEPTH_STEP_MM * Math.round(growthMm / DEPTH_STEP_MM);
  return Object.fromEntries(
    Object.entries(planes).map(([viewId, plane]) => [
      viewId,
      { ...plane, depthMm: plane.depthMm + extraDepthMm },
    ]),
  );
}

/** How much further the atrial roofs lie from the apex, with room for them to fill in systole. */
function getLengthGrowthMm({
  lvLengthMm,
  leftAtrialDilationMm,
  rightAtrialDilationMm,
}) {
  const atrialGrowthMm =
    ATRIAL_LENGTH_PER_DILATION *
    Math.max(leftAtrialDilationMm, rightAtrialDilationMm);
  return lvLengthMm - NORMAL_PARAMETERS.lvLengthMm + atrialGrowthMm;
}

/** The plane definitions for one anatomy, by view id. */
export function getViewPlanes(anatomy) {
  const { posteriorDisplacementMm } = anatomy.layout;
  const lengthGrowthMm = getLengthGrowthMm(anatomy.parameters);
  return {
    ...deepenPlanes(getParasternalPlanes(anatomy), posteriorDisplacementMm),
    ...deepenPlanes(
      getApicalPlanes(anatomy),
      Math.max(posteriorDisplacementMm, lengthGrowthMm),
    ),
    ...deepenPlanes(
      { 'subcostal-4-chamber': getSubcostalPlane(anatomy) },
      posteriorDisplacementMm,
    ),
    ...getVesselPlanes(anatomy),
  };
}
