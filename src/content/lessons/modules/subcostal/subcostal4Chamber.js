import { createQuiz } from '../../createQuiz';

export const SUBCOSTAL_4_CHAMBER_LESSON = {
  id: 'subcostal-4-chamber',
  title: 'Subcostal 4-chamber',
  summary: 'Use the liver as your window.',
  thumbnail: { mediaId: 'subcostal-4-chamber-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2015-atrial-septal-defect'],
  steps: [
    {
      id: 'position',
      kind: 'media',
      title: 'Lay the probe almost flat',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-subcostal-4-chamber' },
          { label: 'Inside', mediaId: 'scan-plane-subcostal-4-chamber' },
        ],
      },
      paragraphs: [
        'Have the patient lie on their back with knees bent. Hold the probe from above, 2 to 3 cm below the tip of the sternum (the xiphisternum), with the marker at **3 o’clock**.',
        'Press in gently and flatten it, aiming under the ribs at the **left shoulder**. The heart is further away here, so add depth.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Liver first, then the right heart',
      picture: { viewId: 'subcostal-4-chamber' },
      paragraphs: [
        'The **liver** fills the top of the sector. The **right ventricle** lies against it, with the left ventricle beyond. The apex points to screen right and the atria are on the left.',
        'No rib or lung is in the way. In emphysema, on a ventilator or during resuscitation, this may be your only view.',
      ],
    },
    {
      id: 'find-subcostal',
      kind: 'probeTask',
      title: 'Look up from under the ribs',
      paragraphs: [
        'The probe is too upright, so it is looking at the abdomen. Slide up towards the xiphisternum, then lower the tail until the heart comes into the plane.',
      ],
      targetViewId: 'subcostal-4-chamber',
      start: {
        viewId: 'subcostal-4-chamber',
        poseOffset: { y: -16, tiltDeg: 28 },
      },
    },
    createQuiz({
      id: 'marked-chamber',
      title: 'Which chamber is marked?',
      picture: {
        mediaId: 'subcostal-4-chamber-still',
        markedStructureId: 'right-ventricle',
      },
      answer: {
        text: 'Right ventricle',
        explanation:
          'It rests on the diaphragm, so it is the first ventricle beyond the liver.',
      },
      distractors: [
        {
          text: 'Left ventricle',
          explanation:
            'That is the deeper, thicker-walled chamber beyond the septum.',
        },
        {
          text: 'Right atrium',
          explanation:
            'It also touches the liver, but further to screen left, behind the tricuspid valve.',
        },
      ],
    }),
    {
      id: 'strengths',
      kind: 'media',
      title: 'What it shows best',
      picture: {
        options: [
          { label: 'Normal', mediaId: 'subcostal-4-chamber-loop' },
          {
            label: 'Pericardial fluid',
            mediaId: 'pericardial-effusion-subcostal-loop',
          },
        ],
      },
      paragraphs: [
        'Structures are clearest when the beam meets them square on. From here, that means:',
        '- The **atrial septum**. From the apex it lies along the beam and drops out; from here a gap is far more likely to be real.',
        '- The **RV free wall**, whose thickness is measured here.',
        '- **Pericardial fluid**, as a black stripe between the liver and the right heart.',
      ],
    },
    createQuiz({
      id: 'gas',
      title: 'How do you get past the gas?',
      paragraphs: [
        'Bright, shifting echoes with dirty shadows cover the right of the sector.',
      ],
      answer: {
        text: 'Slide towards the patient’s right',
        explanation:
          'The gas is in the stomach, on the left. Move over the liver and aim back at the heart through it.',
      },
      distractors: [
        {
          text: 'Slide towards the patient’s left',
          explanation: 'That takes you on to the stomach, where the gas is.',
        },
        {
          text: 'Slide down towards the navel',
          explanation:
            'That puts bowel under the probe, and the heart further away.',
        },
      ],
    }),
    createQuiz({
      id: 'breath',
      title: 'Which breath helps in this window?',
      answer: {
        text: 'In, and hold',
        explanation:
          'The diaphragm descends and brings the heart down towards the probe.',
      },
      distractors: [
        {
          text: 'Out, and hold',
          explanation:
            'That helps beside the sternum. Here it lifts the heart away under the ribs.',
        },
        {
          text: 'Quick panting',
          explanation:
            'The heart would swing in and out of the plane, and the abdomen would tense.',
        },
      ],
    }),
  ],
};
