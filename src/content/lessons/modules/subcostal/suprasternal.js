import { createQuiz } from '../../createQuiz';

export const SUPRASTERNAL_LESSON = {
  id: 'suprasternal',
  title: 'The aortic arch',
  summary: 'Look down from the suprasternal notch.',
  thumbnail: { mediaId: 'suprasternal-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2017-regurgitation'],
  steps: [
    {
      id: 'position',
      kind: 'media',
      title: 'Chin up, probe in the notch',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-suprasternal' },
          { label: 'Inside', mediaId: 'scan-plane-suprasternal' },
        ],
      },
      paragraphs: [
        'Put a pillow under the shoulders so that the head tips back. Rest the probe in the notch above the sternum and aim steeply **down into the chest**.',
        'The arch runs backwards and to the left, so turn the marker to about **1 o’clock**. Warn the patient, and press lightly: the trachea is just behind.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'A walking stick with three branches',
      picture: { mediaId: 'suprasternal-still' },
      paragraphs: [
        'The **ascending** aorta rises on screen left, arches over, and **descends** on the right.',
        'Three arteries leave the top, in order: **brachiocephalic**, **left common carotid**, **left subclavian**. The circle tucked under the arch is the **right pulmonary artery**, cut across.',
      ],
    },
    {
      id: 'find-arch',
      kind: 'probeTask',
      title: 'Open out the arch',
      paragraphs: [
        'With the marker this far round, the arch is cut across and looks like a circle. Rotate anticlockwise until it lengthens, then tilt to follow it into the descending aorta.',
      ],
      targetViewId: 'suprasternal',
      start: {
        viewId: 'suprasternal',
        poseOffset: { x: -6, y: -4, rotationDeg: 55, tiltDeg: -12 },
      },
    },
    createQuiz({
      id: 'marked-vessel',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'suprasternal-still',
        markedStructureId: 'right-pulmonary-artery',
      },
      answer: {
        text: 'Right pulmonary artery',
        explanation:
          'It passes under the arch on its way to the right lung, so this plane cuts it as a circle.',
      },
      distractors: [
        {
          text: 'Left subclavian artery',
          explanation:
            'That is the last of the three branches, on the outer curve of the arch.',
        },
        {
          text: 'Descending aorta',
          explanation:
            'That is the long limb running down the right of the screen.',
        },
      ],
    }),
    {
      id: 'why',
      kind: 'media',
      title: 'Why it is worth the trouble',
      picture: { viewId: 'suprasternal' },
      paragraphs: [
        '- **Coarctation** narrows the aorta just beyond the left subclavian artery. Look for it in anyone with a bicuspid valve, or with high blood pressure when young.',
        '- In severe **aortic regurgitation**, flow in the descending aorta runs backwards throughout diastole.',
        '- A **dissection**, a tear in the lining, may show as a flap. A normal image does not rule one out.',
      ],
    },
    createQuiz({
      id: 'flow-direction',
      title: 'Which way does blood move in systole?',
      paragraphs: ['Think of the descending aorta, as seen from the notch.'],
      answer: {
        text: 'Away from the probe',
        explanation:
          'It is heading for the feet, nearly along the beam, so Doppler records it well.',
      },
      distractors: [
        {
          text: 'Towards the probe',
          explanation:
            'That is true of the ascending aorta, on the other side of the screen.',
        },
        {
          text: 'Across the beam',
          explanation: 'That is true only at the very top of the arch.',
        },
      ],
    }),
  ],
};
