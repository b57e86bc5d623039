import { createQuiz } from '../../createQuiz';

export const LV_SIZE_LESSON = {
  id: 'lv-size',
  title: 'LV size and walls',
  summary: 'Three lines in PLAX, on the right frame.',
  thumbnail: { mediaId: 'plax-thumbnail' },
  sourceIds: ['ase-eacvi-2015-chamber', 'devereux-1986'],
  steps: [
    {
      id: 'diastole',
      kind: 'media',
      title: 'One line at end-diastole',
      picture: {
        mediaId: 'plax-still',
        lengthIds: ['septum', 'lvidd', 'posteriorWall'],
      },
      paragraphs: [
        'Freeze PLAX and scroll to the first frame after the **mitral valve closes**.',
        'Measure at the level of the leaflet tips, at **right angles to the long axis**: septum, cavity (**LVIDd**) and posterior wall, all on one line. Each calliper sits where muscle meets blood, or where it meets pericardium.',
      ],
      referenceIds: ['lv-end-diastolic-diameter', 'lv-septal-thickness'],
    },
    {
      id: 'measure-lvidd',
      kind: 'measurementTask',
      title: 'Measure the LV in diastole',
      paragraphs: [
        'Freeze, step to end-diastole, and measure from the septum to the posterior wall at the mitral leaflet tips. Follow the ventricle’s axis, not the edge of the screen.',
      ],
      measurementId: 'lvidd',
      targetViewId: 'plax',
    },
    createQuiz({
      id: 'thick-septum',
      title: 'What most likely went wrong?',
      paragraphs: [
        'In a healthy young adult you measure a septum half as thick again as the posterior wall.',
      ],
      answer: {
        text: 'You included a band of RV muscle',
        explanation:
          'Trabeculations run along the right side of the septum. Play the loop: a gap opens between them and the true wall.',
      },
      distractors: [
        {
          text: 'You included the mitral chordae',
          explanation:
            'Chordae lie against the posterior wall, so they would thicken that measurement instead.',
        },
        {
          text: 'You measured late in systole',
          explanation:
            'That thickens both walls together, and would not make them unequal.',
        },
      ],
    }),
    {
      id: 'systole',
      kind: 'media',
      title: 'The same line at end-systole',
      picture: { mediaId: 'plax-end-systole', lengthIds: ['lvids'] },
      paragraphs: [
        'Scroll on to the **smallest cavity**, just as the aortic valve closes, and measure again at the same level of the ventricle. This is **LVIDs**.',
        'Use the same beat for both, and never an ectopic beat or the one after it.',
      ],
      referenceIds: ['lv-end-systolic-diameter'],
    },
    {
      id: 'measure-lvids',
      kind: 'measurementTask',
      title: 'Measure the LV in systole',
      paragraphs: [
        'Freeze and step to end-systole. The walls are thicker now, so take care to stay on their inner edges.',
      ],
      measurementId: 'lvids',
      targetViewId: 'plax',
    },
    {
      id: 'shortening',
      kind: 'text',
      title: 'From two diameters to function',
      paragraphs: [
        '**Fractional shortening** is the share of its diameter that the ventricle loses in systole.',
        'It samples only two walls at the base. After an infarct elsewhere it can be normal in a poor ventricle.',
      ],
      example: {
        calculatorId: 'lv-fractional-shortening',
        values: { lvidd: 4.8, lvids: 3.1 },
      },
      referenceIds: ['lv-fractional-shortening'],
    },
    {
      id: 'mass',
      kind: 'text',
      title: 'From three lines to mass',
      paragraphs: [
        'The mass formula **cubes** your measurements, so a millimetre on each wall changes the result by more than a tenth. Open the calculator and try it.',
      ],
      example: {
        calculatorId: 'lv-mass-linear',
        values: {
          septalThickness: 0.9,
          lvidd: 4.8,
          posteriorWallThickness: 0.9,
        },
      },
      referenceIds: ['lv-mass-index'],
    },
    createQuiz({
      id: 'slanted-line',
      title: 'What does a slanting line do?',
      paragraphs: [
        'The ventricle slopes across the screen, but you measure straight down.',
      ],
      answer: {
        text: 'Cavity too wide, walls too thick',
        explanation:
          'A slanting path through each layer is longer than the perpendicular one. Follow the ventricle’s own axis.',
      },
      distractors: [
        {
          text: 'Cavity too narrow, walls too thin',
          explanation:
            'The perpendicular is the shortest way across, so any other line is longer.',
        },
        {
          text: 'Cavity too narrow, walls too thick',
          explanation:
            'That is what happens if you measure after systole has begun. A slant lengthens all three.',
        },
        {
          text: 'Cavity too wide, walls too thin',
          explanation:
            'The line crosses the walls at the same slant as the cavity, and lengthens them too.',
        },
      ],
    }),
  ],
};
