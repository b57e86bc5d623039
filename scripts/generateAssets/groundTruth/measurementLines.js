// Where each length is measured. `center` is an end-diastolic body point, which
// moves with the tissue. The length is the run along `direction`, nearest to
// that point, in which the GLSL `expression` is negative, plus `includedWallsMm`
// at its near and far ends.
import { SINUS_LEVEL_MM } from '../../../src/simulator/anatomy/aorticRoot';
import {
  getFrameAxis,
  transformDirection,
} from '../../../src/simulator/anatomy/frames';
import { SEPTAL_DIRECTION } from '../../../src/simulator/anatomy/heartLayout';
import { LV_MEASUREMENT_LEVEL_MM } from '../../../src/simulator/anatomy/leftVentricle';

const ROOT_WALL_MM = 2;
const ABDOMINAL_WALL_MM = 2.5;
const LVOT_LEVEL_MM = -2;

export const convertToArray = ({ x, y, z }) => [x, y, z];

function getParasternalLines({ layout, landmarks }) {
  const { heartToBody, valveFrames, convertToBody, getLvPoint, getValvePoint } =
    layout;
  const [, rootY, rootZ] = getFrameAxis(valveFrames.aortic);
  const acrossLv = {
    viewId: 'plax',
    phaseName: 'endDiastole',
    direction: transformDirection(heartToBody, [0, -1, 0]),
  };
  const acrossRoot = {
    ...acrossLv,
    direction: transformDirection(heartToBody, [0, rootZ, -rootY]),
  };
  const getLvCenter = offsetMm =>
    convertToBody(getLvPoint([0, offsetMm, LV_MEASUREMENT_LEVEL_MM]));
  const getRootCenter = levelMm =>
    convertToBody(getValvePoint('aortic', [0, 0, levelMm]));
  return {
    lvidd: { ...acrossLv, center: getLvCenter(0), expression: 'leftVentricle' },
    lvids: {
      ...acrossLv,
      phaseName: 'endSystole',
      center: getLvCenter(0),
      expression: 'leftVentricle',
    },
    septum: {
      ...acrossLv,
      center: getLvCenter(28),
      expression: '-min(leftVentricle, rightVentricle)',
    },
    posteriorWall: {
      ...acrossLv,
      center: getLvCenter(-28),
      expression: 'max(lvWall, -leftVentricle)',
    },
    effusion: {
      ...acrossLv,
      center: getLvCenter(-42),
      expression: 'max(pericardium, -epicardium)',
    },
    lvot: {
      ...acrossRoot,
      phaseName: 'midSystole',
      center: getRootCenter(LVOT_LEVEL_MM),
      expression: 'lvOutflow',
    },
    aorticSinus: {
      ...acrossRoot,
      center: getRootCenter(SINUS_LEVEL_MM),
      expression: 'aorta',
      // Leading edge to leading edge.
      includedWallsMm: [ROOT_WALL_MM, 0],
    },
    laDiameter: {
      ...acrossRoot,
      phaseName: 'endSystole',
      center: convertToArray(landmarks.laCenter),
      expression: 'leftAtrium',
    },
  };
}

function getApicalLines({ layout, landmarks }) {
  const { heartToBody, convertToBody, getLvPoint } = layout;
  const apical = { viewId: 'apical-4-chamber', phaseName: 'endDiastole' };
  return {
    lvLength: {
      ...apical,
      center: convertToBody(getLvPoint([0, 0, 40])),
      direction: transformDirection(heartToBody, [0, 0, -1]),
      expression: 'lvChamber',
    },
    rvBasal: {
      ...apical,
      viewId: 'apical-rv-focused',
      center: convertToArray(landmarks.rvBasalCenter),
      direction: transformDirection(heartToBody, SEPTAL_DIRECTION),
      expression: 'rightVentricle',
    },
  };
}

function getAbdominalLines({ parameters, landmarks }) {
  const ivc = {
    viewId: 'subcostal-ivc',
    phaseName: 'endDiastole',
    center: convertToArray(landmarks.ivcHepatic),
    direction: [0, 0, -1],
    expression: 'inferiorVenaCava',
    isStatic: true,
  };
  return {
    ivcMax: ivc,
    ivcMin: { ...ivc, isSniffing: true },
    abdominalAorta: {
      viewId: 'abdominal-aorta',
      phaseName: 'endDiastole',
      center: convertToArray(landmarks.infrarenalAorta),
      // Perpendicular to the vessel, which runs forwards as it descends.
      direction: parameters.aneurysmDiameterMm
        ? [0, 0, -1]
        : [0, -0.196, -0.981],
      expression: 'descendingAorta',
      // Outer wall to outer wall.
      includedWallsMm: [ABDOMINAL_WALL_MM, ABDOMINAL_WALL_MM],
      isStatic: true,
    },
  };
}

export const getMeasurementLines = anatomy => ({
  ...getParasternalLines(anatomy),
  ...getApicalLines(anatomy),
  ...getAbdominalLines(anatomy),
});
