import { createQuiz } from '../../createQuiz';

export const ARTEFACTS_LESSON = {
  id: 'artefacts',
  title: 'Common artefacts',
  summary: 'Echoes drawn where nothing is.',
  thumbnail: { illustrationId: 'reverberation' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'reverberation',
      kind: 'media',
      title: 'Reverberation',
      picture: { illustrationId: 'reverberation' },
      paragraphs: [
        'The scanner assumes that each echo made one trip. If sound bounces between a strong reflector and the probe, the second trip is drawn at **twice the depth**.',
        'The ghost moves in step with its parent, twice as far. In the ascending aorta it can imitate a dissection flap; in the left atrium, a mass.',
      ],
    },
    createQuiz({
      id: 'ghost-depth',
      title: 'Where would its reverberation appear?',
      paragraphs: ['A calcified aortic wall lies 5 cm from the probe.'],
      answer: {
        text: 'At 10 cm',
        explanation:
          'A second round trip takes twice as long, so it is drawn twice as deep.',
      },
      distractors: [
        {
          text: 'At 2.5 cm',
          explanation:
            'An extra bounce can only delay an echo, so the ghost is never nearer than its parent.',
        },
        {
          text: 'At 7.5 cm',
          explanation:
            'The sound makes the whole trip to the wall and back again, not half of it.',
        },
      ],
    }),
    {
      id: 'mirror',
      kind: 'media',
      title: 'Mirror image',
      picture: { illustrationId: 'mirror-image' },
      paragraphs: [
        'The lung behind the pericardium is an almost perfect mirror. Sound glances off it, meets the heart, and returns by the same route.',
        'The scanner assumes a straight path, and draws a **second copy beyond the mirror**. In PLAX you may see another mitral valve beating behind the heart.',
      ],
    },
    {
      id: 'side-lobe',
      kind: 'media',
      title: 'Side lobes',
      picture: { illustrationId: 'side-lobe' },
      paragraphs: [
        'A little sound leaks out to the sides of the main beam. If it hits something very bright, the echo is drawn as though it came from straight ahead.',
        'The result is a faint **arc at the same depth** as calcium, a wire or a prosthesis, passing through walls as if they were not there.',
      ],
    },
    {
      id: 'dropout',
      kind: 'media',
      title: 'Dropout and clutter',
      picture: { illustrationId: 'dropout' },
      paragraphs: [
        'A thin structure that lies **along** the beam returns little, and may vanish. From the apex that is the middle of the atrial septum, and often part of the lateral wall.',
        'The opposite happens near the probe, where chest-wall echoes leave a still **haze** over the apex. It can hide a thrombus or imitate one.',
      ],
    },
    createQuiz({
      id: 'real-or-not',
      title: 'Which finding suggests that it is real?',
      paragraphs: ['You see a possible mass at the LV apex.'],
      answer: {
        text: 'It is in the same place from two windows',
        explanation:
          'Artefacts depend on the path of the beam, so they shift or vanish when the window changes.',
      },
      distractors: [
        {
          text: 'It stays still while the wall moves through it',
          explanation:
            'That is how near-field clutter behaves. A real mass moves with the wall that holds it.',
        },
        {
          text: 'It gets brighter when you turn up the gain',
          explanation: 'Gain brightens true echoes and false ones alike.',
        },
      ],
    }),
    {
      id: 'second-window',
      kind: 'probeTask',
      title: 'Check the septum from below',
      paragraphs: [
        'The atrial septum looks thin from the apex. Settle the question as you would in life: go to the subcostal window, where the beam meets it square on.',
      ],
      targetViewId: 'subcostal-4-chamber',
      start: { viewId: 'apical-4-chamber' },
    },
  ],
};
