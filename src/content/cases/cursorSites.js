// Where a good operator puts the cursor, the gate or the colour box. A site has its `mode`, the
// `viewIds` that show it (best first), and `getPoint`, which gives its body point at end-diastole.
// A spectral site names its flow and whether that runs towards (1) or away from (-1) the probe.
// The first site listed for a view and mode is that view's default.
import {
  getDirection,
  movePoint,
} from '../../simulator/physiology/streamShapes';

const APICAL_MITRAL_VIEW_IDS = [
  'apical-4-chamber',
  'apical-2-chamber',
  'apical-3-chamber',
];
const APICAL_OUTFLOW_VIEW_IDS = ['apical-5-chamber', 'apical-3-chamber'];
const TRICUSPID_VIEW_IDS = [
  'apical-4-chamber',
  'apical-rv-focused',
  'rv-inflow',
];
const PULMONARY_VIEW_IDS = ['rv-outflow', 'psax-aortic'];

const MID_SYSTOLIC_DESCENT_FRACTION = 0.6;
const ANNULUS_WALL_OFFSET_MM = 4;

const getLandmark =
  name =>
  ({ landmarks }) =>
    landmarks[name];

/** A point `distanceMm` from a landmark towards the apex. */
const getApicalPoint =
  (name, distanceMm) =>
  ({ landmarks, mitralDirection }) =>
    movePoint(landmarks[name], mitralDirection, distanceMm);

/** The cursor stays still while the base descends, so it aims where `getPoint` is in mid-systole. */
const getDescendedPoint = (getPoint, excursionName) => context =>
  movePoint(
    getPoint(context),
    context.mitralDirection,
    MID_SYSTOLIC_DESCENT_FRACTION * context.parameters[excursionName],
  );

/** The wall just outside the hinge `name`, which lies opposite the valve's centre. */
const getAnnulusPoint = (name, centerName, excursionName) =>
  getDescendedPoint(
    ({ landmarks }) =>
      movePoint(
        landmarks[name],
        getDirection(landmarks[centerName], landmarks[name]),
        ANNULUS_WALL_OFFSET_MM,
      ),
    excursionName,
  );

const MITRAL_EXCURSION = 'mitralAnnularExcursionMm';
const TRICUSPID_EXCURSION = 'tricuspidAnnularExcursionMm';

const M_MODE_SITES = {
  'lv-m-mode': {
    name: 'LV size',
    viewIds: ['plax', 'psax-papillary'],
    getPoint: getApicalPoint('mitralCenter', 34),
  },
  'mitral-m-mode': {
    name: 'Mitral valve',
    viewIds: ['plax', 'psax-mitral'],
    getPoint: getApicalPoint('mitralCenter', 17),
  },
  'aortic-m-mode': {
    name: 'Aortic valve',
    viewIds: ['plax', 'psax-aortic'],
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(3),
  },
  tapse: {
    name: 'Tricuspid annulus',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getDescendedPoint(
      getLandmark('tricuspidAnnulusLateral'),
      TRICUSPID_EXCURSION,
    ),
  },
  'ivc-m-mode': {
    name: 'IVC',
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('ivcHepatic'),
  },
};

const COLOUR_SITES = {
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
    getPoint: getApicalPoint('mitralCenter', 8),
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
  },
  'hepatic-vein-colour': {
    name: 'Hepatic vein',
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('hepaticVein'),
    scaleMps: 0.35,
  },
};

const PW_SITES = {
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
    getPoint: getApicalPoint('mitralCenter', 23),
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
    getPoint: ({ landmarks, flowAxes }) =>
      movePoint(landmarks.pulmonaryCenter, flowAxes.pulmonary, -7),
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
    scaleMps: 1.2,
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

const CW_SITES = {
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

const TDI_SITES = {
  'septal-annulus': {
    name: 'Septal annulus',
    viewIds: ['apical-4-chamber', 'apical-5-chamber'],
    getPoint: getAnnulusPoint(
      'mitralAnnulusSeptal',
      'mitralCenter',
      MITRAL_EXCURSION,
    ),
  },
  'lateral-annulus': {
    name: 'Lateral annulus',
    viewIds: ['apical-4-chamber'],
    getPoint: getAnnulusPoint(
      'mitralAnnulusLateral',
      'mitralCenter',
      MITRAL_EXCURSION,
    ),
  },
  'tricuspid-annulus': {
    name: 'Tricuspid annulus',
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getAnnulusPoint(
      'tricuspidAnnulusLateral',
      'tricuspidCenter',
      TRICUSPID_EXCURSION,
    ),
  },
};

export const CURSOR_SITES = Object.entries({
  'm-mode': M_MODE_SITES,
  colour: COLOUR_SITES,
  pw: PW_SITES,
  cw: CW_SITES,
  tdi: TDI_SITES,
}).flatMap(([mode, sites]) =>
  Object.entries(sites).map(([id, site]) => ({ id, mode, ...site })),
);
