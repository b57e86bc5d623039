import { createQuiz } from '../../createQuiz';

export const AORTIC_ANEURYSM_LESSON = {
  id: 'aortic-aneurysm',
  title: 'Abdominal aortic aneurysm',
  summary: 'Thirty seconds that can save a life.',
  thumbnail: { mediaId: 'case-abdominal-aortic-aneurysm' },
  sourceIds: ['esc-2024-aortic', 'acc-aha-2022-aortic'],
  steps: [
    {
      id: 'bulge',
      kind: 'media',
      title: 'An aorta should taper',
      picture: {
        mediaId: 'case-abdominal-aortic-aneurysm',
        clinicalMediaId: 'abdominal_aorta_aneurysm',
      },
      paragraphs: [
        'A normal aorta narrows gently on its way down. One that **widens** is abnormal.',
        'Most aneurysms lie below the renal arteries and cause no symptoms until they leak. Older men and smokers are most at risk, and many of them pass through an echo room.',
        'An aneurysm with abdominal or back pain, or with collapse, is an **emergency**. Get help at once: ultrasound cannot rule out a leak.',
      ],
      referenceIds: ['abdominal-aorta-diameter'],
    },
    {
      id: 'find-aneurysm',
      kind: 'probeTask',
      title: 'Follow the aorta down',
      paragraphs: [
        'You have just finished the IVC. Cross to the aorta and slide towards the navel, keeping it in long axis. Watch its walls diverge.',
      ],
      targetViewId: 'abdominal-aorta',
      caseId: 'abdominal-aortic-aneurysm',
      start: { viewId: 'subcostal-ivc' },
    },
    {
      id: 'outer-wall',
      kind: 'media',
      title: 'Measure the vessel, not the channel',
      picture: { illustrationId: 'aneurysm-callipers' },
      paragraphs: [
        'An aneurysm is often lined with grey **thrombus**, leaving a black channel of normal width. It is the wall that ruptures.',
        'Measure front to back at the widest point, from **outer wall to outer wall**, at right angles to the vessel. Some screening programmes use the inner walls, so state your method.',
      ],
    },
    {
      id: 'measure-aneurysm',
      kind: 'measurementTask',
      title: 'Measure the aneurysm',
      paragraphs: [
        'Freeze, find the widest point and measure front to back, at right angles to the aorta.',
      ],
      measurementId: 'abdominalAortaDiameter',
      targetViewId: 'abdominal-aorta',
      caseId: 'abdominal-aortic-aneurysm',
    },
    createQuiz({
      id: 'off-centre',
      title: 'What does an off-centre long axis do?',
      paragraphs: [
        'Your plane runs along the aneurysm, but a centimetre to one side of its middle.',
      ],
      answer: {
        text: 'It underestimates the diameter',
        explanation:
          'Any slice beside the centre of a tube is narrower. Confirm the size in cross-section.',
      },
      distractors: [
        {
          text: 'It overestimates the diameter',
          explanation:
            'That is the error of a slanting cross-section, not of an off-centre long axis.',
        },
        {
          text: 'It makes no difference to it',
          explanation:
            'Only the plane through the centre shows the full width.',
        },
      ],
    }),
    createQuiz({
      id: 'enough',
      title: 'What do you report?',
      paragraphs: [
        'The first 5 cm of aorta below the diaphragm look normal. Bowel gas hides the rest.',
      ],
      answer: {
        text: 'Aneurysm not excluded',
        explanation:
          'Most arise lower down, so you must see the aorta to where it divides, near the navel. Steady pressure often moves the gas; if not, say how much you saw.',
      },
      distractors: [
        {
          text: 'No aneurysm is present',
          explanation:
            'The upper aorta is often normal above a large aneurysm.',
        },
        {
          text: 'Aneurysm very probable',
          explanation:
            'Bowel gas is common and says nothing about the aorta behind it.',
        },
      ],
    }),
  ],
};
