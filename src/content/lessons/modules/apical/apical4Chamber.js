import { createQuiz } from '../../createQuiz';

export const APICAL_4_CHAMBER_LESSON = {
  id: 'apical-4-chamber',
  title: 'Apical 4-chamber',
  summary: 'Find the true apex and see all four chambers.',
  thumbnail: { mediaId: 'apical-4-chamber-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'position',
      kind: 'media',
      title: 'Start at the apex beat',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-apical-4-chamber' },
          { label: 'Inside', mediaId: 'scan-plane-apical-4-chamber' },
        ],
      },
      paragraphs: [
        'Feel for the apex beat, usually in the fifth space, and start a little **lower and further out**. In a woman, explain first, then scan under the breast, not through it.',
        'Point the marker to the patient’s **left**, at 2 to 3 o’clock, and aim up through the heart at the right shoulder blade.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'The heart upside down',
      picture: { mediaId: 'apical-4-chamber-still' },
      paragraphs: [
        'The apex is nearest the probe, so the ventricles are at the top and the atria at the bottom. The **left heart is on screen right**.',
        'The septum divides the image. Opposite it is the LV’s anterolateral wall. The mitral and tricuspid valves meet the two septa in a cross, the **crux**.',
      ],
    },
    {
      id: 'find-apex',
      kind: 'probeTask',
      title: 'Move from the sternum to the apex',
      paragraphs: [
        'Carry on the way that the short-axis sweep was taking you: down and out. At the apex, turn the marker to the left and tilt until both atria open.',
      ],
      targetViewId: 'apical-4-chamber',
      start: { viewId: 'psax-apical' },
    },
    {
      id: 'good-view',
      kind: 'media',
      title: 'What makes it a good one',
      picture: { viewId: 'apical-4-chamber' },
      paragraphs: [
        '- The LV apex is under the point of the sector, and the septum is upright.',
        '- The LV is long and bullet-shaped.',
        '- Both valves open fully, and both atria are seen.',
        '- There is **no aorta** in the middle.',
        'The thin centre of the atrial septum often drops out here. That alone is not a defect.',
      ],
    },
    {
      id: 'which-ventricle',
      kind: 'media',
      title: 'Know the right ventricle',
      picture: { mediaId: 'apical-4-chamber-loop' },
      paragraphs: [
        'Never name a ventricle by its size or its side of the screen. The right ventricle has:',
        '- a valve that hinges slightly **nearer the apex** than the mitral',
        '- a **moderator band** crossing near its tip',
        '- coarse ridges of muscle (**trabeculations**) and a triangular shape',
        'Normally it is no more than about two thirds as wide as the LV, and the LV forms the apex.',
      ],
    },
    createQuiz({
      id: 'marked-valve',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'apical-4-chamber-still',
        markedStructureId: 'tricuspid-valve',
      },
      answer: {
        text: 'Tricuspid valve',
        explanation:
          'It guards the triangular ventricle on screen left, and hinges a little nearer the apex than its neighbour.',
      },
      distractors: [
        {
          text: 'Mitral valve',
          explanation:
            'The mitral valve is on screen right, below the ventricle that forms the apex.',
        },
        {
          text: 'Pulmonary valve',
          explanation: 'The pulmonary valve lies far in front of this plane.',
        },
        {
          text: 'Aortic valve',
          explanation:
            'It would appear at the centre of the heart, and only if you aimed more anteriorly.',
        },
      ],
    }),
    createQuiz({
      id: 'no-atria',
      title: 'Which way should you aim?',
      paragraphs: [
        'You see both ventricles, but the atria are tiny and a narrow channel runs across behind the mitral valve.',
      ],
      answer: {
        text: 'More anteriorly',
        explanation:
          'The channel is the coronary sinus, on the back of the heart. Lower the tail to bring the beam forward into the atria.',
      },
      distractors: [
        {
          text: 'More posteriorly',
          explanation:
            'You are already behind the atria. Any further and the plane leaves the heart.',
        },
        {
          text: 'More to the left',
          explanation:
            'Rocking sideways moves the same slice across the screen, with the same small atria.',
        },
      ],
    }),
    {
      id: 'open-atria',
      kind: 'probeTask',
      title: 'Open up the atria',
      paragraphs: [
        'The beam is passing behind the atria. Aim anteriorly until they are at their largest, then rotate until both valves open fully.',
      ],
      targetViewId: 'apical-4-chamber',
      requiredMatch: 85,
      start: {
        viewId: 'apical-4-chamber',
        poseOffset: { tiltDeg: 18, rotationDeg: 12 },
      },
    },
  ],
};
