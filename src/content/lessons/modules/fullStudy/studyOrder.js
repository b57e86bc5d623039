import { createQuiz } from '../../createQuiz';

export const STUDY_ORDER_LESSON = {
  id: 'study-order',
  title: 'The order of a full study',
  summary: 'What to record in each view, every time.',
  thumbnail: { illustrationId: 'windows' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'route',
      kind: 'media',
      title: 'The same route every time',
      picture: { illustrationId: 'windows' },
      paragraphs: [
        '**Parasternal, apical, subcostal, suprasternal.** A fixed order means that an exciting finding cannot make you forget the rest, and the patient turns only once.',
        'First check identity and the question being asked. Enter height, weight and blood pressure, and get a clean ECG. Average three beats for a measurement, and at least five if the rhythm is irregular.',
        'In each view go **2D, colour, then spectral Doppler**: pulsed wave (PW) and continuous wave (CW). The next two modules teach these, and the measurements.',
      ],
    },
    {
      id: 'parasternal',
      kind: 'media',
      title: '1. Parasternal',
      picture: { mediaId: 'probe-position-plax' },
      paragraphs: [
        '- **PLAX:** one deep loop, then LV size and walls. Zoom for the LVOT and root. Colour on both valves.',
        '- **RV inflow:** colour, and CW of any tricuspid leak.',
        '- **RV outflow:** colour, PW and CW.',
        '- **PSAX aortic:** cusps, and colour on all three valves.',
        '- **PSAX mitral, papillary, apical:** a loop of each.',
      ],
    },
    {
      id: 'apical',
      kind: 'media',
      title: '2. Apical',
      picture: { mediaId: 'probe-position-apical-4-chamber' },
      paragraphs: [
        '- **4-chamber:** loops for LV and LA volume. Mitral colour, PW inflow, and tissue Doppler of the annulus.',
        '- **RV-focused:** RV size, movement of the annulus (TAPSE), tricuspid colour and CW.',
        '- **5-chamber:** colour, PW in the LVOT, CW through the aortic valve.',
        '- **2-chamber:** LV and LA volume again.',
        '- **3-chamber:** walls, and colour on both valves.',
      ],
    },
    {
      id: 'change-window',
      kind: 'probeTask',
      title: 'Change window without a pause',
      paragraphs: [
        'You have finished beside the sternum. Before you move, say to yourself where the probe goes, where the marker points and where you will aim. Then do it.',
      ],
      targetViewId: 'apical-4-chamber',
      start: { viewId: 'psax-papillary' },
    },
    {
      id: 'last-windows',
      kind: 'media',
      title: '3 and 4. Below and above',
      picture: { mediaId: 'probe-position-subcostal-4-chamber' },
      paragraphs: [
        'Turn the patient on to their back.',
        '- **Subcostal 4-chamber:** pericardium, RV wall, and colour on the atrial septum.',
        '- **IVC:** a long loop with a sniff, and hepatic vein flow.',
        '- **Abdominal aorta:** its size.',
        '- **Arch:** 2D, colour, and Doppler of the descending aorta.',
      ],
    },
    createQuiz({
      id: 'irregular',
      title: 'How many beats do you measure?',
      paragraphs: ['The patient is in atrial fibrillation.'],
      answer: {
        text: 'Five or more, averaged',
        explanation:
          'Filling changes with every beat, so it takes more of them to give a typical value.',
      },
      distractors: [
        {
          text: 'Two or three, averaged',
          explanation:
            'Three will do in sinus rhythm. Here they could all be unusually long or short.',
        },
        {
          text: 'One: the largest of all',
          explanation:
            'The largest beat follows the longest pause and flatters the heart.',
        },
      ],
    }),
    createQuiz({
      id: 'urgent',
      title: 'What do you do now?',
      paragraphs: [
        'In your first view you find a large pericardial effusion: fluid around the heart. The patient is clammy and breathless.',
      ],
      answer: {
        text: 'Call for senior help at once',
        explanation:
          'A finding that may be life-threatening comes before the protocol. Stay with the patient, and keep scanning while help comes.',
      },
      distractors: [
        {
          text: 'Finish the study, then report it',
          explanation:
            'A full study takes over half an hour, which this patient may not have.',
        },
        {
          text: 'Rebook them with a senior colleague',
          explanation:
            'They must not leave. The fluid may be compressing the heart, which is called tamponade.',
        },
      ],
    }),
    {
      id: 'last-move',
      kind: 'probeTask',
      title: 'Finish at the notch',
      paragraphs: [
        'The arch is the view most often forgotten. Take the probe from the abdomen to the suprasternal notch and complete the study.',
      ],
      targetViewId: 'suprasternal',
      start: { viewId: 'abdominal-aorta' },
    },
  ],
};
