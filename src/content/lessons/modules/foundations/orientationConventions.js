import { createQuiz } from '../../createQuiz';
import { FAULTS } from '../../faults';

export const ORIENTATION_CONVENTIONS_LESSON = {
  id: 'orientation-conventions',
  title: 'Cardiology or radiology?',
  summary: 'Why the same heart can appear mirrored.',
  thumbnail: { illustrationId: 'orientation-conventions' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'two-conventions',
      kind: 'media',
      title: 'Two traditions, one probe',
      picture: { illustrationId: 'orientation-conventions' },
      paragraphs: [
        'Cardiac presets put the dot on **screen right**. Abdominal and most other presets put it on **screen left**.',
        'With the marker towards the head, a cardiologist sees the head on the right and a radiologist sees it on the left. Neither is wrong, but you must know which one you are looking at.',
      ],
    },
    {
      id: 'ivc-both-ways',
      kind: 'media',
      title: 'The same vein, both ways',
      picture: {
        isLabelled: true,
        options: [
          { label: 'Cardiology', mediaId: 'subcostal-ivc-still' },
          { label: 'Radiology', mediaId: 'subcostal-ivc-mirrored' },
        ],
      },
      paragraphs: [
        'The inferior vena cava (**IVC**) runs through the liver into the right atrium. On a cardiac preset the atrium is on the right; on an abdominal preset it is on the left.',
        'You will meet both in emergency departments, and in published clips. This app uses the cardiology convention unless it says otherwise.',
      ],
    },
    createQuiz({
      id: 'which-preset',
      title: 'Which way was the marker pointing?',
      picture: { mediaId: 'subcostal-ivc-mirrored' },
      paragraphs: [
        'This was taken on an **abdominal** preset. The right atrium is on screen left.',
      ],
      answer: {
        text: 'Towards the head',
        explanation:
          'An abdominal preset draws the marker’s side on the left, and the heart lies on the head side of the liver.',
      },
      distractors: [
        {
          text: 'Towards the feet',
          explanation:
            'That would put the atrium on screen right with this preset, and imitate a cardiac one.',
        },
        {
          text: 'Towards the left arm',
          explanation:
            'A sideways marker cuts the vein across, as an oval. Here it is seen along its length.',
        },
      ],
    }),
    {
      id: 'two-flips',
      kind: 'text',
      title: 'Two flips cancel',
      paragraphs: [
        'Moving the dot mirrors the image. So does turning the probe through 180°. Do both and the picture looks normal again.',
        'That is why some emergency clinicians scan the heart on an abdominal preset with the marker “backwards”, and get the same images as you.',
        'Still choose the **cardiac preset** when you can. It also sets the frame rate and processing for a moving target.',
      ],
    },
    createQuiz({
      id: 'check',
      title: 'How can you be sure which side is which?',
      paragraphs: ['You have picked up an unfamiliar scanner.'],
      answer: {
        text: 'Touch one edge of the gelled probe',
        explanation:
          'Your finger shows on one side of the sector. That tells you at once which edge is which.',
      },
      distractors: [
        {
          text: 'Look for the larger of the two ventricles',
          explanation:
            'A diseased right ventricle can be the larger one. That is exactly when a mirrored image does harm.',
        },
        {
          text: 'See which way the cable hangs',
          explanation:
            'The cable leaves from the middle of the probe and says nothing about the marker.',
        },
      ],
    }),
    {
      id: 'marker-to-head',
      kind: 'probeTask',
      title: 'Put the atrium on screen right',
      paragraphs: [
        'The marker is pointing at the feet, so the image looks like a radiologist’s. Turn it to 12 o’clock, then tilt to bring the vein back.',
      ],
      targetViewId: 'subcostal-ivc',
      start: FAULTS.reversedIvc,
    },
  ],
};
