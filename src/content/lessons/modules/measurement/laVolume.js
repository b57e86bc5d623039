import { createQuiz } from '../../createQuiz';

export const LA_VOLUME_LESSON = {
  id: 'la-volume',
  title: 'Left atrial volume',
  summary: 'The chamber that remembers filling pressure.',
  thumbnail: { illustrationId: 'atrial-trace' },
  sourceIds: ['ase-eacvi-2015-chamber', 'ase-2025-diastolic'],
  steps: [
    {
      id: 'why-volume',
      kind: 'media',
      title: 'One diameter is not enough',
      picture: { mediaId: 'plax-end-systole', lengthIds: ['laDiameter'] },
      paragraphs: [
        'The left atrium stretches when its pressure has been high for months. But it is wedged between the aorta and the spine, so it grows mainly in length and width.',
        'The front-to-back diameter in PLAX can stay normal in a large atrium. Measure its **volume**.',
      ],
      referenceIds: ['la-diameter'],
    },
    {
      id: 'trace',
      kind: 'media',
      title: 'Where the trace goes',
      picture: { illustrationId: 'atrial-trace' },
      paragraphs: [
        'Trace the inner border from one mitral hinge to the other, and close it with a straight line across the **annulus**.',
        'Cut across the mouths of the **pulmonary veins** and the **appendage**. The length runs from the middle of the annulus to the back wall.',
      ],
    },
    createQuiz({
      id: 'frame',
      title: 'Which frame do you trace?',
      answer: {
        text: 'Just before the mitral valve opens',
        explanation:
          'That is ventricular end-systole, when the atrium is at its fullest.',
      },
      distractors: [
        {
          text: 'Just after the mitral valve closes',
          explanation:
            'That is end-diastole. The atrium has just emptied and is at its smallest.',
        },
        {
          text: 'Just before the P wave begins',
          explanation:
            'By then the atrium has already given up most of its blood in early filling.',
        },
      ],
    }),
    {
      id: 'own-view',
      kind: 'media',
      title: 'Give the atrium its own view',
      picture: { mediaId: 'apical-4-chamber-end-systole' },
      paragraphs: [
        'The atrium’s long axis is not the ventricle’s, so the best LV view often cuts the atrium short.',
        'Adjust the tilt until the atrium is at its longest and its base at its widest. Do the same in the 2-chamber view. The two lengths should agree to within about **5 mm**.',
      ],
    },
    {
      id: 'trace-atrium',
      kind: 'measurementTask',
      title: 'Trace the left atrium',
      paragraphs: [
        'Freeze at end-systole and trace from hinge to hinge, leaving out the pulmonary veins.',
      ],
      measurementId: 'areaFourChamber',
      targetViewId: 'apical-4-chamber',
    },
    {
      id: 'result',
      kind: 'text',
      title: 'Two areas and a length',
      paragraphs: [
        'The area–length method uses both areas and the **shorter** of the two lengths. The result is divided by body surface area.',
      ],
      example: {
        calculatorId: 'la-volume-index',
        values: {
          areaFourChamber: 17,
          areaTwoChamber: 17.5,
          laLength: 4.9,
          bsa: 1.9,
        },
      },
      referenceIds: ['la-volume-index'],
    },
    createQuiz({
      id: 'large-atrium',
      title: 'What can enlarge it at normal pressure?',
      paragraphs: [
        'The left atrium is large, but its pressure has never been raised.',
      ],
      answer: {
        text: 'Years of endurance training',
        explanation:
          'A high output enlarges all four chambers. Atrial fibrillation and anaemia can also enlarge the atria by themselves.',
      },
      distractors: [
        {
          text: 'Years of mitral stenosis',
          explanation:
            'Behind a narrowed valve, the atrium is large precisely because its pressure is high.',
        },
        {
          text: 'Years of a thick, stiff ventricle',
          explanation:
            'A stiff ventricle fills only at high pressure, and the atrium shows it.',
        },
      ],
    }),
  ],
};
