import { createQuiz } from '../../createQuiz';
import { FAULTS } from '../../faults';

export const OBLIQUE_CUTS_LESSON = {
  id: 'oblique-cuts',
  title: 'Oblique and reversed views',
  summary: 'When the plane invents disease.',
  thumbnail: { mediaId: 'fault-oblique-psax' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'geometry',
      kind: 'media',
      title: 'Slice a tube on the slant',
      picture: { illustrationId: 'oblique-cut' },
      paragraphs: [
        'Cut a tube square on and you get a circle. Cut it on the slant and you get an **oval**, longer than the true diameter, with walls that look thicker at each end.',
        'The ventricle is no different. An oblique plane can imitate dilatation, hypertrophy, or a wall that moves badly.',
      ],
    },
    {
      id: 'short-axis',
      kind: 'media',
      title: 'An egg in the short axis',
      picture: {
        options: [
          { label: 'Oblique', mediaId: 'fault-oblique-psax' },
          { label: 'True', mediaId: 'psax-papillary-still' },
        ],
      },
      paragraphs: [
        'If the ventricle is egg-shaped, or only one papillary muscle shows, suspect your plane before the patient.',
        '**Rotate** until the ring is round and the muscles match. If it stays tall, you are looking up from too low a window: move up a space.',
      ],
    },
    {
      id: 'round-the-ring',
      kind: 'probeTask',
      title: 'Make the ventricle round',
      paragraphs: [
        'Correct the rotation first, watching the shape of the ring. Then check the level: two papillary muscles and no leaflets.',
      ],
      targetViewId: 'psax-papillary',
      requiredMatch: 85,
      start: FAULTS.obliquePsax,
    },
    createQuiz({
      id: 'closed-plax',
      title: 'Which movement opens this ventricle?',
      picture: { mediaId: 'fault-oblique-plax' },
      paragraphs: [
        'This was meant to be PLAX, but the cavity closes off on the left.',
      ],
      answer: {
        text: 'Rotating',
        explanation:
          'The plane crosses the long axis at an angle and leaves through the side wall. Rotation lines the two up.',
      },
      distractors: [
        {
          text: 'Rocking',
          explanation:
            'That would move the same closed ventricle across the screen.',
        },
        {
          text: 'Pressing',
          explanation:
            'Pressure improves contact. It does not change the direction of the plane.',
        },
      ],
    }),
    {
      id: 'reversed',
      kind: 'media',
      title: 'A reversed marker',
      picture: {
        isLabelled: true,
        options: [
          { label: 'Reversed', mediaId: 'fault-reversed-marker' },
          { label: 'Correct', mediaId: 'apical-4-chamber-still' },
        ],
      },
      paragraphs: [
        'Turn the probe through 180° and the plane is the same, but left and right change places. The image is sharp, so nothing warns you.',
        'In the 4-chamber view the large LV now sits where you expect the RV, and a normal heart seems to have a dilated right side.',
      ],
    },
    createQuiz({
      id: 'prove-it',
      title: 'Which feature identifies the true RV?',
      paragraphs: [
        'You are not sure which way round a stored 4-chamber clip was taken.',
      ],
      answer: {
        text: 'Its valve hinges nearer the apex',
        explanation:
          'The tricuspid valve is normally slightly more apical than the mitral, whichever side it is drawn on.',
      },
      distractors: [
        {
          text: 'Its cavity is the smaller of the two',
          explanation:
            'Usually, but not in the very patients in whom it matters.',
        },
        {
          text: 'Its atrium is on screen left',
          explanation:
            'Only if the marker was the right way round, which is what you are trying to find out.',
        },
      ],
    }),
    {
      id: 'unreverse',
      kind: 'probeTask',
      title: 'Turn the marker the right way',
      paragraphs: [
        'The marker is pointing to the patient’s right. Turn the probe through half a circle. Never fix this with the scanner’s flip button: every later move would be backwards.',
      ],
      targetViewId: 'apical-4-chamber',
      start: FAULTS.reversedMarker,
    },
  ],
};
