import { createQuiz } from '../../createQuiz';

export const RIGHT_HEART_PRESSURE_LESSON = {
  id: 'right-heart-pressure',
  title: 'The right heart under pressure',
  summary: 'Recognise pulmonary hypertension in 2D.',
  thumbnail: { mediaId: 'case-pulmonary-hypertension' },
  sourceIds: ['ase-2025-right-heart', 'esc-ers-2022-pulmonary-hypertension'],
  steps: [
    {
      id: 'large-rv',
      kind: 'media',
      title: 'The right ventricle takes over',
      picture: {
        mediaId: 'pulmonary-hypertension-loop',
      },
      paragraphs: [
        'The thin right ventricle copes badly with pressure. It **dilates**, until it matches or exceeds the left and shares the apex. The right atrium enlarges with it.',
        'Before you believe it, check that the marker is the right way round and that you are not too medial.',
      ],
    },
    {
      id: 'short-axis',
      kind: 'probeTask',
      title: 'Look at the septum in short axis',
      paragraphs: [
        'This patient has become steadily more breathless over a year. Turn to the papillary level and look at the shape of the left ventricle.',
      ],
      targetViewId: 'psax-papillary',
      caseId: 'pulmonary-hypertension',
      start: { viewId: 'plax' },
    },
    {
      id: 'd-shape',
      kind: 'media',
      title: 'A D instead of an O',
      picture: {
        options: [
          {
            label: 'High RV pressure',
            mediaId: 'case-pulmonary-hypertension',
          },
          { label: 'Normal', mediaId: 'psax-papillary-end-systole' },
        ],
      },
      paragraphs: [
        'The septum bows away from the higher pressure, which normally keeps the LV round. As RV pressure rises it **flattens**.',
        'Flattening in **systole** means pressure overload. Flattening only in **diastole** means volume overload, as with an atrial septal defect.',
      ],
      referenceIds: ['lv-eccentricity-index'],
    },
    createQuiz({
      id: 'false-d',
      title: 'What else can make the LV look D-shaped?',
      answer: {
        text: 'An oblique short-axis plane',
        explanation:
          'A slanting cut distorts the ring. Confirm the shape from a higher space before you report it.',
      },
      distractors: [
        {
          text: 'Too much overall gain',
          explanation:
            'Gain thickens bright echoes but leaves the shape of the ventricle alone.',
        },
        {
          text: 'A reversed probe marker',
          explanation:
            'That mirrors the image, and a mirrored circle is still a circle.',
        },
      ],
    }),
    {
      id: 'measure-tapse',
      kind: 'measurementTask',
      title: 'See how the RV is coping',
      paragraphs: [
        'Outlook depends more on RV function than on the pressure itself. Put M-mode through the lateral tricuspid annulus and measure its excursion.',
      ],
      measurementId: 'tapse',
      targetViewId: 'apical-rv-focused',
      caseId: 'pulmonary-hypertension',
    },
    {
      id: 'coupling',
      kind: 'text',
      title: 'Function for the load',
      paragraphs: [
        'Dividing TAPSE by the pulmonary systolic pressure asks how well the ventricle is meeting its load. The lower the ratio, the worse the match.',
        'Echo gives a **probability** of pulmonary hypertension. The diagnosis needs a right heart catheter.',
      ],
      example: {
        calculatorId: 'tapse-pasp-ratio',
        values: { tapse: 15, pasp: 70 },
      },
      referenceIds: ['pulmonary-hypertension-signs'],
    },
    createQuiz({
      id: 'chronic',
      title: 'Which finding says that it is long-standing?',
      paragraphs: [
        'The RV systolic pressure is high, and you are asked whether that is new.',
      ],
      answer: {
        text: 'A thick RV free wall',
        explanation:
          'Muscle takes weeks or months to grow. An unprepared RV can seldom generate much more than 60 mmHg.',
      },
      distractors: [
        {
          text: 'A dilated RV cavity',
          explanation:
            'The right ventricle dilates within minutes of a large embolism.',
        },
        {
          text: 'A full, fixed IVC',
          explanation:
            'That shows a high atrial pressure today, however long it has been there.',
        },
      ],
    }),
  ],
};
