import { convertUnit } from '../../../calculation/units';
import { getCaseCycle } from '../../../content/cases';
import { getGroundTruth } from '../../anatomy/groundTruth';
import {
  convertBodyToImage,
  convertImageToPolar,
} from '../../imaging/sectorGeometry';
import { getProbeFrame } from '../../probe/probeFrame';

/** `mModeOffsetMm` moves both ends deeper on an M-mode. */
function defineLength({ lengthId, mModeOffsetMm = 0, ...definition }) {
  const getLength = caseId => getGroundTruth(caseId).lengths[lengthId];
  const { unit = 'cm', moment, momentsOfEnds = [moment, moment] } = definition;

  function getImagePoints({ caseId, pose }) {
    const probeFrame = getProbeFrame(pose);
    return getLength(caseId).endPoints.map(point =>
      convertBodyToImage(probeFrame, point),
    );
  }

  function getMModePoints(scan) {
    const { namedPhases, periodSeconds } = getCaseCycle(scan.caseId);
    return getImagePoints(scan).map((point, index) => ({
      x: (namedPhases[momentsOfEnds[index]] ?? 0) * periodSeconds,
      y: convertImageToPolar(point).rangeMm + mModeOffsetMm,
    }));
  }

  return {
    modes: ['2d', 'colour', ...(definition.siteId ? ['m-mode'] : [])],
    toolIds: ['distance', 'depth'],
    quantityId: 'distance',
    unit,
    decimals: 2,
    tolerance: 0.2,
    positionToleranceMm: 6,
    getTrueValue(caseId) {
      const length = getLength(caseId);
      return length && convertUnit(length.valueMm, 'mm', unit);
    },
    getPoints: scan =>
      scan.mode === 'm-mode' ? getMModePoints(scan) : getImagePoints(scan),
    ...definition,
  };
}

const ACROSS_LV = {
  viewIds: ['plax'],
  moment: 'endDiastole',
  siteId: 'lv-m-mode',
  positionToleranceMm: 8,
};
const ACROSS_IVC = {
  viewIds: ['subcostal-ivc'],
  siteId: 'ivc-m-mode',
  positionToleranceMm: 12,
};

export const LENGTH_DEFINITIONS = [
  {
    ...ACROSS_LV,
    id: 'lvidd',
    name: 'LVIDd',
    lengthId: 'lvidd',
    referenceId: 'lv-end-diastolic-diameter',
    tolerance: 0.3,
    placement:
      'Go from the septum to the posterior wall at the leaflet tips, square to the long axis.',
  },
  {
    ...ACROSS_LV,
    id: 'lvids',
    name: 'LVIDs',
    lengthId: 'lvids',
    moment: 'endSystole',
    referenceId: 'lv-end-systolic-diameter',
    tolerance: 0.3,
    placement:
      'Go from inner edge to inner edge, at the level that you used in diastole.',
  },
  {
    ...ACROSS_LV,
    id: 'septalThickness',
    name: 'Septum',
    lengthId: 'septum',
    referenceId: 'lv-septal-thickness',
    placement: 'Go straight across the septum, level with the leaflet tips.',
  },
  {
    ...ACROSS_LV,
    id: 'posteriorWallThickness',
    name: 'Posterior wall',
    lengthId: 'posteriorWall',
    referenceId: 'lv-posterior-wall-thickness',
    placement:
      'Go from the cavity to the bright pericardium, level with the leaflet tips.',
  },
  {
    ...ACROSS_LV,
    id: 'effusionDepth',
    name: 'Effusion',
    lengthId: 'effusion',
    positionToleranceMm: 20,
    placement: 'Go straight across the dark space behind the posterior wall.',
  },
  {
    id: 'lvotDiameter',
    name: 'LVOT diameter',
    lengthId: 'lvot',
    viewIds: ['plax'],
    moment: 'midSystole',
    referenceId: 'lvot-diameter',
    placement:
      'Go from inner edge to inner edge, just on the ventricular side of the cusps.',
  },
  {
    id: 'aorticDiameter',
    name: 'Aortic root',
    lengthId: 'aorticSinus',
    viewIds: ['plax'],
    moment: 'endDiastole',
    siteId: 'aortic-m-mode',
    referenceId: 'aortic-sinus-diameter',
    tolerance: 0.3,
    placement:
      'Go across the widest part of the sinuses, leading edge to leading edge.',
  },
  {
    id: 'laDiameter',
    name: 'LA diameter',
    lengthId: 'laDiameter',
    viewIds: ['plax'],
    moment: 'endSystole',
    siteId: 'aortic-m-mode',
    referenceId: 'la-diameter',
    tolerance: 0.3,
    positionToleranceMm: 8,
    placement: 'Go from the back of the aortic root to the back of the atrium.',
  },
  {
    id: 'rvBasalDiameter',
    name: 'RV base',
    lengthId: 'rvBasal',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    moment: 'endDiastole',
    referenceId: 'rv-basal-diameter',
    tolerance: 0.3,
    positionToleranceMm: 9,
    placement:
      'Go from the free wall to the septum, just on the ventricular side of the valve.',
  },
  {
    id: 'tapse',
    name: 'TAPSE',
    lengthId: 'tapse',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    modes: ['m-mode'],
    momentsOfEnds: ['endDiastole', 'endSystole'],
    // The annulus shows as a band on the ventricular side of the hinge.
    mModeOffsetMm: -3,
    siteId: 'tapse',
    referenceId: 'tapse',
    unit: 'mm',
    decimals: 0,
    tolerance: 3.5,
    positionToleranceMm: 10,
    placement:
      'Follow one line of the annulus from its lowest point to its highest.',
  },
  {
    ...ACROSS_IVC,
    id: 'ivcMaxDiameter',
    name: 'IVC at rest',
    lengthId: 'ivcMax',
    moment: 'rest',
    referenceId: 'ivc-diameter',
    tolerance: 0.3,
    placement:
      'Go straight across the vein, just upstream of the hepatic vein.',
  },
  {
    ...ACROSS_IVC,
    id: 'ivcMinDiameter',
    name: 'IVC in a sniff',
    lengthId: 'ivcMin',
    moment: 'sniff',
    placement:
      'Go straight across the vein, at the level that you used at rest.',
  },
  {
    id: 'abdominalAortaDiameter',
    name: 'Abdominal aorta',
    lengthId: 'abdominalAorta',
    viewIds: ['abdominal-aorta'],
    referenceId: 'abdominal-aorta-diameter',
    tolerance: 0.4,
    positionToleranceMm: 12,
    placement:
      'Go from outer wall to outer wall at the widest point, square to the vessel.',
  },
].map(defineLength);
