import { CUFF_PRESSURE_GUIDANCE, RA_PRESSURE_GUIDANCE } from '../sharedText';

export const LOAD_CALCULATORS = [
  {
    id: 'systemic-vascular-resistance',
    name: 'Systemic vascular resistance',
    aliases: ['SVR', 'afterload', 'total peripheral resistance'],
    inputs: ['meanArterialPressure', 'rightAtrialPressure', 'cardiacOutput'],
    formulaTemplate:
      '80 × ({meanArterialPressure} − {rightAtrialPressure}) ÷ {cardiacOutput}',
    calculate: ({ meanArterialPressure, rightAtrialPressure, cardiacOutput }) =>
      (80 * (meanArterialPressure - rightAtrialPressure)) / cardiacOutput,
    notComputable: [
      {
        when: ({ meanArterialPressure, rightAtrialPressure }) =>
          rightAtrialPressure >= meanArterialPressure,
        reason:
          'Mean arterial pressure must be higher than right atrial pressure.',
      },
    ],
    resultSymbol: 'SVR',
    resultUnit: 'dyn·s/cm⁵',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'convention',
        sourceIds: [],
        bands: [
          { label: 'Low', tone: 'moderate', below: 800 },
          { label: 'Usual range', tone: 'normal', upTo: 1200 },
          { label: 'High', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      CUFF_PRESSURE_GUIDANCE,
      'To estimate mean arterial pressure, add one third of the pulse pressure to the diastolic pressure.',
      RA_PRESSURE_GUIDANCE,
    ],
    limits: [
      'All three inputs are estimates, and each adds its own error.',
      'The formula is standard physiology. The sources below cover how its echo inputs are measured.',
    ],
    sourceIds: ['ase-2002-doppler', 'ase-2025-right-heart'],
  },
  {
    id: 'pulmonary-vascular-resistance',
    name: 'Pulmonary vascular resistance (Abbas)',
    aliases: ['PVR', 'Wood units', 'pulmonary hypertension'],
    inputs: ['trVelocity', 'rvotVti'],
    formulaTemplate: '10 × {trVelocity} ÷ {rvotVti} + 0.16',
    calculate: ({ trVelocity, rvotVti }) => (10 * trVelocity) / rvotVti + 0.16,
    resultSymbol: 'PVR',
    resultUnit: 'WU',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 1.5 },
          { label: 'Indeterminate', tone: 'neutral', upTo: 2 },
          { label: 'Raised', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Measure the fastest tricuspid regurgitation signal that has a complete envelope.',
      'For the RVOT VTI, place the pulsed-wave sample just below the pulmonary valve.',
    ],
    limits: [
      'The equation underestimates resistance once the result passes about 2.9 Wood units (WU), which is a velocity-to-VTI ratio of about 0.275.',
      'This is a screening estimate and no substitute for right heart catheterisation.',
    ],
    sourceIds: ['ase-2025-right-heart', 'abbas-2003'],
  },
  {
    id: 'valvuloarterial-impedance',
    name: 'Valvuloarterial impedance',
    aliases: ['Zva', 'global afterload', 'aortic stenosis'],
    inputs: ['systolicPressure', 'meanGradient', 'strokeVolumeIndex'],
    formulaTemplate:
      '({systolicPressure} + {meanGradient}) ÷ {strokeVolumeIndex}',
    calculate: ({ systolicPressure, meanGradient, strokeVolumeIndex }) =>
      (systolicPressure + meanGradient) / strokeVolumeIndex,
    resultSymbol: 'Zva',
    resultUnit: 'mmHg/(mL/m²)',
    resultDecimals: 1,
    bandSets: [
      {
        basis: 'study',
        sourceIds: ['hachicha-2009'],
        bands: [
          { label: 'Low', tone: 'normal', upTo: 3.5 },
          { label: 'Moderate', tone: 'moderate', below: 4.5 },
          { label: 'High', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      CUFF_PRESSURE_GUIDANCE,
      'Take the mean gradient from a trace of the fastest aortic envelope.',
    ],
    limits: [
      'The result is the total load on the LV. It does not say how much comes from the valve and how much from the arteries.',
      'Impedance depends on flow. It is a marker of prognosis and does not grade the stenosis.',
    ],
    sourceIds: ['hachicha-2009', 'eacvi-ase-2017-aortic-stenosis'],
  },
  {
    id: 'cardiac-power-output',
    name: 'Cardiac power output',
    aliases: ['CPO', 'cardiogenic shock', 'cardiac power'],
    inputs: ['meanArterialPressure', 'cardiacOutput'],
    formulaTemplate: '{meanArterialPressure} × {cardiacOutput} ÷ 451',
    calculate: ({ meanArterialPressure, cardiacOutput }) =>
      (meanArterialPressure * cardiacOutput) / 451,
    resultSymbol: 'CPO',
    resultUnit: 'W',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'convention',
        sourceIds: [],
        bands: [
          { label: 'Low', tone: 'moderate', below: 0.6 },
          { label: 'Not low', tone: 'normal' },
        ],
      },
    ],
    guidance: ['Measure blood pressure and cardiac output at the same time.'],
    limits: [
      'The link with outcome was shown with catheter measurements in cardiogenic shock, not with echo.',
      'This form of the equation does not subtract right atrial pressure.',
    ],
    sourceIds: ['fincke-2004'],
  },
];
