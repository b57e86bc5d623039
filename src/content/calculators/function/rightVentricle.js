import { getPercentDecrease } from '../../../calculation/formulas';

export const RIGHT_VENTRICLE_CALCULATORS = [
  {
    id: 'rv-myocardial-performance-index',
    name: 'RV myocardial performance index',
    aliases: ['RIMP', 'RV Tei index', 'MPI'],
    inputs: [
      'closureToOpeningTime',
      { key: 'ejectionTime', measurementId: 'rvEjectionTime' },
    ],
    formulaTemplate:
      '({closureToOpeningTime} − {ejectionTime}) ÷ {ejectionTime}',
    calculate: ({ closureToOpeningTime, ejectionTime }) =>
      (closureToOpeningTime - ejectionTime) / ejectionTime,
    notComputable: [
      {
        when: ({ closureToOpeningTime, ejectionTime }) =>
          ejectionTime > closureToOpeningTime,
        reason:
          'Ejection time cannot be longer than the closure-to-opening time.',
      },
    ],
    resultSymbol: 'RIMP',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        context: 'Tissue Doppler',
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 0.55 },
          { label: 'Mild', tone: 'mild', below: 0.62 },
          { label: 'Moderate', tone: 'moderate', below: 0.7 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        context: 'Pulsed Doppler',
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 0.4 },
          { label: 'Mild', tone: 'mild', below: 0.49 },
          { label: 'Moderate', tone: 'moderate', below: 0.57 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Tissue Doppler at the lateral tricuspid annulus shows both intervals within one beat.',
      'Pulsed-wave Doppler needs separate inflow and RVOT recordings, so choose beats with the same cycle length.',
    ],
    limits: [
      'A high right atrial pressure makes the index falsely low.',
      'The index is unreliable when the rhythm is irregular.',
    ],
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'rv-fractional-area-change',
    name: 'RV fractional area change',
    aliases: ['FAC', 'RVFAC', 'RV systolic function'],
    inputs: ['rvEndDiastolicArea', 'rvEndSystolicArea'],
    formulaTemplate:
      '({rvEndDiastolicArea} − {rvEndSystolicArea}) ÷ {rvEndDiastolicArea} × 100',
    calculate: ({ rvEndDiastolicArea, rvEndSystolicArea }) =>
      getPercentDecrease(rvEndDiastolicArea, rvEndSystolicArea),
    notComputable: [
      {
        when: ({ rvEndDiastolicArea, rvEndSystolicArea }) =>
          rvEndSystolicArea > rvEndDiastolicArea,
        reason: 'End-systolic area cannot be larger than end-diastolic area.',
      },
    ],
    resultSymbol: 'FAC',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Severe', tone: 'severe', upTo: 22 },
          { label: 'Moderate', tone: 'moderate', upTo: 29 },
          { label: 'Mild', tone: 'mild', upTo: 35 },
          { label: 'Normal', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'Use the RV-focused apical view, and keep the apex and the whole free wall inside the sector.',
      'Include the trabeculations and the moderator band in the cavity.',
    ],
    limits: [
      'The view leaves out the outflow tract and its share of RV ejection.',
      'The result is only as good as your view of the free-wall border.',
    ],
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'tapse-pasp-ratio',
    name: 'TAPSE/PASP ratio',
    aliases: ['RV-PA coupling', 'TAPSE/sPAP', 'ventriculo-arterial coupling'],
    inputs: ['tapse', 'pasp'],
    formulaTemplate: '{tapse} ÷ {pasp}',
    calculate: ({ tapse, pasp }) => tapse / pasp,
    resultSymbol: 'Ratio',
    resultUnit: 'mm/mmHg',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          {
            label: 'Sign of pulmonary hypertension',
            tone: 'moderate',
            below: 0.55,
          },
          { label: 'Not reduced', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'For TAPSE, line up the M-mode cursor with the motion of the lateral tricuspid annulus.',
      'For pulmonary artery systolic pressure, add right atrial pressure to the peak tricuspid regurgitation gradient.',
    ],
    limits: [
      'The ratio is unreliable in severe tricuspid regurgitation and after cardiac surgery.',
      'ASE 2025 associates uncoupling of the RV from the pulmonary circulation with lower values, about 0.3–0.4 mm/mmHg or less.',
    ],
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
  },
];
