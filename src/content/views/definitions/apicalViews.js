import {
  AORTIC_ROOT,
  AORTIC_VALVE,
  ATRIAL_SEPTUM,
  createLandmark,
  LEFT_ATRIUM,
  LEFT_VENTRICLE,
  LV_APEX,
  MITRAL_VALVE,
  POSTERIOR_WALL,
  RIGHT_ATRIUM,
  RIGHT_VENTRICLE,
  SEPTUM,
  TRICUSPID_VALVE,
} from './landmarks';

const FOUR_CHAMBER_MARKER =
  'Towards the patient’s left and the bed, at 2 to 3 o’clock.';
const LV_OUTFLOW_TRACT = createLandmark('LV outflow tract', 'lvot');
const FORESHORTENING_FAULT = {
  sign: 'The LV is short and round, and its apex moves towards the base.',
  correction:
    'It is foreshortened. Move down a rib space and further laterally: the true apex is thin and stays still.',
};

export const APICAL_VIEWS = [
  {
    id: 'apical-4-chamber',
    name: 'Apical 4-chamber',
    shortName: 'A4C',
    windowId: 'apical',
    toleranceMm: 15,
    toleranceDeg: 12,
    clinicalClipId: 'a4c_normal',
    landmarks: [
      LV_APEX,
      LEFT_VENTRICLE,
      RIGHT_VENTRICLE,
      SEPTUM,
      MITRAL_VALVE,
      TRICUSPID_VALVE,
      LEFT_ATRIUM,
      RIGHT_ATRIUM,
    ],
    requiredStructureIds: [
      'left-ventricle',
      'right-ventricle',
      'left-atrium',
      'right-atrium',
      'mitral-valve',
      'tricuspid-valve',
    ],
    forbiddenStructureIds: ['aortic-root', 'aortic-valve'],
    guide: {
      summary:
        'All four chambers side by side. Use it for LV and atrial volumes, mitral inflow and tissue Doppler.',
      marker: FOUR_CHAMBER_MARKER,
      steps: [
        'Put the probe on the apex beat and aim towards the right shoulder blade.',
        'Slide until the apex is at the top of the sector and the septum hangs straight down.',
        'Tilt until both atria open, then rotate until the mitral and tricuspid valves show together.',
      ],
      faults: [
        FORESHORTENING_FAULT,
        {
          sign: 'The aortic root appears between the atria.',
          correction: 'You are too anterior. Raise the tail.',
        },
        {
          sign: 'The atria are small, or the coronary sinus replaces the left atrium.',
          correction: 'You are too posterior. Lower the tail.',
        },
        {
          sign: 'The LV is on the left of the screen.',
          correction: 'The marker is reversed. Turn the probe through 180°.',
        },
      ],
    },
  },
  {
    id: 'apical-5-chamber',
    name: 'Apical 5-chamber',
    shortName: 'A5C',
    windowId: 'apical',
    toleranceMm: 15,
    toleranceDeg: 13,
    clinicalClipId: 'a5c_normal',
    landmarks: [
      LEFT_VENTRICLE,
      RIGHT_VENTRICLE,
      LV_OUTFLOW_TRACT,
      AORTIC_VALVE,
      AORTIC_ROOT,
      LEFT_ATRIUM,
    ],
    requiredStructureIds: ['left-ventricle', 'right-ventricle', 'lvot'],
    forbiddenStructureIds: ['pulmonary-valve'],
    guide: {
      summary:
        'The 4-chamber view with the LVOT and aortic valve added. Flow runs along the beam, so LVOT and aortic velocities are measured here.',
      marker: FOUR_CHAMBER_MARKER,
      steps: [
        'Start from a good apical 4-chamber view.',
        'Lower the tail by about 10° to aim anteriorly.',
        'Stop when the LVOT leads into the aortic valve, then rotate a little anticlockwise to open the right atrium.',
      ],
      faults: [
        {
          sign: 'There is no outflow tract.',
          correction:
            'You are still in the 4-chamber plane. Lower the tail further.',
        },
        {
          sign: 'The LV shrinks and both atria have gone.',
          correction: 'You are too anterior. Raise the tail a little.',
        },
        {
          sign: 'The LVOT lies across the beam.',
          correction:
            'Doppler will read too low. Slide laterally to line it up.',
        },
      ],
    },
  },
  {
    id: 'apical-2-chamber',
    name: 'Apical 2-chamber',
    shortName: 'A2C',
    windowId: 'apical',
    toleranceMm: 15,
    toleranceDeg: 13,
    clinicalClipId: 'a2c_normal',
    landmarks: [
      LV_APEX,
      LEFT_VENTRICLE,
      createLandmark('Anterior wall', 'anterior-wall'),
      createLandmark('Inferior wall', 'inferior-wall'),
      MITRAL_VALVE,
      LEFT_ATRIUM,
    ],
    requiredStructureIds: ['left-ventricle', 'left-atrium', 'mitral-valve'],
    forbiddenStructureIds: ['right-ventricle', 'right-atrium', 'aortic-root'],
    guide: {
      summary:
        'The left heart alone, with the anterior wall on the right of the screen and the inferior wall on the left. It is the second plane for biplane volumes.',
      marker: 'Towards the head, at 12 to 1 o’clock.',
      steps: [
        'Start from a good apical 4-chamber view.',
        'Rotate about 60° anticlockwise, keeping the apex at the top of the sector.',
        'Stop when the right heart has gone and before the aorta appears.',
      ],
      faults: [
        {
          sign: 'A sliver of RV remains.',
          correction:
            'Rotate further anticlockwise, or tilt to aim more laterally.',
        },
        {
          sign: 'The aortic valve appears.',
          correction:
            'You have turned into the 3-chamber view. Rotate back clockwise.',
        },
        FORESHORTENING_FAULT,
      ],
    },
  },
  {
    id: 'apical-3-chamber',
    name: 'Apical 3-chamber',
    shortName: 'A3C',
    windowId: 'apical',
    toleranceMm: 15,
    toleranceDeg: 13,
    clinicalClipId: 'a3c_normal',
    landmarks: [
      LEFT_VENTRICLE,
      SEPTUM,
      POSTERIOR_WALL,
      MITRAL_VALVE,
      LEFT_ATRIUM,
      LV_OUTFLOW_TRACT,
      AORTIC_VALVE,
      AORTIC_ROOT,
    ],
    requiredStructureIds: [
      'left-ventricle',
      'left-atrium',
      'mitral-valve',
      'lvot',
      'aortic-root',
    ],
    forbiddenStructureIds: ['tricuspid-valve'],
    guide: {
      summary:
        'The PLAX plane seen from the apex, also called the apical long axis. It shows the anteroseptal and inferolateral walls, and gives a second line for aortic Doppler.',
      marker: 'Towards the right shoulder, at 10 to 11 o’clock.',
      steps: [
        'Start from the apical 2-chamber view.',
        'Rotate about 60° further anticlockwise.',
        'Tilt gently until the mitral and aortic valves open in the same image, with the aorta on the right.',
      ],
      faults: [
        {
          sign: 'There is no aortic valve.',
          correction:
            'Keep rotating anticlockwise, then tilt a few degrees each way.',
        },
        {
          sign: 'A rib shadow crosses one wall.',
          correction:
            'The probe now lies across the rib space. Slide a few millimetres to its middle.',
        },
        FORESHORTENING_FAULT,
      ],
    },
  },
  {
    id: 'apical-rv-focused',
    name: 'Apical RV-focused',
    shortName: 'RV-focused',
    windowId: 'apical',
    toleranceMm: 15,
    toleranceDeg: 12,
    landmarks: [
      RIGHT_VENTRICLE,
      createLandmark('RV free wall', 'rv-free-wall'),
      TRICUSPID_VALVE,
      RIGHT_ATRIUM,
      ATRIAL_SEPTUM,
      LEFT_VENTRICLE,
    ],
    requiredStructureIds: [
      'right-ventricle',
      'right-atrium',
      'tricuspid-valve',
      'left-ventricle',
    ],
    forbiddenStructureIds: ['aortic-root', 'aortic-valve'],
    guide: {
      summary:
        'A 4-chamber view adjusted to show the RV at its widest, with the whole free wall. RV size and function are measured here.',
      window:
        'A little lateral to the apical 4-chamber position, in the same rib space.',
      marker: FOUR_CHAMBER_MARKER,
      steps: [
        'Start from a good apical 4-chamber view.',
        'Slide slightly laterally, so that the beam points across at the RV. Keep the LV apex at the top.',
        'Rotate 10 to 15° anticlockwise, until the base of the RV is at its widest.',
      ],
      faults: [
        {
          sign: 'The RV forms the apex of the image.',
          correction:
            'You are too medial, and the RV will look enlarged. Slide laterally.',
        },
        {
          sign: 'The RV is a narrow slit.',
          correction:
            'The plane cuts the edge of its crescent. Rotate until it widens.',
        },
        {
          sign: 'The LVOT is in view.',
          correction: 'You are too anterior. Raise the tail.',
        },
      ],
    },
  },
];
