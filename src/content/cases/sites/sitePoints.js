// What the sites share. A point function takes the anatomy together with its flow geometry.
import {
  getDirection,
  movePoint,
} from '../../../simulator/physiology/streamShapes';

export const APICAL_MITRAL_VIEW_IDS = [
  'apical-4-chamber',
  'apical-2-chamber',
  'apical-3-chamber',
];
export const APICAL_OUTFLOW_VIEW_IDS = ['apical-5-chamber', 'apical-3-chamber'];
export const TRICUSPID_VIEW_IDS = [
  'apical-4-chamber',
  'apical-rv-focused',
  'rv-inflow',
];
export const PULMONARY_VIEW_IDS = ['rv-outflow', 'psax-aortic'];

export const MITRAL_EXCURSION = 'mitralAnnularExcursionMm';
export const TRICUSPID_EXCURSION = 'tricuspidAnnularExcursionMm';
const MID_SYSTOLIC_DESCENT_FRACTION = 0.6;
const ANNULUS_WALL_OFFSET_MM = 4;

export const getLandmark =
  name =>
  ({ landmarks }) =>
    landmarks[name];

/** A point `distanceMm` from a landmark towards the apex. */
export const getApicalPoint =
  (name, distanceMm) =>
  ({ landmarks, mitralDirection }) =>
    movePoint(landmarks[name], mitralDirection, distanceMm);

/** The cursor stays still while the base descends, so it aims where `getPoint` is in mid-systole. */
export const getDescendedPoint = (getPoint, excursionName) => context =>
  movePoint(
    getPoint(context),
    context.mitralDirection,
    MID_SYSTOLIC_DESCENT_FRACTION * context.parameters[excursionName],
  );

/** The wall just outside the mitral hinge `name`. */
export const getMitralWallPoint = name =>
  getDescendedPoint(
    ({ landmarks }) =>
      movePoint(
        landmarks[name],
        getDirection(landmarks.mitralCenter, landmarks[name]),
        ANNULUS_WALL_OFFSET_MM,
      ),
    MITRAL_EXCURSION,
  );

export const getTricuspidHinge = getDescendedPoint(
  getLandmark('tricuspidAnnulusLateral'),
  TRICUSPID_EXCURSION,
);
