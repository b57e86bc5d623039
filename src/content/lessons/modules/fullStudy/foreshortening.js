import { createQuiz } from '../../createQuiz';
import { FAULTS } from '../../faults';

export const FORESHORTENING_LESSON = {
  id: 'foreshortening',
  title: 'Foreshortening',
  summary: 'The apical fault that looks like a good image.',
  thumbnail: { mediaId: 'fault-foreshortened' },
  sourceIds: ['ase-eacvi-2015-chamber', 'ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'geometry',
      kind: 'media',
      title: 'Missing the tip',
      picture: { illustrationId: 'foreshortening' },
      paragraphs: [
        'From a rib space too high you can still aim through both valves and see four chambers. But the plane enters through the **side** of the ventricle, and the true apex lies outside it.',
        'What looks like the apex is a slanting cut through the wall. The ventricle is **foreshortened**.',
      ],
    },
    {
      id: 'signs',
      kind: 'media',
      title: 'Three signs',
      picture: {
        options: [
          { label: 'Foreshortened', mediaId: 'fault-foreshortened' },
          { label: 'True apex', mediaId: 'apical-4-chamber-still' },
        ],
      },
      paragraphs: [
        '- The ventricle is short and **round**, like a ball, when it should be a bullet.',
        '- The “apex” is **thick**. The true apex is the thinnest part of the wall.',
        '- It **moves towards the base** in systole. The true apex stays almost still while the base comes up to it.',
      ],
    },
    createQuiz({
      id: 'spot-it',
      title: 'Where should the probe go next?',
      picture: { mediaId: 'fault-foreshortened' },
      answer: {
        text: 'Down and outwards',
        explanation:
          'The ventricle is short, with a blunt, thick cap. The true apex is a space lower and more lateral.',
      },
      distractors: [
        {
          text: 'Up and inwards',
          explanation:
            'That heads for the parasternal window, and the ventricle would become rounder still.',
        },
        {
          text: 'Nowhere: just rotate it',
          explanation:
            'Every plane from this spot enters through the wall. No angle makes up for the wrong window.',
        },
      ],
    }),
    {
      id: 'find-true-apex',
      kind: 'probeTask',
      title: 'Move down to the true apex',
      paragraphs: [
        'Slide down and outwards, then lower the tail to find the atria again. The right window is the one that gives the **longest** ventricle, even if it is not the brightest.',
      ],
      targetViewId: 'apical-4-chamber',
      requiredMatch: 85,
      start: FAULTS.foreshortened,
    },
    {
      id: 'cost',
      kind: 'text',
      title: 'Why it matters',
      paragraphs: [
        'A foreshortened ventricle measures **too small**. Because the false apex squeezes inwards, ejection fraction often comes out **too high**.',
        'Worse, the real apex has not been examined. That is where an anterior infarct leaves its scar, where clot (**thrombus**) forms, and where apical hypertrophy hides.',
        'Make it a habit: when you have a good apical view, try one space lower anyway.',
      ],
    },
    createQuiz({
      id: 'two-lengths',
      title: 'Which view should you repeat?',
      paragraphs: [
        'The left ventricle measures 9.0 cm long in the 4-chamber view and 7.4 cm in the 2-chamber view.',
      ],
      answer: {
        text: 'The 2-chamber view',
        explanation:
          'Both views share one long axis, and a bad plane can only shorten it. The shorter one has missed the apex.',
      },
      distractors: [
        {
          text: 'The 4-chamber view',
          explanation:
            'No plane can make the ventricle longer than it is, so the longer figure is nearer the truth.',
        },
        {
          text: 'Neither: average them',
          explanation:
            'A difference this large is an error, and averaging keeps half of it.',
        },
      ],
    }),
  ],
};
