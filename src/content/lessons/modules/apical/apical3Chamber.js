import { createQuiz } from '../../createQuiz';

export const APICAL_3_CHAMBER_LESSON = {
  id: 'apical-3-chamber',
  title: 'Apical 3-chamber',
  summary: 'The long axis again, seen from the apex.',
  thumbnail: { mediaId: 'apical-3-chamber-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'position',
      kind: 'media',
      title: 'Keep turning',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-apical-3-chamber' },
          { label: 'Inside', mediaId: 'scan-plane-apical-3-chamber' },
        ],
      },
      paragraphs: [
        'From the 2-chamber view, rotate about another **60° anticlockwise**. The marker ends up towards the right shoulder, between 10 and 11 o’clock.',
        'You have used that marker position before. This is the PLAX plane, entered from its end, and is also called the **apical long axis**.',
      ],
    },
    {
      id: 'same-plane',
      kind: 'media',
      title: 'PLAX stood on end',
      picture: {
        isLabelled: true,
        options: [
          { label: 'From the apex', mediaId: 'apical-3-chamber-still' },
          { label: 'From the sternum', mediaId: 'plax-still' },
        ],
      },
      paragraphs: [
        'The structures are the same: left ventricle, left atrium, both valves and the aortic root. The **anteroseptal** wall leads to the aorta on screen right. The **inferolateral** wall is on the left.',
        'You gain two things over PLAX: the true apex, and an outflow tract that lies along the beam.',
      ],
    },
    {
      id: 'rotate-to-three',
      kind: 'probeTask',
      title: 'Rotate to the 3-chamber view',
      paragraphs: [
        'Turn anticlockwise, past 12 o’clock, until the aortic valve opens on screen right. Adjust the tilt to keep the mitral valve in view with it.',
      ],
      targetViewId: 'apical-3-chamber',
      start: { viewId: 'apical-2-chamber' },
    },
    {
      id: 'in-and-out',
      kind: 'media',
      title: 'In one side, out the other',
      picture: { viewId: 'apical-3-chamber' },
      paragraphs: [
        'Blood enters along the inferolateral wall, turns at the apex and leaves along the septum. Only the **anterior mitral leaflet** separates the two streams.',
        'That makes this the view for seeing the leaflet drawn into the outflow tract when the septum is abnormally thick (hypertrophic cardiomyopathy), and a second chance to line up on an aortic jet.',
      ],
    },
    createQuiz({
      id: 'marked-wall',
      title: 'Which wall is marked?',
      picture: {
        mediaId: 'apical-3-chamber-still',
        markedStructureId: 'posterior-wall',
      },
      answer: {
        text: 'Inferolateral',
        explanation:
          'It faces the septum across the cavity. In PLAX you know it as the posterior wall.',
      },
      distractors: [
        {
          text: 'Anteroseptal',
          explanation:
            'That is the wall on screen right, which runs into the aortic root.',
        },
        {
          text: 'Inferior',
          explanation:
            'The inferior wall was here in the 2-chamber view, 60° ago.',
        },
      ],
    }),
    createQuiz({
      id: 'which-view',
      title: 'Which view is this?',
      picture: { mediaId: 'apical-2-chamber-still' },
      answer: {
        text: 'Apical 2-chamber',
        explanation:
          'One ventricle and one atrium, with no aorta and no right heart.',
      },
      distractors: [
        {
          text: 'Apical 3-chamber',
          explanation:
            'You would see the aortic valve and root leaving the ventricle on screen right.',
        },
        {
          text: 'Apical 4-chamber',
          explanation:
            'You would see the right ventricle and atrium on screen left.',
        },
      ],
    }),
    {
      id: 'back-to-four',
      kind: 'probeTask',
      title: 'Unwind to the 4-chamber view',
      paragraphs: [
        'Turn clockwise through about 120°, naming the pair of walls at each stop. Between them the three views show all six.',
      ],
      targetViewId: 'apical-4-chamber',
      start: { viewId: 'apical-3-chamber' },
    },
  ],
};
