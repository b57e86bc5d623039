import { createQuiz } from '../../createQuiz';

export const PSAX_AORTIC_LESSON = {
  id: 'psax-aortic',
  title: 'Short axis: aortic valve',
  summary: 'Turn 90° and see the right heart wrap around the aorta.',
  thumbnail: { mediaId: 'psax-aortic-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'eacvi-ase-2017-aortic-stenosis'],
  steps: [
    {
      id: 'turn',
      kind: 'media',
      title: 'A quarter turn clockwise',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-psax-aortic' },
          { label: 'Inside', mediaId: 'scan-plane-psax-aortic' },
        ],
      },
      paragraphs: [
        'From a good PLAX, rotate **90° clockwise** until the marker points at the **left shoulder**. This is the parasternal short axis (**PSAX**).',
        'Steady the probe with your other hand so that it turns without sliding. Then aim slightly towards the right shoulder, to reach the base of the heart.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'A circle with the right heart around it',
      picture: { mediaId: 'psax-aortic-still' },
      paragraphs: [
        'The **aortic valve** is the circle in the middle. Follow the blood over the top of it: **right atrium**, tricuspid valve at about 10 o’clock, **RV outflow tract**, pulmonary valve at about 2 o’clock, **pulmonary artery**.',
        'The **left atrium** lies behind, with the atrial septum between it and the right atrium.',
      ],
    },
    {
      id: 'turn-to-short-axis',
      kind: 'probeTask',
      title: 'Turn from PLAX to the aortic valve',
      paragraphs: [
        'Rotate clockwise to between 1 and 2 o’clock. Then tilt towards the base until the aorta is a circle with cusps inside it.',
      ],
      targetViewId: 'psax-aortic',
      start: { viewId: 'plax' },
    },
    {
      id: 'cusps',
      kind: 'media',
      title: 'Name the three cusps',
      picture: { illustrationId: 'aortic-cusps' },
      paragraphs: [
        'Closed, the cusps meet in a **Y**. Open, they make a rounded triangle.',
        '- The **non-coronary** cusp sits against the atrial septum.',
        '- The **right** coronary cusp is in front, under the RV.',
        '- The **left** coronary cusp is the remaining one, on screen right.',
      ],
    },
    createQuiz({
      id: 'which-cusp',
      title: 'Which cusp is next to the atrial septum?',
      answer: {
        text: 'The non-coronary cusp',
        explanation:
          'The atrial septum points straight at it. Find that first, and the other two follow.',
      },
      distractors: [
        {
          text: 'The left coronary cusp',
          explanation:
            'That one is on screen right, beside the pulmonary artery and the left atrial appendage.',
        },
        {
          text: 'The right coronary cusp',
          explanation:
            'That is the most anterior cusp, directly under the RV outflow tract.',
        },
      ],
    }),
    createQuiz({
      id: 'count-cusps',
      title: 'When should you count the cusps?',
      paragraphs: [
        'You suspect a bicuspid valve, which has two cusps instead of three.',
      ],
      answer: {
        text: 'In systole, with the valve open',
        explanation:
          'A bicuspid valve opens as an oval with two corners, not as a triangle, however it looks when shut.',
      },
      distractors: [
        {
          text: 'In diastole, with the valve shut',
          explanation:
            'The ridge (raphe) where two cusps have fused can imitate the third arm of a normal Y.',
        },
        {
          text: 'In either phase, from the long axis',
          explanation:
            'PLAX cuts through just two cusps, even in a normal valve.',
        },
      ],
    }),
    createQuiz({
      id: 'marked-chamber',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'psax-aortic-still',
        markedStructureId: 'right-atrium',
      },
      answer: {
        text: 'Right atrium',
        explanation:
          'It lies on screen left, behind the tricuspid valve and across the septum from the left atrium.',
      },
      distractors: [
        {
          text: 'Left atrium',
          explanation:
            'The left atrium is directly behind the aorta, at the bottom centre.',
        },
        {
          text: 'Pulmonary artery',
          explanation:
            'The artery runs down the other side of the aorta, on screen right.',
        },
        {
          text: 'Left ventricle',
          explanation:
            'At this level the plane is above the left ventricle. You would have to tilt towards the apex.',
        },
      ],
    }),
  ],
};
