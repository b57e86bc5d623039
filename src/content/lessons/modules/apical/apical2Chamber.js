import { createQuiz } from '../../createQuiz';

export const APICAL_2_CHAMBER_LESSON = {
  id: 'apical-2-chamber',
  title: 'Apical 2-chamber',
  summary: 'Rotate until the right heart has gone.',
  thumbnail: { mediaId: 'apical-2-chamber-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'planes',
      kind: 'media',
      title: 'Three planes on one axis',
      picture: {
        options: [
          { label: 'Planes', illustrationId: 'apical-planes' },
          { label: 'Probe', mediaId: 'probe-position-apical-2-chamber' },
          { label: 'Inside', mediaId: 'scan-plane-apical-2-chamber' },
        ],
      },
      paragraphs: [
        'Seen from the apex, the ventricle is a ring. The 4-chamber plane crosses only two of its six walls.',
        'Rotate about **60° anticlockwise** and you cross two more: the **anterior** and **inferior** walls. That is the 2-chamber view, with the marker near 12 o’clock.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Left ventricle, left atrium, nothing else',
      picture: { viewId: 'apical-2-chamber' },
      paragraphs: [
        'The **anterior wall** is on screen right, the marker’s side. The **inferior wall** is on the left.',
        'The left atrial appendage may show as a small pouch below the anterior wall, and the coronary sinus as a dot in the groove on the inferior side.',
      ],
    },
    {
      id: 'rotate-to-two',
      kind: 'probeTask',
      title: 'Rotate to the 2-chamber view',
      paragraphs: [
        'Keep the apex at the top and the mitral valve in the middle, as if they were on a skewer. Turn anticlockwise until the right ventricle and atrium have gone.',
      ],
      targetViewId: 'apical-2-chamber',
      start: { viewId: 'apical-4-chamber' },
    },
    createQuiz({
      id: 'marked-wall',
      title: 'Which wall is marked?',
      picture: {
        mediaId: 'apical-2-chamber-still',
        markedStructureId: 'inferior-wall',
      },
      answer: {
        text: 'Inferior',
        explanation:
          'It is on the side away from the marker, lying on the diaphragm. The right coronary artery usually supplies it.',
      },
      distractors: [
        {
          text: 'Anterior',
          explanation:
            'The marker points towards the head, so the anterior wall is on screen right.',
        },
        {
          text: 'Inferoseptal',
          explanation:
            'That is the wall on screen left in the 4-chamber view, with the right ventricle beyond it.',
        },
        {
          text: 'Anterolateral',
          explanation:
            'That is the wall on screen right in the 4-chamber view.',
        },
      ],
    }),
    {
      id: 'keep-length',
      kind: 'media',
      title: 'Keep the length as you turn',
      picture: {
        options: [
          { label: '2-chamber', mediaId: 'apical-2-chamber-still' },
          { label: '4-chamber', mediaId: 'apical-4-chamber-still' },
        ],
      },
      paragraphs: [
        'The probe’s face is oblong. Turned across the ribs it fits the space less well, and tends to ride up on to the side of the apex.',
        'Compare the ventricle’s length with the 4-chamber view. They should agree to within about **10%**, because the two are combined for **ejection fraction**, the share of its blood that the ventricle pumps out in a beat.',
        'If the anterior wall is lost in lung, try a small breath in or out, and hold.',
      ],
    },
    createQuiz({
      id: 'aorta-appears',
      title: 'What has happened?',
      paragraphs: [
        'As you rotate, the right heart disappears. Then a valve and a vessel open on screen right.',
      ],
      answer: {
        text: 'You have rotated too far',
        explanation:
          'That is the aortic valve, and you are arriving at the 3-chamber view. Come back clockwise.',
      },
      distractors: [
        {
          text: 'You have not rotated enough',
          explanation:
            'Too little rotation leaves a sliver of right ventricle on screen left.',
        },
        {
          text: 'You have slid off the apex',
          explanation:
            'Sliding shortens and rounds the ventricle. It does not bring in the aorta on that side.',
        },
      ],
    }),
    {
      id: 'lose-the-rv',
      kind: 'probeTask',
      title: 'Lose the last of the RV',
      paragraphs: [
        'This turn stopped early, and the probe has crept upwards. Finish the rotation, then slide back to the apex.',
      ],
      targetViewId: 'apical-2-chamber',
      requiredMatch: 85,
      start: {
        viewId: 'apical-2-chamber',
        poseOffset: { rotationDeg: 28, x: -4, y: 5 },
      },
    },
  ],
};
