export const TAMPONADE_SIGNS = {
  id: 'tamponade-signs',
  name: 'Signs of tamponade',
  aliases: [
    'tamponade',
    'cardiac tamponade',
    'pericardial effusion',
    'RV collapse',
  ],
  summary: 'What to look for in 2D and Doppler',
  signGroups: [
    {
      title: '2D and M-mode',
      signs: [
        {
          name: 'Pericardial effusion',
          description:
            'It is usually large and surrounds the heart, which may swing within it.',
          referenceId: 'pericardial-effusion',
        },
        {
          name: 'Right atrial collapse',
          description:
            'The free wall inverts around the R wave. Inversion for more than a third of the cardiac cycle is highly specific.',
        },
        {
          name: 'Right ventricular collapse',
          description:
            'The free wall moves inwards in early diastole, when it should be moving out. M-mode helps to time it.',
        },
        {
          name: 'Plethoric IVC',
          description:
            'The IVC is wider than 2.1 cm and narrows by less than 50% on inspiration. Tamponade is unlikely without this sign.',
          referenceId: 'ivc-diameter',
        },
      ],
    },
    {
      title: 'Doppler',
      signs: [
        {
          name: 'Mitral inflow variation',
          description:
            'The E velocity falls by more than 30% on the first beat of inspiration.',
          referenceId: 'mitral-respiratory-variation',
        },
        {
          name: 'Tricuspid inflow variation',
          description:
            'The E velocity rises by more than 60% on inspiration, compared with the first beat of expiration.',
          referenceId: 'tricuspid-respiratory-variation',
        },
      ],
    },
  ],
  method:
    'Look for the effusion from several windows, including the subcostal one. Use the ECG to time any chamber collapse, and record inflow at a slow sweep speed with a breathing trace.',
  limits:
    'Tamponade is a clinical diagnosis that echo supports, and no fixed number of signs defines it. Pulmonary hypertension can prevent right heart collapse, and a clot after surgery may compress only one chamber. The Doppler limits do not apply during positive-pressure ventilation.',
  otherGuidelines:
    'ESC 2025 gives more than 25–30% for mitral variation, more than 40–60% for tricuspid variation, and an IVC wider than 2.0 cm.',
  sourceIds: ['ase-2013-pericardial', 'esc-2025-pericarditis'],
  calculatorIds: ['inflow-respiratory-variation'],
};

export const PULMONARY_HYPERTENSION_SIGNS = {
  id: 'pulmonary-hypertension-signs',
  name: 'Signs of pulmonary hypertension',
  aliases: ['PH signs', 'right heart strain'],
  summary: 'Supporting signs in three groups',
  signGroups: [
    {
      title: 'A · Ventricles',
      signs: [
        {
          name: 'RV larger than the LV',
          description:
            'The ratio of their basal diameters or areas is above 1.0.',
          referenceId: 'rv-lv-basal-diameter-ratio',
        },
        {
          name: 'Flattened septum',
          description:
            'The LV eccentricity index is above 1.1 in systole, diastole or both.',
          referenceId: 'lv-eccentricity-index',
        },
        {
          name: 'Low TAPSE/PASP ratio',
          description: 'The ratio is below 0.55 mm/mmHg.',
          referenceId: 'tapse-pasp-ratio',
        },
      ],
    },
    {
      title: 'B · Pulmonary artery',
      signs: [
        {
          name: 'Short RVOT acceleration time',
          description:
            'It is below 105 ms, or the envelope has a mid-systolic notch.',
          referenceId: 'rvot-acceleration-time',
        },
        {
          name: 'Fast pulmonary regurgitation',
          description: 'The early diastolic velocity is above 2.2 m/s.',
          referenceId: 'pr-early-diastolic-velocity',
        },
        {
          name: 'Wide pulmonary artery',
          description:
            'It is wider than 2.5 cm, or wider than the aortic root.',
          referenceId: 'pulmonary-artery-diameter',
        },
      ],
    },
    {
      title: 'C · IVC and right atrium',
      signs: [
        {
          name: 'Wide IVC',
          description:
            'It is wider than 2.1 cm and collapses poorly on inspiration.',
          referenceId: 'ivc-diameter',
        },
        {
          name: 'Large right atrium',
          description: 'The end-systolic area is above 18 cm².',
          referenceId: 'ra-area',
        },
      ],
    },
  ],
  method:
    'Start from the peak TR velocity, then look for these signs. They raise the probability by one level when they come from at least two of the three groups.',
  limits:
    'Echo gives a probability, not a diagnosis, which needs right heart catheterisation. Volume overload, as from an atrial septal defect, also enlarges the right heart.',
  sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
  calculatorIds: [
    'rv-systolic-pressure-tr',
    'rv-lv-basal-diameter-ratio',
    'lv-eccentricity-index',
    'tapse-pasp-ratio',
  ],
};
