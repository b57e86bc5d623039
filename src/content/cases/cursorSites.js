// Where a good operator puts the cursor, the gate or the colour box. A site has its `mode`, the
// `viewIds` that show it (best first), and `getPoint`, which gives its body point at end-diastole.
// A spectral site names its flow and whether that runs towards (1) or away from (-1) the probe.
// The first site listed for a view and mode is that view's default.
import { movePoint } from '../../simulator/physiology/streamShapes';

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

const getLandmark =
  name =>
  ({ landmarks }) =>
    landmarks[name];

/** A point `distanceMm` from a landmark towards the apex. */
const getApicalPoint =
  (name, distanceMm) =>
  ({ landmarks, mitralDirection }) =>
    movePoint(landmarks[name], mitralDirection, distanceMm);

/** The gate stays still while the annulus moves, so it goes where the annulus is at its fastest. */
const getAnnulusPoint = name => context =>
  getApicalPoint(
    name,
    0.7 * context.parameters.mitralAnnularExcursionMm,
  )(context);

const M_MODE_SITES = {
  'lv-m-mode': {
    viewIds: ['plax', 'psax-papillary'],
    getPoint: getApicalPoint('mitralCenter', 34),
  },
  'mitral-m-mode': {
    viewIds: ['plax', 'psax-mitral'],
    getPoint: getApicalPoint('mitralCenter', 17),
  },
  'aortic-m-mode': {
    viewIds: ['plax', 'psax-aortic'],
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(3),
  },
  tapse: {
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getLandmark('tricuspidAnnulusLateral'),
  },
  'ivc-m-mode': {
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('ivcHepatic'),
  },
};

const COLOUR_SITES = {
  'aortic-colour': {
    viewIds: ['apical-5-chamber', 'plax', 'apical-3-chamber', 'psax-aortic'],
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(-10),
  },
  'mitral-colour': {
    viewIds: [
      ...APICAL_MITRAL_VIEW_IDS,
      'plax',
      'subcostal-4-chamber',
      'psax-mitral',
    ],
    getPoint: getApicalPoint('mitralCenter', 8),
  },
  'tricuspid-colour': {
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: getLandmark('tricuspidCenter'),
  },
  'pulmonary-colour': {
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: getLandmark('pulmonaryCenter'),
  },
  'arch-colour': {
    viewIds: ['suprasternal'],
    getPoint: getLandmark('proximalDescendingAorta'),
  },
  'abdominal-aorta-colour': {
    viewIds: ['abdominal-aorta'],
    getPoint: getLandmark('infrarenalAorta'),
  },
  'hepatic-vein-colour': {
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('hepaticVein'),
    scaleMps: 0.35,
  },
};

const PW_SITES = {
  lvot: {
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ getOutflowPoint }) => getOutflowPoint(-13),
    flowId: 'lvot',
    direction: -1,
  },
  'mitral-inflow': {
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: getApicalPoint('mitralCenter', 23),
    flowId: 'mitralInflow',
    direction: 1,
  },
  'tricuspid-inflow': {
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: getApicalPoint('tricuspidCenter', 24),
    flowId: 'tricuspidInflow',
    direction: 1,
  },
  rvot: {
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: ({ landmarks, flowAxes }) =>
      movePoint(landmarks.pulmonaryCenter, flowAxes.pulmonary, -7),
    flowId: 'rvOutflow',
    direction: -1,
  },
  'pulmonary-vein': {
    viewIds: ['apical-4-chamber'],
    getPoint: ({ rightUpperPulmonaryVein }) => rightUpperPulmonaryVein,
    scaleMps: 0.8,
  },
  'descending-aorta': {
    viewIds: ['suprasternal'],
    getPoint: getLandmark('proximalDescendingAorta'),
    scaleMps: 1.2,
  },
  'abdominal-aorta': {
    viewIds: ['abdominal-aorta'],
    getPoint: getLandmark('abdominalAortaProximal'),
    scaleMps: 0.6,
  },
  'hepatic-vein': {
    viewIds: ['subcostal-ivc'],
    getPoint: getLandmark('hepaticVein'),
    scaleMps: 0.6,
  },
};

const CW_SITES = {
  'aortic-valve': {
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ aorticOrifice }) => aorticOrifice,
    flowId: 'aorticValve',
    direction: -1,
  },
  'lvot-obstruction': {
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ obstructionOrifice }) => obstructionOrifice,
    flowId: 'lvotObstruction',
    direction: -1,
  },
  'aortic-regurgitation': {
    viewIds: APICAL_OUTFLOW_VIEW_IDS,
    getPoint: ({ aorticOrifice }) => aorticOrifice,
    flowId: 'aorticRegurgitation',
    direction: 1,
  },
  'mitral-valve': {
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: getLandmark('mitralLeafletTips'),
    flowId: 'mitralInflow',
    direction: 1,
  },
  'mitral-regurgitation': {
    viewIds: APICAL_MITRAL_VIEW_IDS,
    getPoint: ({ mitralCoaptation }) => mitralCoaptation,
    flowId: 'mitralRegurgitation',
    direction: -1,
  },
  'tricuspid-regurgitation': {
    viewIds: TRICUSPID_VIEW_IDS,
    getPoint: ({ tricuspidCoaptation }) => tricuspidCoaptation,
    flowId: 'tricuspidRegurgitation',
    direction: -1,
  },
  'pulmonary-valve': {
    viewIds: PULMONARY_VIEW_IDS,
    getPoint: getLandmark('pulmonaryCenter'),
    flowId: 'rvOutflow',
    direction: -1,
  },
};

const TDI_SITES = {
  'septal-annulus': {
    viewIds: ['apical-4-chamber', 'apical-5-chamber'],
    getPoint: getAnnulusPoint('mitralAnnulusSeptal'),
  },
  'lateral-annulus': {
    viewIds: ['apical-4-chamber'],
    getPoint: getAnnulusPoint('mitralAnnulusLateral'),
  },
  'tricuspid-annulus': {
    viewIds: ['apical-rv-focused', 'apical-4-chamber'],
    getPoint: getApicalPoint('tricuspidAnnulusLateral', 12),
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
