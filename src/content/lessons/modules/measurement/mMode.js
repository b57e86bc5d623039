import { createQuiz } from '../../createQuiz';

export const M_MODE_LESSON = {
  id: 'm-mode',
  title: 'Reading M-mode',
  summary: 'One line of the image, drawn against time.',
  thumbnail: { mediaId: 'm-mode-mitral' },
  sourceIds: ['ase-2019-comprehensive-tte', 'ase-eacvi-2015-chamber'],
  steps: [
    {
      id: 'one-line',
      kind: 'media',
      title: 'Down is depth, across is time',
      picture: { mediaId: 'm-mode-lv', clinicalMediaId: 'm_mode_plax_lv' },
      paragraphs: [
        'In **M-mode** the scanner listens along a single line, the cursor, a thousand or more times a second. Still things draw flat lines, and moving things draw waves.',
        'This cursor crosses the LV in PLAX. The **septum** is the upper band and the **posterior wall** the lower. They thicken and close on each other after every QRS.',
      ],
    },
    {
      id: 'mitral',
      kind: 'media',
      title: 'The mitral valve draws an M',
      picture: { mediaId: 'm-mode-mitral' },
      paragraphs: [
        'Move the cursor to the leaflet tips. The anterior leaflet flies up towards the septum in early filling (**E**), drifts half shut, and opens again with the atrium (**A**). The posterior leaflet mirrors it.',
        'The gap from the E peak to the septum widens when the ventricle is large and weak.',
      ],
      referenceIds: ['epss'],
    },
    createQuiz({
      id: 'flat-top',
      title: 'Why has the M become a plateau?',
      picture: { mediaId: 'm-mode-mitral-stenosis' },
      paragraphs: ['The cursor is at the same level, in another patient.'],
      answer: {
        text: 'The mitral valve is narrowed',
        explanation:
          'The atrium cannot empty, so its pressure holds the thickened leaflets open throughout diastole. This is mitral stenosis.',
      },
      distractors: [
        {
          text: 'The sweep speed is too slow',
          explanation:
            'A slow sweep squeezes more beats on to the screen, but each keeps its two peaks.',
        },
        {
          text: 'The ventricle pumps weakly',
          explanation:
            'Low flow gives two small peaks, far from the septum. It does not thicken the leaflets or hold them open.',
        },
      ],
    }),
    {
      id: 'aortic',
      kind: 'media',
      title: 'The aortic valve draws a box',
      picture: { mediaId: 'm-mode-aortic' },
      paragraphs: [
        'The two walls of the root move together, forwards in systole. Between them the cusps spring apart, stay open and snap shut: a **box**, as long as ejection lasts.',
        'The **left atrium** is the space behind. It is deepest at the end of the box, when the root is furthest forward.',
      ],
    },
    {
      id: 'measure-atrium',
      kind: 'measurementTask',
      title: 'Measure the atrium on M-mode',
      paragraphs: [
        'Choose M-mode and steer the cursor through the aortic valve. Freeze, and measure straight down from the back of the root to the back of the atrium, just as the box closes.',
      ],
      measurementId: 'laDiameter',
      targetViewId: 'plax',
    },
    {
      id: 'old-habits',
      kind: 'text',
      title: 'A number to distrust',
      paragraphs: [
        'Many scanners turn two M-mode diameters into an ejection fraction without being asked. The **Teichholz** formula assumes a normal shape and even contraction, so guidelines no longer recommend it. Recognise it on a report, and trace the ventricle instead.',
      ],
      example: {
        calculatorId: 'lv-ejection-fraction-teichholz',
        values: { lvidd: 4.8, lvids: 3.1 },
      },
    },
    createQuiz({
      id: 'best-use',
      title: 'When is M-mode better than 2D?',
      answer: {
        text: 'For timing a brief movement',
        explanation:
          'It samples far faster than 2D, so it shows exactly when a wall buckles or a valve shuts.',
      },
      distractors: [
        {
          text: 'For sizing a ventricle that slopes',
          explanation:
            'The cursor always starts at the probe, so it cuts a sloping ventricle obliquely and overestimates it.',
        },
        {
          text: 'For finding an infarct',
          explanation:
            'One line samples two spots of muscle and misses all the rest.',
        },
      ],
    }),
  ],
};
