import { LATERAL_EXCURSION_RATIO } from '../../../simulator/anatomy/parameters';
import {
  APICAL_MITRAL_VIEW_IDS,
  APICAL_OUTFLOW_VIEW_IDS,
  TRICUSPID_VIEW_IDS,
  PULMONARY_VIEW_IDS,
  MITRAL_EXCURSION,
  TRICUSPID_EXCURSION,
  getLandmark,
  getApicalPoint,
  getDescendedPoint,
  getMitralWallPoint,
  getTricuspidHinge,
} from './sitePoints';

export const PW_SITES = {
  lvot: {
    name: 'LVOT',
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(-13),
    flowId: 'lvot',
    direction: -1,
  },
  'mitral-inflow': {
    name: 'Mitral inflow',
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: getApicalPoint('mitralLeafletTips', 8),
    flowId: 'mitralInflow',
    direction: 1,
  },
  'tricuspid-inflow': {
    name: 'Tricuspid inflow',
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: getApicalPoint('tricuspidCenter', 24),
    flowId: 'tricuspidInflow',
    direction: 1,
  },
  rvot: {
    name: 'RVOT',
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: ({ getPulmonaryPoint }) => getPulmonaryPoint(-6),
    flowId: 'rvOutflow',
    direction: -1,
  },
  'pulmonary-vein': {
    name: 'Pulmonary vein',
    viewIds: ['apical-4-chamber'],
    getPoint: ({ rightUpperPulmonaryVein }) => rightUpperPulmonaryVein,
    scaleMps: 0.8,
  },
  'descending-aorta': {
    name: 'Descending aorta',
    viewIds: ['suprasternal'],
    getPoint: getLandmark('proximalDescendingAorta'),
    scaleMps: 1.5,
    baselineShift: 0.4,
  },
  'abdominal-aorta': {
    name: 'Abdominal aorta',
    viewIds: ['abdominal-aorta'],
    getPoint: getLandmark('abdominalAortaProximal'),
    scaleMps: 0.6,
  },
  'hepatic-vein': {
    name: 'Hepatic vein',
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('hepaticVein'),
    scaleMps: 0.6,
  },
};

export const CW_SITES = {
  'aortic-valve': {
    name: 'Aortic valve',
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ aorticOrifice }) => aorticOrifice,
    flowId: 'aorticValve',
    direction: -1,
  },
  'lvot-obstruction': {
    name: 'LVOT obstruction',
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ obstructionOrifice }) => obstructionOrifice,
    flowId: 'lvotObstruction',
    direction: -1,
  },
  'aortic-regurgitation': {
    name: 'Aortic regurgitation',
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ aorticOrifice }) => aorticOrifice,
    flowId: 'aorticRegurgitation',
    direction: 1,
  },
  'mitral-valve': {
    name: 'Mitral inflow',
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: getLandmark('mitralLeafletTips'),
    flowId: 'mitralInflow',
    direction: 1,
  },
  'mitral-regurgitation': {
    name: 'Mitral regurgitation',
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: getDescendedPoint(
      ({ mitralCoaptation }) => mitralCoaptation,
      MITRAL_EXCURSION,
    ),
    flowId: 'mitralRegurgitation',
    direction: -1,
  },
  'tricuspid-regurgitation': {
    name: 'Tricuspid regurgitation',
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: getDescendedPoint(
      ({ tricuspidCoaptation }) => tricuspidCoaptation,
      TRICUSPID_EXCURSION,
    ),
    flowId: 'tricuspidRegurgitation',
    direction: -1,
  },
  'pulmonary-valve': {
    name: 'Pulmonary valve',
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: getLandmark('pulmonaryCenter'),
    flowId: 'rvOutflow',
    direction: -1,
  },
};

export const TDI_SITES = {
  'septal-annulus': {
    name: 'Septal annulus',
    viewIds: ['apical-4-chamber', 'apical-5-chamber'],
    getPoint: getMitralWallPoint('mitralAnnulusSeptal'),
    excursionName: MITRAL_EXCURSION,
  },
  'lateral-annulus': {
    name: 'Lateral annulus',
    viewIds: ['apical-4-chamber'],
    getPoint: getMitralWallPoint('mitralAnnulusLateral'),
    excursionName: MITRAL_EXCURSION,
    excursionRatio: LATERAL_EXCURSION_RATIO,
  },
  'tricuspid-annulus': {
    name: 'Tricuspid annulus',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getTricuspidHinge,
    excursionName: TRICUSPID_EXCURSION,
  },
};
