import {
  AORTIC_VALVE,
  ATRIAL_SEPTUM,
  createLandmark,
  LEFT_ATRIUM,
  LEFT_VENTRICLE,
  MITRAL_VALVE,
  RIGHT_ATRIUM,
  RIGHT_VENTRICLE,
  RV_OUTFLOW_TRACT,
  SEPTUM,
  TRICUSPID_VALVE,
} from './landmarks';

const MARKER = 'Towards the left shoulder, at 1 to 2 o’clock.';
const OVAL_VENTRICLE_FAULT = {
  sign: 'The LV is oval or egg-shaped.',
  correction:
    'The cut is oblique. Rotate a few degrees each way until the ring is round; if it stays tall, try another rib space.',
};

export const PARASTERNAL_SHORT_AXIS_VIEWS = [
  {
    id: 'psax-aortic',
    name: 'Parasternal short axis, aortic valve',
    shortName: 'PSAX aortic',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 16,
    landmarks: [
      AORTIC_VALVE,
      RV_OUTFLOW_TRACT,
      TRICUSPID_VALVE,
      RIGHT_ATRIUM,
      ATRIAL_SEPTUM,
      LEFT_ATRIUM,
    ],
    requiredStructureIds: [
      'aortic-root',
      'left-atrium',
      'right-atrium',
      'rvot',
    ],
    forbiddenStructureIds: [
      'mitral-valve',
      'anterolateral-papillary-muscle',
      'posteromedial-papillary-muscle',
    ],
    guide: {
      summary:
        'The aortic valve face on, with the right heart wrapped around it. Count the cusps here, in systole.',
      marker: MARKER,
      steps: [
        'From PLAX, centre the aortic valve and rotate about 90° clockwise without sliding.',
        'Tilt to aim towards the right shoulder until the root is a circle.',
        'Adjust by a degree or two until three cusps close in a Y.',
      ],
      faults: [
        {
          sign: 'The circle is empty.',
          correction: 'You are above the cusps. Tilt back towards the apex.',
        },
        {
          sign: 'Mitral leaflets flick in behind the circle.',
          correction:
            'You are in the LVOT. Tilt further towards the right shoulder.',
        },
        {
          sign: 'The root is oval and only two cusps show.',
          correction:
            'Rotate until it is round before you call a valve bicuspid.',
        },
      ],
    },
  },
  {
    id: 'psax-mitral',
    name: 'Parasternal short axis, mitral valve',
    shortName: 'PSAX mitral',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 12,
    landmarks: [RIGHT_VENTRICLE, SEPTUM, LEFT_VENTRICLE, MITRAL_VALVE],
    requiredStructureIds: [
      'left-ventricle',
      'interventricular-septum',
      'mitral-valve',
    ],
    forbiddenStructureIds: ['aortic-valve', 'aortic-root'],
    guide: {
      summary:
        'The base of the LV, with both mitral leaflets opening like a fish’s mouth. A stenotic orifice is traced here, at the leaflet tips.',
      marker: MARKER,
      steps: [
        'From PLAX, centre the mitral leaflet tips and rotate about 90° clockwise without sliding.',
        'Keep the probe almost upright on the chest.',
        'Tilt until both leaflets open and close inside a complete ring of muscle.',
      ],
      faults: [
        {
          sign: 'The ring is open at the top, or the left atrium appears behind it.',
          correction: 'You are too basal. Tilt towards the left hip.',
        },
        {
          sign: 'Two lumps of muscle replace the leaflets.',
          correction:
            'Those are the papillary muscles. Tilt back towards the right shoulder.',
        },
        OVAL_VENTRICLE_FAULT,
      ],
    },
  },
  {
    id: 'psax-papillary',
    name: 'Parasternal short axis, papillary muscles',
    shortName: 'PSAX papillary',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 14,
    clinicalClipId: 'psax_papillary_normal',
    landmarks: [
      RIGHT_VENTRICLE,
      SEPTUM,
      LEFT_VENTRICLE,
      createLandmark(
        'Anterolateral papillary muscle',
        'anterolateral-papillary-muscle',
      ),
      createLandmark(
        'Posteromedial papillary muscle',
        'posteromedial-papillary-muscle',
      ),
    ],
    requiredStructureIds: [
      'left-ventricle',
      'interventricular-septum',
      'anterolateral-papillary-muscle',
      'posteromedial-papillary-muscle',
    ],
    forbiddenStructureIds: ['mitral-valve', 'left-atrium', 'aortic-root'],
    guide: {
      summary:
        'The mid LV as a ring. All three coronary territories are in view, so it is the quickest check of wall motion and of the shape of the septum.',
      marker: MARKER,
      steps: [
        'From PLAX, rotate about 90° clockwise without sliding.',
        'Tilt to aim towards the apex and the left hip until the mitral leaflets have gone.',
        'Stop when the ring is round, with papillary muscles at about 4 and 8 o’clock.',
      ],
      faults: [
        {
          sign: 'Leaflets flick through the cavity.',
          correction:
            'You are still at mitral level. Tilt further towards the apex.',
        },
        OVAL_VENTRICLE_FAULT,
        {
          sign: 'The lateral wall fades into haze.',
          correction:
            'Lung is in the way. Slide towards the sternum, or ask for a breath out.',
        },
      ],
    },
  },
  {
    id: 'psax-apical',
    name: 'Parasternal short axis, apex',
    shortName: 'PSAX apex',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 16,
    landmarks: [
      LEFT_VENTRICLE,
      createLandmark('Apical myocardium', 'lv-apex', 'interventricular-septum'),
    ],
    requiredStructureIds: ['left-ventricle'],
    forbiddenStructureIds: ['mitral-valve', 'left-atrium', 'right-atrium'],
    guide: {
      summary:
        'The LV beyond the papillary muscles: a small, thick ring with little or no RV beside it. It completes the short-axis check of wall motion.',
      window: 'One rib space below the PLAX window, and a little more lateral.',
      marker: MARKER,
      steps: [
        'Start at papillary muscle level.',
        'Slide down one rib space and a little laterally, following the LV towards its apex.',
        'Tilt towards the left hip until the papillary muscles have gone.',
      ],
      faults: [
        {
          sign: 'Papillary muscles still bulge into the cavity.',
          correction:
            'You are at mid level. Slide or tilt further towards the apex.',
        },
        {
          sign: 'The ring is tall and oval.',
          correction:
            'You have tilted from too high a space. Slide down and stand the probe more upright.',
        },
        {
          sign: 'The cavity vanishes altogether.',
          correction: 'You have passed the tip. Tilt back towards the base.',
        },
      ],
    },
  },
];
