import { createLandmark } from './landmarks';

export const SUPRASTERNAL_VIEWS = [
  {
    id: 'suprasternal',
    name: 'Suprasternal aortic arch',
    shortName: 'Suprasternal',
    windowId: 'suprasternal',
    toleranceMm: 15,
    toleranceDeg: 12,
    clinicalClipId: 'suprasternal_normal',
    landmarks: [
      createLandmark('Ascending aorta', 'ascending-aorta'),
      createLandmark('Aortic arch', 'aortic-arch'),
      createLandmark(
        'Arch branches',
        'brachiocephalic-artery',
        'left-common-carotid-artery',
        'left-subclavian-artery',
      ),
      createLandmark('Descending aorta', 'descending-aorta'),
      createLandmark('Right pulmonary artery', 'right-pulmonary-artery'),
    ],
    requiredStructureIds: ['aortic-arch', 'descending-aorta'],
    forbiddenStructureIds: ['liver'],
    guide: {
      summary:
        'The arch and its branches, curving over the right pulmonary artery. Use it to look for coarctation, dissection and diastolic flow reversal.',
      marker: 'Towards the left side of the neck, at 12 to 1 o’clock.',
      steps: [
        'Rest the probe in the notch and aim down behind the sternum.',
        'Rotate clockwise from 12 o’clock until the arch opens into a hook.',
        'Tilt slightly to the patient’s left to follow the descending aorta down the right of the screen.',
      ],
      faults: [
        {
          sign: 'The aorta is a circle.',
          correction:
            'You are cutting across the arch. Rotate towards 1 o’clock.',
        },
        {
          sign: 'The descending aorta tapers to a point.',
          correction:
            'It is leaving the plane, which can mimic a coarctation. Tilt and rotate to keep its walls parallel.',
        },
        {
          sign: 'The image is black.',
          correction: 'You are on the manubrium. Slide up into the notch.',
        },
      ],
    },
  },
];
