import { createQuiz } from '../../createQuiz';

export const MITRAL_INFLOW_LESSON = {
  id: 'mitral-inflow',
  title: 'Mitral inflow and e′',
  summary: 'How the ventricle relaxes and fills.',
  thumbnail: { illustrationId: 'filling-patterns' },
  sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
  steps: [
    {
      id: 'e-and-a',
      kind: 'media',
      title: 'Two waves in each diastole',
      picture: { mediaId: 'pw-mitral-inflow' },
      paragraphs: [
        'In the 4-chamber view, put the PW gate between the **tips** of the open mitral leaflets.',
        'The **E** wave follows the T wave, as the ventricle relaxes; here it is the taller one. The **A** wave follows the P wave. Measure both peaks, and the **deceleration time** from the peak of E down its slope to the baseline.',
      ],
      referenceIds: ['mitral-e-a-ratio'],
    },
    {
      id: 'measure-e',
      kind: 'measurementTask',
      title: 'Measure the E wave',
      paragraphs: [
        'Choose PW, place the gate at the leaflet tips and freeze. Mark the peak of the first wave after the T wave.',
      ],
      measurementId: 'eVelocity',
      targetViewId: 'apical-4-chamber',
    },
    {
      id: 'patterns',
      kind: 'media',
      title: 'The pattern goes there and back',
      picture: { illustrationId: 'filling-patterns' },
      paragraphs: [
        'When relaxation slows, E shrinks and the atrium does more of the work.',
        'As disease advances, atrial pressure rises and pushes E up again. The inflow then looks normal: **pseudonormal**. Higher still, E is tall and brief. Only the lower trace, from the muscle itself, stays small throughout.',
      ],
    },
    {
      id: 'e-prime',
      kind: 'media',
      title: 'Ask the muscle',
      picture: { mediaId: 'tdi-septal' },
      paragraphs: [
        '**Tissue Doppler** records the slow, strong echoes of the wall. Put the gate on the mitral annulus, first septal and then lateral.',
        'The annulus moves towards the apex in systole (s′), then springs away in early diastole (**e′**) and again with the atrium (a′). A low e′ means slow relaxation.',
      ],
      referenceIds: ['septal-e-prime', 'lateral-e-prime'],
    },
    {
      id: 'measure-e-prime',
      kind: 'measurementTask',
      title: 'Measure septal e′',
      paragraphs: [
        'Choose tissue Doppler and put the gate where the mitral valve hinges on the septum. Freeze, and mark the first wave below the baseline in diastole.',
      ],
      measurementId: 'septalEPrime',
      targetViewId: 'apical-4-chamber',
    },
    {
      id: 'ratio',
      kind: 'text',
      title: 'Pressure divided by relaxation',
      paragraphs: [
        'E rises with atrial pressure and with good relaxation; e′ reflects mainly relaxation. Their ratio therefore tracks **filling pressure**.',
        'Never grade on it alone. It misleads in mitral valve disease and with heavy annular calcium.',
      ],
      example: {
        calculatorId: 'mitral-e-e-prime-ratio',
        values: { eVelocity: 78, septalEPrime: 10, lateralEPrime: 14 },
      },
      referenceIds: ['diastolic-grading'],
    },
    createQuiz({
      id: 'pseudonormal',
      title: 'How do you read this filling?',
      paragraphs: [
        'A breathless 74-year-old has thick LV walls and a large left atrium. E is a little taller than A, and septal e′ is 4 cm/s.',
      ],
      answer: {
        text: 'Pseudonormal, with raised pressure',
        explanation:
          'The muscle relaxes very slowly, so only a high atrial pressure can be keeping E that tall. The large atrium agrees.',
      },
      distractors: [
        {
          text: 'Normal, because E is taller than A',
          explanation:
            'The inflow alone looks normal, but not with that e′ and that atrium.',
        },
        {
          text: 'Slow relaxation, with normal pressure',
          explanation:
            'At normal pressure, a ventricle this slow would have a small E and a dominant A.',
        },
      ],
    }),
  ],
};
