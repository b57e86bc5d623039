import {
  AORTIC_ROOT,
  AORTIC_VALVE,
  createLandmark,
  LEFT_ATRIUM,
  LEFT_VENTRICLE,
  MITRAL_VALVE,
  POSTERIOR_WALL,
  RIGHT_ATRIUM,
  RIGHT_VENTRICLE,
  RV_OUTFLOW_TRACT,
  SEPTUM,
  TRICUSPID_VALVE,
} from './landmarks';

export const PARASTERNAL_LONG_AXIS_VIEWS = [
  {
    id: 'plax',
    name: 'Parasternal long axis',
    shortName: 'PLAX',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 18,
    clinicalClipId: 'plax_normal',
    landmarks: [
      RIGHT_VENTRICLE,
      SEPTUM,
      LEFT_VENTRICLE,
      POSTERIOR_WALL,
      MITRAL_VALVE,
      AORTIC_VALVE,
      AORTIC_ROOT,
      LEFT_ATRIUM,
      createLandmark('Descending aorta', 'descending-aorta'),
    ],
    requiredStructureIds: [
      'left-ventricle',
      'right-ventricle',
      'left-atrium',
      'aortic-root',
      'aortic-valve',
      'mitral-valve',
      'interventricular-septum',
    ],
    forbiddenStructureIds: ['tricuspid-valve', 'pulmonary-valve'],
    guide: {
      summary:
        'The first view of a study. It shows the mitral and aortic valves together, and is where the LV walls, LV cavity, LVOT and aortic root are measured.',
      marker: 'Towards the right shoulder, at about 10 o’clock.',
      steps: [
        'Stand the probe upright beside the sternum, and slide between rib spaces until the heart is brightest.',
        'Rotate until the LV opens out to its full length, with its walls nearly parallel.',
        'Tilt a few degrees each way until both valves open in the middle of the image and the cavity is at its widest.',
      ],
      faults: [
        {
          sign: 'The septum slopes steeply up towards the left of the screen.',
          correction: 'You are too low. Move up one rib space.',
        },
        {
          sign: 'The LV closes off into a false, rounded apex.',
          correction:
            'The cut is oblique. Rotate a few degrees until the cavity lengthens.',
        },
        {
          sign: 'The aortic valve is missing, or a papillary muscle fills the cavity.',
          correction:
            'The plane is off the midline of the LV. Tilt until the mitral and aortic valves appear together.',
        },
        {
          sign: 'A grey haze or a black shadow covers the heart.',
          correction:
            'Haze is lung: slide towards the sternum. A shadow is bone: slide into the rib space.',
        },
      ],
    },
  },
  {
    id: 'rv-inflow',
    name: 'Right ventricular inflow',
    shortName: 'RV inflow',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 18,
    landmarks: [RIGHT_VENTRICLE, TRICUSPID_VALVE, RIGHT_ATRIUM],
    requiredStructureIds: [
      'right-ventricle',
      'right-atrium',
      'tricuspid-valve',
    ],
    forbiddenStructureIds: ['left-ventricle', 'mitral-valve'],
    guide: {
      summary:
        'The right atrium, tricuspid valve and right ventricle on their own. It often lines up well with a jet of tricuspid regurgitation.',
      marker: 'Towards the right shoulder, or a little clockwise from it.',
      steps: [
        'Start from a good PLAX.',
        'Tilt to aim under the sternum, towards the right hip. The tail moves towards the left shoulder.',
        'Rotate slightly clockwise, until the LV has gone and the tricuspid valve opens in the middle of the image.',
      ],
      faults: [
        {
          sign: 'The septum and part of the LV are still in view.',
          correction: 'Tilt further towards the right hip.',
        },
        {
          sign: 'The image goes black as you tilt.',
          correction:
            'The beam has met the sternum. Slide a little laterally and tilt again.',
        },
      ],
    },
  },
  {
    id: 'rv-outflow',
    name: 'Right ventricular outflow',
    shortName: 'RV outflow',
    windowId: 'parasternal',
    toleranceMm: 15,
    toleranceDeg: 14,
    landmarks: [
      RV_OUTFLOW_TRACT,
      createLandmark('Pulmonary valve', 'pulmonary-valve'),
      createLandmark('Main pulmonary artery', 'pulmonary-artery'),
    ],
    requiredStructureIds: ['rvot', 'pulmonary-valve', 'pulmonary-artery'],
    forbiddenStructureIds: ['right-atrium', 'tricuspid-valve', 'aortic-valve'],
    guide: {
      summary:
        'The outflow tract, pulmonary valve and main pulmonary artery, running away from the probe and well aligned for Doppler.',
      marker:
        'Between the right shoulder and the head, a little clockwise from PLAX.',
      steps: [
        'Start from a good PLAX.',
        'Tilt to aim towards the left shoulder. The tail moves towards the right hip.',
        'Rotate clockwise until the pulmonary artery opens out beyond its valve.',
      ],
      faults: [
        {
          sign: 'The aortic valve is still in view.',
          correction: 'Tilt further towards the left shoulder.',
        },
        {
          sign: 'The pulmonary artery is short and round.',
          correction:
            'You are cutting across it. Rotate clockwise to lengthen it.',
        },
        {
          sign: 'Haze hides the far side of the artery.',
          correction:
            'That is the left lung. Stay close to the sternum and ask for a breath out.',
        },
      ],
    },
  },
];
