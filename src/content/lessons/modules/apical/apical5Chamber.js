import { createQuiz } from '../../createQuiz';

export const APICAL_5_CHAMBER_LESSON = {
  id: 'apical-5-chamber',
  title: 'Apical 5-chamber',
  summary: 'A small tilt brings in the outflow tract.',
  thumbnail: { mediaId: 'apical-5-chamber-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2002-doppler'],
  steps: [
    {
      id: 'aim',
      kind: 'media',
      title: 'Lower the tail a little',
      picture: {
        options: [
          { label: '4-chamber', mediaId: 'scan-plane-apical-4-chamber' },
          { label: '5-chamber', mediaId: 'scan-plane-apical-5-chamber' },
        ],
      },
      paragraphs: [
        'The aortic valve sits just in front of the crux. From the 4-chamber view, lower the tail so that the beam swings **anteriorly**, towards the breastbone.',
        'It takes only 10 to 15°. The probe stays on the same spot.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'The fifth “chamber” is the aorta',
      picture: { viewId: 'apical-5-chamber' },
      paragraphs: [
        'The **left ventricular outflow tract (LVOT)** opens between the septum and the anterior mitral leaflet. It leads to the **aortic valve** and root, where the crux used to be.',
        'The atria shrink and the tricuspid valve may go. That is the price of the tilt, and it does not matter.',
      ],
    },
    {
      id: 'tilt-anteriorly',
      kind: 'probeTask',
      title: 'Tilt to open the outflow tract',
      paragraphs: [
        'Watch the centre of the heart as you tilt, a degree or two at a time. When a channel opens there with a valve in it, a touch of anticlockwise rotation lengthens it.',
      ],
      targetViewId: 'apical-5-chamber',
      start: { viewId: 'apical-4-chamber' },
    },
    createQuiz({
      id: 'marked-channel',
      title: 'What is the marked structure?',
      picture: { mediaId: 'apical-5-chamber-still', markedStructureId: 'lvot' },
      answer: {
        text: 'LV outflow tract',
        explanation:
          'It is the funnel between the septum and the anterior mitral leaflet, on the ventricular side of the aortic valve.',
      },
      distractors: [
        {
          text: 'RV outflow tract',
          explanation:
            'That lies further forward still, and is not seen in this plane.',
        },
        {
          text: 'Ascending aorta',
          explanation:
            'The aorta begins beyond the valve, deeper in the sector. The ring is on the near side.',
        },
      ],
    }),
    {
      id: 'why',
      kind: 'media',
      title: 'It exists for Doppler',
      picture: { illustrationId: 'doppler-angle' },
      paragraphs: [
        'Doppler measures only the part of the flow that runs **along the beam**. In PLAX, blood leaves the ventricle across the beam and hardly registers.',
        'From the apex it runs almost straight away from you. The volume of each beat, and the pressure drop across a narrowed aortic valve, are worked out from here.',
      ],
    },
    createQuiz({
      id: 'not-for',
      title: 'Which of these should not be done here?',
      answer: {
        text: 'Tracing the left atrium',
        explanation:
          'The tilted plane clips the front of the atrium and makes it look small. Go back to the 4-chamber view.',
      },
      distractors: [
        {
          text: 'Recording the LVOT velocity',
          explanation:
            'That is what the view is for: the outflow tract lies along the beam.',
        },
        {
          text: 'Looking for aortic regurgitation',
          explanation:
            'The jet comes straight back towards the probe, so colour shows it well from here.',
        },
      ],
    }),
    {
      id: 'too-far',
      kind: 'probeTask',
      title: 'Come back from too far forward',
      paragraphs: [
        'Overshooting is the usual mistake: the plane has passed in front of the aortic valve. Raise the tail until the outflow tract and the valve are both in view.',
      ],
      targetViewId: 'apical-5-chamber',
      requiredMatch: 85,
      start: { viewId: 'apical-5-chamber', poseOffset: { tiltDeg: -17 } },
    },
  ],
};
