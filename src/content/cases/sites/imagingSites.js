import { Vector3 } from 'three';
import { LV_MEASUREMENT_LEVEL_MM } from '../../../simulator/anatomy/leftVentricle';
import {
  APICAL_MITRAL_VIEW_IDS,
  TRICUSPID_VIEW_IDS,
  PULMONARY_VIEW_IDS,
  getLandmark,
  getApicalPoint,
  getTricuspidHinge,
} from './sitePoints';

// The level of the LV's diameter descends in systole and the cursor does not, so the cursor lies between its two positions.
const LV_CURSOR_DESCENT_FRACTION = 0.5;
// The LA roof is this many times as far from the mitral valve as the LA's centre.
const ATRIAL_ROOF_RATIO = 1.8;

function getLvDiameterPoint({ layout, parameters }) {
  const [x, y, levelMm] = layout.getLvPoint([0, 0, LV_MEASUREMENT_LEVEL_MM]);
  const descentMm =
    LV_CURSOR_DESCENT_FRACTION * parameters.mitralAnnularExcursionMm;
  return new Vector3(...layout.convertToBody([x, y, levelMm + descentMm]));
}

/** An inflow jet can reach the apex, and a regurgitant jet the LA roof. */
const getMitralJetEnds = ({ landmarks }) => [
  landmarks.lvApex,
  new Vector3().lerpVectors(
    landmarks.mitralCenter,
    landmarks.laCenter,
    ATRIAL_ROOF_RATIO,
  ),
];

export const M_MODE_SITES = {
  'lv-m-mode': {
    name: 'LV size',
    viewIds: ['plax', 'psax-papillary'],
    getPoint: getLvDiameterPoint,
  },
  'mitral-m-mode': {
    name: 'Mitral valve',
    viewIds: ['plax', 'psax-mitral'],
    getPoint: getApicalPoint('mitralCenter', 19),
  },
  'aortic-m-mode': {
    name: 'Aortic valve',
    viewIds: ['plax', 'psax-aortic'],
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(3),
  },
  tapse: {
    name: 'Tricuspid annulus',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getTricuspidHinge,
  },
  'ivc-m-mode': {
    name: 'IVC',
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('ivcHepatic'),
  },
};

export const COLOUR_SITES = {
  'aortic-colour': {
    name: 'LVOT and aortic valve',
    viewIds: ['apical-5-chamber', 'plax', 'apical-3-chamber', 'psax-aortic'],
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(-10),
  },
  'mitral-colour': {
    name: 'Mitral valve',
    viewIds: [
      ...APICAL_MITRAL_VIEW_IDS,
      'plax',
      'subcostal-4-chamber',
      'psax-mitral',
    ],
    getPoint: getApicalPoint('mitralCenter', 10),
    getJetEnds: getMitralJetEnds,
  },
  'tricuspid-colour': {
    name: 'Tricuspid valve',
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: getLandmark('tricuspidCenter'),
  },
  'pulmonary-colour': {
    name: 'Pulmonary valve',
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: getLandmark('pulmonaryCenter'),
  },
  'arch-colour': {
    name: 'Aortic arch',
    viewIds: ['suprasternal'],
    getPoint: getLandmark('proximalDescendingAorta'),
  },
  'abdominal-aorta-colour': {
    name: 'Abdominal aorta',
    viewIds: ['abdominal-aorta'],
    getPoint: getLandmark('infrarenalAorta'),
    scaleMps: 0.45,
  },
  'hepatic-vein-colour': {
    name: 'Hepatic vein',
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('hepaticVein'),
    scaleMps: 0.35,
  },
};
