export const DIASTOLIC_GRADING = {
  id: 'diastolic-grading',
  name: 'Grading diastolic function',
  aliases: [
    'diastolic dysfunction',
    'diastology',
    'LA pressure algorithm',
    'HFpEF',
  ],
  summary: 'Three steps in sinus rhythm',
  steps: [
    {
      title: 'Check the three main variables',
      criteria: [
        {
          name: 'Reduced e′',
          description:
            'Septal ≤ 6 cm/s, lateral ≤ 7 cm/s or average ≤ 6.5 cm/s',
          referenceId: 'average-e-prime',
        },
        {
          name: 'Raised E/e′',
          description: 'Septal ≥ 15, lateral ≥ 13 or average ≥ 14',
          referenceId: 'average-e-e-prime-ratio',
        },
        {
          name: 'Raised TR velocity',
          description: '≥ 2.8 m/s, or pulmonary systolic pressure ≥ 35 mmHg',
          referenceId: 'tr-peak-velocity',
        },
      ],
      outcomes: [
        {
          condition: 'None is abnormal',
          result: 'Normal function and LA pressure',
        },
        {
          condition: 'Only e′ is reduced, and E/A ≤ 0.8',
          result: 'Grade 1, with normal LA pressure',
        },
        {
          condition: 'All three are abnormal',
          result: 'Raised LA pressure: go to step 3',
        },
        { condition: 'Any other combination', result: 'Go to step 2' },
      ],
    },
    {
      title: 'Look for signs of raised LA pressure',
      criteria: [
        {
          name: 'Pulmonary vein S/D ratio',
          description: '≤ 0.67',
          referenceId: 'pulmonary-vein-s-d-ratio',
        },
        {
          name: 'LA reservoir strain',
          description: '≤ 18%',
          referenceId: 'la-reservoir-strain',
        },
        {
          name: 'LA volume index',
          description: '> 34 mL/m²',
          referenceId: 'la-volume-index',
        },
        {
          name: 'Isovolumic relaxation time',
          description: '≤ 70 ms, as an alternative to the three above',
          referenceId: 'isovolumic-relaxation-time',
        },
      ],
      outcomes: [
        {
          condition: 'None is present',
          result: 'Normal LA pressure; grade 1 if e′ is reduced',
        },
        {
          condition: 'At least one is present',
          result: 'Raised LA pressure: go to step 3',
        },
      ],
    },
    {
      title: 'Grade the raised pressure',
      criteria: [
        {
          name: 'Mitral E/A ratio',
          description: 'From PW at the leaflet tips',
          referenceId: 'mitral-e-a-ratio',
        },
      ],
      outcomes: [
        { condition: 'E/A < 2', result: 'Grade 2' },
        { condition: 'E/A ≥ 2', result: 'Grade 3' },
      ],
    },
  ],
  method:
    'Record mitral inflow, tissue Doppler at both sides of the annulus and the TR jet, then work down the steps. If none of the signs in step 2 can be measured reliably, use supplementary ones such as the Valsalva response or an L wave.',
  limits:
    'The steps do not apply in atrial fibrillation, mitral stenosis, severe primary MR, or moderate or severe annular calcification. Nor do they apply after a mitral valve procedure or heart transplant, with a ventricular assist device, in constriction or in non-cardiac pulmonary hypertension.',
  superseded:
    'The 2016 algorithm counted LA volume index among its main variables, and called e′ reduced below 7 cm/s at the septum or 10 cm/s at the lateral wall.',
  sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
  calculatorIds: [
    'mitral-e-e-prime-ratio',
    'mitral-e-a-ratio',
    'la-volume-index',
  ],
};
