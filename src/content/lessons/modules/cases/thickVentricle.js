import { createQuiz } from '../../createQuiz';

export const THICK_VENTRICLE_LESSON = {
  id: 'thick-ventricle',
  title: 'The thick ventricle',
  summary: 'Hypertension or hypertrophic cardiomyopathy?',
  thumbnail: { illustrationId: 'outflow-envelopes' },
  sourceIds: [
    'aha-acc-2024-hypertrophic-cardiomyopathy',
    'ase-eacvi-2015-chamber',
    'ase-2025-diastolic',
  ],
  steps: [
    {
      id: 'patterns',
      kind: 'media',
      title: 'Even or uneven?',
      picture: {
        options: [
          { label: 'Hypertension', mediaId: 'case-hypertensive-heart' },
          { label: 'HCM', mediaId: 'case-hypertrophic-cardiomyopathy' },
          { label: 'Normal', mediaId: 'plax-still' },
        ],
      },
      paragraphs: [
        'A ventricle that pumps against high pressure thickens **evenly**, and usually modestly.',
        'In **hypertrophic cardiomyopathy (HCM)** the muscle itself is abnormal. It thickens out of proportion to any load, and often **unevenly**, most of all in the septum.',
      ],
    },
    {
      id: 'measure-septum',
      kind: 'measurementTask',
      title: 'Measure the thick septum',
      paragraphs: [
        'Freeze at end-diastole and measure straight across the septum. An oblique line, or a band of RV muscle, could give a healthy person this diagnosis.',
      ],
      measurementId: 'septalThickness',
      targetViewId: 'plax',
      caseId: 'hypertrophic-cardiomyopathy',
    },
    {
      id: 'geometry',
      kind: 'text',
      title: 'Describe the shape',
      paragraphs: [
        '**Relative wall thickness** compares wall with cavity. When it is high and the mass is raised too, the hypertrophy is **concentric**, the pattern of pressure overload.',
        'It uses only the posterior wall, so it says little about an uneven ventricle.',
      ],
      example: {
        calculatorId: 'relative-wall-thickness',
        values: { posteriorWallThickness: 1.3, lvidd: 4.5 },
      },
      referenceIds: ['relative-wall-thickness', 'lv-posterior-wall-thickness'],
    },
    createQuiz({
      id: 'stiff',
      title: 'What does this mitral inflow show?',
      picture: { mediaId: 'pw-mitral-inflow-hypertensive' },
      paragraphs: [
        'It comes from the patient with hypertension. Use the ECG to tell the two waves apart.',
      ],
      answer: {
        text: 'Slow relaxation',
        explanation:
          'The early wave is smaller than the atrial one. Thick muscle relaxes slowly, and the atrium makes up the difference.',
      },
      distractors: [
        {
          text: 'Restrictive filling',
          explanation: 'That has a tall, brief E wave and a very small A.',
        },
        {
          text: 'Atrial fibrillation',
          explanation:
            'There would be no A wave, and the beats would be irregular.',
        },
      ],
    }),
    {
      id: 'obstruction',
      kind: 'media',
      title: 'Obstruction that builds through systole',
      picture: { illustrationId: 'outflow-envelopes' },
      paragraphs: [
        'In HCM the mitral valve may be swept towards the septum as the ventricle empties: **systolic anterior motion**. The outflow narrows progressively, so the CW trace peaks late, like a **dagger**.',
        'A stenotic valve is narrow from the start, and its trace is rounded. No gradient at rest? Repeat during a Valsalva manoeuvre.',
      ],
      referenceIds: ['lvot-peak-gradient'],
    },
    createQuiz({
      id: 'name-the-trace',
      title: 'Where is this obstruction?',
      picture: { mediaId: 'cw-lvot-obstruction' },
      paragraphs: [
        'This is CW from the apex, through the outflow tract and aortic valve. Look at the shape.',
      ],
      answer: {
        text: 'Below the valve, and dynamic',
        explanation:
          'The envelope starts slowly, curves inwards and peaks late. The channel is narrowing as the ventricle empties.',
      },
      distractors: [
        {
          text: 'At the valve itself, and fixed',
          explanation:
            'A fixed narrowing gives a full, rounded envelope that rises steeply from the start.',
        },
        {
          text: 'Nowhere: it is normal',
          explanation:
            'Check the scale. Normal outflow peaks early, at little more than 1 m/s.',
        },
      ],
    }),
    {
      id: 'outflow-view',
      kind: 'probeTask',
      title: 'Look along the outflow tract',
      paragraphs: [
        'Rotate to the view that shows septum, mitral valve and outflow tract together. See how little room the septum leaves in systole.',
      ],
      targetViewId: 'apical-3-chamber',
      caseId: 'hypertrophic-cardiomyopathy',
      start: { viewId: 'apical-4-chamber' },
    },
    createQuiz({
      id: 'other-causes',
      title: 'What must you exclude before suggesting HCM?',
      paragraphs: ['An older patient has evenly thick walls.'],
      answer: {
        text: 'Aortic stenosis and systemic hypertension',
        explanation:
          'HCM means thickening that nothing else explains. Look at the valve, take the blood pressure, and think of infiltration such as amyloid.',
      },
      distractors: [
        {
          text: 'Mitral stenosis and an atrial septal defect',
          explanation:
            'Neither loads the left ventricle. Both tend to leave it small, with normal walls.',
        },
        {
          text: 'Pulmonary embolism and chronic lung disease',
          explanation: 'Those load the right ventricle, not the left.',
        },
      ],
    }),
  ],
};
