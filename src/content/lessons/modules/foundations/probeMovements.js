import { createQuiz } from '../../createQuiz';

export const PROBE_MOVEMENTS_LESSON = {
  id: 'probe-movements',
  title: 'The four movements',
  summary: 'Slide, rotate, tilt and rock, one at a time.',
  thumbnail: { illustrationId: 'probe-movements' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'four-movements',
      kind: 'media',
      title: 'Every move has a name',
      picture: { illustrationId: 'probe-movements' },
      paragraphs: [
        '- **Slide:** move to a new spot on the skin.',
        '- **Rotate:** twist on the spot, like a key.',
        '- **Tilt:** lean at right angles to the marker, to sweep into a new plane.',
        '- **Rock:** lean towards or away from the marker, within the same plane.',
        'Make **one** at a time. Two at once, and you cannot tell which one helped.',
      ],
    },
    {
      id: 'slide',
      kind: 'probeTask',
      title: 'Slide to the window',
      paragraphs: [
        'Sliding finds the window. The probe is one rib space too low: drag it towards the head, and watch the aortic valve come into the plane.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { x: 5, y: -24 } },
    },
    {
      id: 'tail',
      kind: 'media',
      title: 'The beam goes opposite to the tail',
      picture: { illustrationId: 'tail-and-beam' },
      paragraphs: [
        'The probe pivots on the skin like a see-saw. Lower the **tail**, the cable end, and the beam swings up towards the head.',
        '“Tilt up” is therefore ambiguous. Sonographers say where to **aim**: at the right hip, at the left shoulder, anteriorly. In this app, “tilt towards” always names where the **beam** goes.',
      ],
    },
    createQuiz({
      id: 'aim',
      title: 'Which way does the tail go?',
      paragraphs: ['You are asked to aim the beam at the patient’s right hip.'],
      answer: {
        text: 'Towards the left shoulder',
        explanation:
          'Tail and beam lie on one line through the skin, so the tail goes diagonally opposite to the target.',
      },
      distractors: [
        {
          text: 'Towards the right hip',
          explanation:
            'That would aim the beam at the left shoulder, the opposite of what was asked.',
        },
        {
          text: 'Towards the right shoulder',
          explanation:
            'That would aim the beam at the left hip: towards the feet, but on the wrong side.',
        },
      ],
    }),
    {
      id: 'tilt',
      kind: 'probeTask',
      title: 'Tilt through the heart',
      paragraphs: [
        'The plane is passing beside the aortic and mitral valves. Change only the tilt, and watch structures enter and leave the slice until both valves appear.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { tiltDeg: 28 } },
    },
    createQuiz({
      id: 'centre',
      title: 'Which move centres the image?',
      paragraphs: [
        'All the right structures are in view, but they sit at one edge of the sector.',
      ],
      answer: {
        text: 'Rock',
        explanation:
          'Rocking swings the sector within its own plane, so the same slice moves across the screen.',
      },
      distractors: [
        {
          text: 'Tilt',
          explanation:
            'Tilting moves to a different plane. You would lose the structures that you have just found.',
        },
        {
          text: 'Rotate',
          explanation:
            'Rotating pivots the plane about its centre line, and structures at the edge are the first to go.',
        },
      ],
    }),
    {
      id: 'rotate',
      kind: 'probeTask',
      title: 'Rotate to open the ventricle',
      paragraphs: [
        'The plane crosses the ventricle at an angle, so the cavity looks short and closed. Rotate clockwise until it opens out to its full length.',
      ],
      targetViewId: 'plax',
      start: { viewId: 'plax', poseOffset: { rotationDeg: -40 } },
    },
  ],
};
