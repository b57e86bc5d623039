import { createQuiz } from '../../createQuiz';

export const SUBCOSTAL_IVC_LESSON = {
  id: 'subcostal-ivc',
  title: 'Inferior vena cava',
  summary: 'Follow the vein into the right atrium.',
  thumbnail: { mediaId: 'subcostal-ivc-thumbnail' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-2025-right-heart'],
  steps: [
    {
      id: 'turn',
      kind: 'media',
      title: 'Pivot on the right atrium',
      picture: {
        options: [
          { label: 'Probe', mediaId: 'probe-position-subcostal-ivc' },
          { label: 'Inside', mediaId: 'scan-plane-subcostal-ivc' },
        ],
      },
      paragraphs: [
        'In the subcostal 4-chamber view, bring the **right atrium** to the middle of the sector. Keep it there while you rotate **anticlockwise** to 12 o’clock.',
        'Stand the probe more upright, and aim slightly to the patient’s **right**. The inferior vena cava (**IVC**) opens out behind the liver.',
      ],
    },
    {
      id: 'anatomy',
      kind: 'media',
      title: 'Prove that it is the IVC',
      picture: { viewId: 'subcostal-ivc' },
      paragraphs: [
        'A black tube is not enough. Look for all three:',
        '- It **enters the right atrium**, on screen right.',
        '- A **hepatic vein** joins it just before it does.',
        '- Its wall is thin, with liver against it, and its width changes with breathing.',
      ],
    },
    {
      id: 'turn-to-ivc',
      kind: 'probeTask',
      title: 'Turn from four chambers to the IVC',
      paragraphs: [
        'Rotate the marker to the head. Then slide and tilt in small steps, until the vein is at its widest and you can follow it into the atrium.',
      ],
      targetViewId: 'subcostal-ivc',
      start: { viewId: 'subcostal-4-chamber' },
    },
    createQuiz({
      id: 'marked-vessel',
      title: 'What is the marked structure?',
      picture: {
        mediaId: 'subcostal-ivc-still',
        markedStructureId: 'hepatic-vein',
      },
      answer: {
        text: 'Hepatic vein',
        explanation:
          'It runs through the liver with almost no visible wall and drains into the IVC just below the diaphragm.',
      },
      distractors: [
        {
          text: 'Portal vein',
          explanation:
            'Portal branches have bright walls, and never join the IVC.',
        },
        {
          text: 'Coeliac trunk',
          explanation:
            'That is an artery, which leaves the front of the aorta below the liver’s edge.',
        },
      ],
    }),
    {
      id: 'sniff',
      kind: 'media',
      title: 'Ask for a sniff',
      picture: {
        options: [
          { label: 'At rest', mediaId: 'subcostal-ivc-still' },
          { label: 'Sniff', mediaId: 'subcostal-ivc-sniff' },
        ],
      },
      paragraphs: [
        'Breathing in lowers the pressure in the chest and draws blood out of the IVC. If right atrial pressure is low, the soft vein **collapses**. If it is high, the vein stays full.',
        'A short, sharp sniff is the standard test. You will put numbers to it in the measurement module.',
      ],
    },
    createQuiz({
      id: 'false-collapse',
      title: 'Why has the vein narrowed?',
      paragraphs: [
        'During a deep breath the IVC narrows, but its walls blur and the hepatic vein vanishes.',
      ],
      answer: {
        text: 'It has slipped out of the plane',
        explanation:
          'A slice off the centre of a tube is narrower and has soft edges. Re-centre, and ask for a smaller sniff.',
      },
      distractors: [
        {
          text: 'It has collapsed, as it should',
          explanation:
            'A vein that collapses within the plane keeps sharp walls, and its landmarks stay in view.',
        },
        {
          text: 'It is squashed under the probe',
          explanation:
            'The liver shields the vein from the probe, and pressure would not blur its walls.',
        },
      ],
    }),
  ],
};
