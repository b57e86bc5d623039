import { createQuiz } from '../../createQuiz';

export const MARKER_AND_SCREEN_LESSON = {
  id: 'marker-and-screen',
  title: 'The marker and the screen',
  summary: 'Which side of the probe is which side of the image.',
  thumbnail: { illustrationId: 'marker-orientation' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'marker',
      kind: 'media',
      title: 'One ridge, one dot',
      picture: { illustrationId: 'marker-orientation' },
      paragraphs: [
        'One edge of the probe carries a ridge or a light: the **index marker**. The screen has a matching dot beside the point of the sector.',
        'Whatever lies on the marker’s side of the probe appears on the dot’s side of the screen. In adult echo the dot is on the **right**.',
      ],
    },
    {
      id: 'clock',
      kind: 'media',
      title: 'Say it as a clock',
      picture: { illustrationId: 'clock-face' },
      paragraphs: [
        'Picture a clock on the patient’s chest, with **12 o’clock** towards the head and **3 o’clock** towards their left side.',
        'Clockwise and anticlockwise are as you see them, looking down the probe at the patient. The Probe Lab shows the marker’s clock position beside the rotation control.',
      ],
    },
    createQuiz({
      id: 'shoulder',
      title: 'Where is the right shoulder?',
      paragraphs: [
        'The probe is beside the sternum, with its marker pointing at the patient’s right shoulder.',
      ],
      answer: {
        text: 'Between 10 and 11 o’clock',
        explanation:
          'The patient’s right is on your left as you face them, and the shoulder is above the probe.',
      },
      distractors: [
        {
          text: 'Between 1 and 2 o’clock',
          explanation:
            'That is the left shoulder, where the marker points for the short-axis views.',
        },
        {
          text: 'Between 7 and 8 o’clock',
          explanation:
            'That is the right hip: the correct side, but towards the feet.',
        },
      ],
    }),
    {
      id: 'predict',
      kind: 'media',
      title: 'Predict the picture',
      picture: { mediaId: 'plax-still' },
      paragraphs: [
        'Here the marker points to the right shoulder, which is where the **base** of the heart lies. So the aorta and left atrium are on the dot’s side, screen right, and the apex is off to the left.',
        'Before each new view, ask what lies on the marker’s side. That is what you should find on the right.',
      ],
    },
    createQuiz({
      id: 'apex-side',
      title: 'Which chambers will be on screen right?',
      paragraphs: [
        'The probe is on the apex, looking up at all four chambers. The marker points to the patient’s left.',
      ],
      answer: {
        text: 'Left ventricle and left atrium',
        explanation:
          'The marker points left, and the marker’s side is screen right. The left heart is on the right of the screen.',
      },
      distractors: [
        {
          text: 'Right ventricle and right atrium',
          explanation:
            'They lie on the side away from the marker, so they are drawn on screen left.',
        },
        {
          text: 'Right atrium and left atrium',
          explanation:
            'Both atria are far from the apex. Distance sets how low they are drawn, not on which side.',
        },
      ],
    }),
    {
      id: 'turn-the-marker',
      kind: 'probeTask',
      title: 'Point the marker at the right shoulder',
      paragraphs: [
        'The probe is in the right place, but its marker is near 3 o’clock. Rotate anticlockwise without sliding.',
        'On the way the ventricle turns from a ring into a long cavity.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { rotationDeg: 135 } },
    },
  ],
};
