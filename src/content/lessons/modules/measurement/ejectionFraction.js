import { createQuiz } from '../../createQuiz';

export const EJECTION_FRACTION_LESSON = {
  id: 'ejection-fraction',
  title: 'Ejection fraction',
  summary: 'Trace the ventricle, and let the disks do the rest.',
  thumbnail: { illustrationId: 'method-of-disks' },
  sourceIds: ['ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'disks',
      kind: 'media',
      title: 'A stack of coins',
      picture: { illustrationId: 'method-of-disks' },
      paragraphs: [
        'You trace the cavity; the scanner slices it into 20 disks and adds up their volumes. This is the **method of disks**, or Simpson’s method.',
        'One view has to assume that each disk is round. The **biplane** method takes its second diameter from the 2-chamber view, and is the standard.',
      ],
    },
    {
      id: 'frames',
      kind: 'media',
      title: 'Choose the two frames',
      picture: {
        options: [
          { label: 'End-diastole', mediaId: 'apical-4-chamber-still' },
          { label: 'End-systole', mediaId: 'apical-4-chamber-end-systole' },
        ],
      },
      paragraphs: [
        'Reduce the depth until the ventricle fills the sector, and make sure that it is not foreshortened.',
        'Trace the **largest** cavity, just after the mitral valve closes, and the **smallest**, before it opens again. Go from one mitral hinge, around the apex, to the other. A straight line closes the base.',
      ],
    },
    createQuiz({
      id: 'papillary',
      title: 'What do you do at a papillary muscle?',
      answer: {
        text: 'Trace behind it, leaving it in the cavity',
        explanation:
          'By convention, papillary muscles and trabeculations count as cavity. Follow the smooth, compact wall.',
      },
      distractors: [
        {
          text: 'Trace around it, leaving it in the wall',
          explanation:
            'That shrinks the volume, and no longer matches the way that the normal ranges were made.',
        },
        {
          text: 'Include it in systole but not in diastole',
          explanation:
            'Changing the rule between frames builds an error straight into the ejection fraction.',
        },
      ],
    }),
    {
      id: 'trace-diastole',
      kind: 'measurementTask',
      title: 'Trace the LV at end-diastole',
      paragraphs: [
        'Freeze at end-diastole. Trace the inner border from one mitral hinge to the other, right up into the apex.',
      ],
      measurementId: 'endDiastolicVolume',
      targetViewId: 'apical-4-chamber',
    },
    {
      id: 'trace-systole',
      kind: 'measurementTask',
      title: 'Trace the LV at end-systole',
      paragraphs: [
        'Now step to end-systole and trace again. The hinges have moved towards the apex, while the apex has hardly moved.',
      ],
      measurementId: 'endSystolicVolume',
      targetViewId: 'apical-4-chamber',
    },
    {
      id: 'result',
      kind: 'text',
      title: 'The share that leaves',
      paragraphs: [
        'Ejection fraction (**EF**) is the volume ejected, as a share of the volume at the start. Two careful operators can differ by five points or more, so check the number against your eye.',
      ],
      example: {
        calculatorId: 'lv-ejection-fraction',
        values: { endDiastolicVolume: 120, endSystolicVolume: 48 },
      },
      referenceIds: ['lv-ejection-fraction', 'lv-end-diastolic-volume-index'],
    },
    createQuiz({
      id: 'poor-border',
      title: 'What is the best next step?',
      paragraphs: [
        'Three neighbouring segments of the wall cannot be seen in the apical views, whatever you try.',
      ],
      answer: {
        text: 'Repeat the views with contrast',
        explanation:
          'An injected ultrasound contrast agent fills the cavity and shows its border. It is advised when two or more neighbouring segments are not seen, and is given by trained staff.',
      },
      distractors: [
        {
          text: 'Trace where the wall ought to be',
          explanation:
            'A guessed border gives a precise-looking number with nothing behind it.',
        },
        {
          text: 'Calculate EF from the PLAX diameters',
          explanation:
            'That assumes a normal shape and even contraction, and is no longer recommended.',
        },
      ],
    }),
  ],
};
