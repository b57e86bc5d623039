import { createQuiz } from '../../createQuiz';

export const PLAX_LESSON = {
  id: 'plax',
  title: 'Parasternal long axis',
  summary: 'The first view of every study.',
  thumbnail: { mediaId: 'plax-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'position',
      kind: 'media',
      title: 'Start beside the sternum',
      picture: { mediaId: 'probe-position-plax' },
      paragraphs: [
        'With the patient on their left side, put the probe in the **third or fourth rib space**, close against the left edge of the sternum. Point the marker, shown by the arrowhead, at the **right shoulder**.',
        'Try a space above and a space below before you settle. Choose the brightest window first; tidy the anatomy afterwards.',
      ],
    },
    {
      id: 'plane',
      kind: 'media',
      title: 'Cut from base to apex',
      picture: { mediaId: 'scan-plane-plax' },
      paragraphs: [
        'The heart’s long axis runs from the right shoulder towards the left hip. The parasternal long axis (**PLAX**) lays the scan plane along it, through the middle of both the aortic and the mitral valve.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Read it from the top down',
      picture: { mediaId: 'plax-still' },
      paragraphs: [
        'First the **right ventricle**, then the **septum**, the **left ventricle** and its inferolateral (posterior) wall, edged by bright pericardium.',
        'On the right, the septum runs into the front wall of the **aorta**, and the anterior mitral leaflet into its back wall. The **left atrium** lies beneath, with the descending aorta as a circle behind it.',
      ],
    },
    createQuiz({
      id: 'marked-chamber',
      title: 'What is the marked structure?',
      picture: { mediaId: 'plax-still', markedStructureId: 'left-atrium' },
      answer: {
        text: 'Left atrium',
        explanation:
          'It lies behind the aortic root and empties through the mitral valve into the LV.',
      },
      distractors: [
        {
          text: 'Right atrium',
          explanation:
            'The right atrium is not in this plane. You have to tilt towards the right hip to see it.',
        },
        {
          text: 'Aortic root',
          explanation:
            'The root is one layer nearer the probe, with the aortic cusps inside it.',
        },
        {
          text: 'Descending aorta',
          explanation:
            'That is the smaller circle deeper still, outside the pericardium.',
        },
      ],
    }),
    {
      id: 'good-plax',
      kind: 'media',
      title: 'What makes it a good one',
      picture: { viewId: 'plax' },
      paragraphs: [
        '- The septum and posterior wall are parallel, and close to horizontal.',
        '- Both valves open in the same plane.',
        '- The **apex is not seen**. A rounded end on the left is a slice through the side wall.',
        'As a rough check, the RV, aorta and left atrium are each about the same width.',
      ],
    },
    {
      id: 'find-plax',
      kind: 'probeTask',
      title: 'Find the long axis',
      paragraphs: [
        'The probe is near the window with its marker at 12 o’clock. Slide to the brightest spot, rotate towards the right shoulder, then tilt until both valves appear.',
      ],
      targetViewId: 'plax',
      start: {},
    },
    createQuiz({
      id: 'steep',
      title: 'What should you change?',
      paragraphs: [
        'The ventricle slopes steeply, with its apex pointing up towards the top left of the sector.',
      ],
      answer: {
        text: 'Move up one rib space',
        explanation:
          'A low window is near the apex and looks along the ventricle. From higher up the beam meets the walls square on.',
      },
      distractors: [
        {
          text: 'Move down one rib space',
          explanation:
            'That brings you nearer still to the apex, and the ventricle will stand up further.',
        },
        {
          text: 'Rotate 90° clockwise',
          explanation:
            'That leaves the long axis altogether and gives you a short-axis view.',
        },
      ],
    }),
    {
      id: 'fix-plax',
      kind: 'probeTask',
      title: 'Recover it from too far out',
      paragraphs: [
        'Beginners drift away from the sternum and on to the lung. Come back medially, then rotate to open the ventricle.',
      ],
      targetViewId: 'plax',
      requiredMatch: 85,
      start: { viewId: 'plax', poseOffset: { x: 18, y: -6, rotationDeg: 15 } },
    },
  ],
};
