import {
  ATRIAL_SEPTUM,
  createLandmark,
  LEFT_ATRIUM,
  LEFT_VENTRICLE,
  LIVER,
  RIGHT_ATRIUM,
  RIGHT_VENTRICLE,
} from './landmarks';

const LONG_AXIS_MARKER =
  'Towards the head, at 12 o’clock, which puts the head on the right of the screen.';

export const SUBCOSTAL_VIEWS = [
  {
    id: 'subcostal-4-chamber',
    name: 'Subcostal 4-chamber',
    shortName: 'Subcostal',
    windowId: 'subcostal',
    toleranceMm: 18,
    toleranceDeg: 18,
    clinicalClipId: 'subcostal_4c_normal',
    landmarks: [
      LIVER,
      RIGHT_VENTRICLE,
      RIGHT_ATRIUM,
      LEFT_VENTRICLE,
      LEFT_ATRIUM,
      ATRIAL_SEPTUM,
    ],
    requiredStructureIds: [
      'liver',
      'right-ventricle',
      'right-atrium',
      'left-ventricle',
      'left-atrium',
    ],
    forbiddenStructureIds: ['pulmonary-valve', 'abdominal-aorta'],
    guide: {
      summary:
        'Four chambers seen through the liver. It is the best view of the interatrial septum and the RV wall, and the first place to look for an effusion.',
      marker: 'Towards the patient’s left, at about 3 o’clock.',
      steps: [
        'Hold the probe from above, and press it in below the xiphisternum.',
        'Lower the tail towards the abdomen to aim under the ribs, at the left shoulder.',
        'Rotate until the LV is at its longest. A held breath in brings the heart closer.',
      ],
      faults: [
        {
          sign: 'You see only liver.',
          correction: 'The beam is too steep. Lower the tail.',
        },
        {
          sign: 'Bright haze hides the apex.',
          correction:
            'That is gas in the stomach. Slide to the patient’s right, to look through more liver.',
        },
        {
          sign: 'The aortic root appears in the middle.',
          correction: 'You are too anterior. Raise the tail a little.',
        },
      ],
    },
  },
  {
    id: 'subcostal-ivc',
    name: 'Subcostal inferior vena cava',
    shortName: 'IVC',
    windowId: 'subcostal',
    toleranceMm: 15,
    toleranceDeg: 15,
    clinicalClipId: 'subcostal_ivc_normal',
    landmarks: [
      LIVER,
      createLandmark('Inferior vena cava', 'inferior-vena-cava'),
      createLandmark('Hepatic vein', 'hepatic-vein'),
      RIGHT_ATRIUM,
    ],
    requiredStructureIds: ['liver', 'inferior-vena-cava', 'right-atrium'],
    forbiddenStructureIds: ['abdominal-aorta'],
    guide: {
      summary:
        'The IVC running through the liver into the right atrium. Its diameter, and how far it collapses on a sniff, give an estimate of right atrial pressure.',
      marker: LONG_AXIS_MARKER,
      steps: [
        'From the subcostal 4-chamber view, centre the right atrium.',
        'Rotate about 90° anticlockwise and stand the probe more upright.',
        'Tilt towards the patient’s right until the IVC opens into the atrium, with a hepatic vein joining it.',
      ],
      faults: [
        {
          sign: 'The vessel pulsates, has bright walls and passes behind the heart.',
          correction: 'That is the aorta. Tilt towards the patient’s right.',
        },
        {
          sign: 'The IVC tapers at both ends.',
          correction:
            'The cut is oblique. Rotate until its walls are parallel.',
        },
        {
          sign: 'The IVC looks thin, or vanishes with each breath.',
          correction:
            'You may be slicing its edge. Tilt to find its widest diameter before judging collapse.',
        },
      ],
    },
  },
  {
    id: 'abdominal-aorta',
    name: 'Abdominal aorta',
    shortName: 'Abd. aorta',
    windowId: 'subcostal',
    toleranceMm: 16,
    toleranceDeg: 14,
    landmarks: [
      createLandmark('Abdominal aorta', 'abdominal-aorta'),
      createLandmark(
        'Coeliac trunk or superior mesenteric artery',
        'coeliac-trunk',
        'superior-mesenteric-artery',
      ),
      createLandmark('Spine', 'spine'),
    ],
    requiredStructureIds: ['abdominal-aorta'],
    forbiddenStructureIds: ['inferior-vena-cava'],
    guide: {
      summary:
        'The upper abdominal aorta in long axis, lying on the spine. Look for an aneurysm, and for diastolic flow reversal in aortic regurgitation.',
      window:
        'In the epigastrium, just left of the midline and a few centimetres below the subcostal window.',
      marker: LONG_AXIS_MARKER,
      steps: [
        'Stand the probe upright in the epigastrium, and press steadily to move bowel gas aside.',
        'Tilt from side to side to find the pulsating tube in front of the spine.',
        'Rotate until it crosses the whole sector, with branches leaving its front wall.',
      ],
      faults: [
        {
          sign: 'The vessel runs through the liver and joins the right atrium.',
          correction: 'That is the IVC. Tilt towards the patient’s left.',
        },
        {
          sign: 'The aorta is a short oval.',
          correction:
            'The cut is oblique. Rotate until the walls are parallel.',
        },
        {
          sign: 'The lumen is narrow and its walls are blurred.',
          correction:
            'You are off its centre, and will underestimate it. Tilt to the widest diameter.',
        },
      ],
    },
  },
];
