import { MITRAL_INFLOW_METHOD, PULMONARY_VEIN_METHOD } from './sharedText';

export const DIASTOLIC_FLOW = [
  {
    id: 'mitral-e-velocity',
    name: 'Mitral E velocity',
    aliases: ['E wave', 'early filling', 'mitral inflow'],
    unit: 'm/s',
    ranges: [
      { ageGroup: '20–39', normal: '[0.54, 1.11]' },
      { ageGroup: '40–60', normal: '[0.47, 1.02]' },
      { ageGroup: '60–80', normal: '[0.39, 0.92]' },
    ],
    method: `${MITRAL_INFLOW_METHOD} Measure the peak of the early diastolic wave, which follows the T wave.`,
    limits:
      'The velocity falls as relaxation slows and rises again with LA pressure, so a value in the range does not prove normal function. Mitral stenosis and regurgitation also raise it.',
    sourceIds: ['ase-2025-diastolic'],
    calculatorIds: ['mitral-e-a-ratio', 'mitral-e-e-prime-ratio'],
  },
  {
    id: 'mitral-a-velocity',
    name: 'Mitral A velocity',
    aliases: ['A wave', 'atrial filling', 'mitral inflow'],
    unit: 'm/s',
    ranges: [
      { ageGroup: '20–39', normal: '[0.24, 0.68]' },
      { ageGroup: '40–60', normal: '[0.33, 0.82]' },
      { ageGroup: '60–80', normal: '[0.43, 0.97]' },
    ],
    method: `${MITRAL_INFLOW_METHOD} Measure the peak of the late diastolic wave, which follows the P wave.`,
    limits:
      'There is no A wave in atrial fibrillation. Tachycardia or a long PR interval fuses it with the E wave and raises its peak.',
    sourceIds: ['ase-2025-diastolic'],
    calculatorIds: ['mitral-e-a-ratio'],
  },
  {
    id: 'mitral-e-a-ratio',
    name: 'Mitral E/A ratio',
    aliases: ['E/A'],
    unit: '',
    ranges: [
      { normal: '(0.8, 2.0)' },
      { ageGroup: '16–20', normal: '[0.98, 2.78]' },
      { ageGroup: '21–40', normal: '[0.73, 2.33]' },
      { ageGroup: '41–60', normal: '[0.78, 1.78]' },
      { ageGroup: 'Over 60', normal: '[0.60, 1.32]' },
    ],
    method: `${MITRAL_INFLOW_METHOD} Divide the peak E velocity by the peak A velocity.`,
    limits:
      'A mid-range ratio may be pseudonormal. The age groups date from 2009; ASE 2025 publishes newer percentiles, which are not reproduced here.',
    sourceIds: ['ase-2025-diastolic', 'ase-eae-2009-diastolic'],
    calculatorIds: ['mitral-e-a-ratio'],
  },
  {
    id: 'mitral-deceleration-time',
    name: 'Mitral E deceleration time',
    aliases: ['DT', 'EDT'],
    unit: 'ms',
    ranges: [
      { ageGroup: '16–20', normal: '[104, 180]' },
      { ageGroup: '21–40', normal: '[138, 194]' },
      { ageGroup: '41–60', normal: '[143, 219]' },
      { ageGroup: 'Over 60', normal: '[142, 258]' },
    ],
    method: `${MITRAL_INFLOW_METHOD} Follow the slope from the E peak down to the baseline and measure the time between them.`,
    limits:
      'It cannot be measured when the E and A waves fuse. The values date from 2009.',
    sourceIds: ['ase-eae-2009-diastolic'],
  },
  {
    id: 'isovolumic-relaxation-time',
    name: 'Isovolumic relaxation time',
    aliases: ['IVRT'],
    unit: 'ms',
    ranges: [
      { ageGroup: '16–20', normal: '[32, 68]' },
      { ageGroup: '21–40', normal: '[51, 83]' },
      { ageGroup: '41–60', normal: '[60, 88]' },
      { ageGroup: 'Over 60', normal: '[73, 101]' },
    ],
    method:
      'Aim the Doppler beam between the LVOT and the mitral inflow so that both flows appear. Measure from aortic closure to mitral opening.',
    limits: 'Tachycardia shortens it. The values date from 2009.',
    otherGuidelines:
      'In ASE 2025, 70 ms or less supports raised LA pressure in people with heart disease.',
    sourceIds: ['ase-eae-2009-diastolic', 'ase-2025-diastolic'],
    calculatorIds: ['lv-myocardial-performance-index'],
  },
  {
    id: 'mitral-a-duration',
    name: 'Mitral A-wave duration',
    aliases: ['A dur'],
    unit: 'ms',
    ranges: [
      { ageGroup: '16–20', normal: '[79, 147]' },
      { ageGroup: '21–40', normal: '[101, 153]' },
      { ageGroup: '41–60', normal: '[107, 159]' },
      { ageGroup: 'Over 60', normal: '[100, 176]' },
    ],
    method:
      'Move the PW sample to the level of the mitral annulus and measure the A wave from its start to its end.',
    limits: 'It needs sinus rhythm. The values date from 2009.',
    sourceIds: ['ase-eae-2009-diastolic'],
  },
  {
    id: 'pulmonary-vein-s-d-ratio',
    name: 'Pulmonary vein S/D ratio',
    aliases: ['S/D'],
    unit: '',
    threshold: { label: 'Supports raised LA pressure', interval: '(-∞, 0.67]' },
    method: `${PULMONARY_VEIN_METHOD} Divide the peak systolic velocity by the peak diastolic velocity.`,
    limits:
      'Healthy young adults can have a low ratio with normal filling pressure.',
    superseded:
      'In 2016 a ratio below 1 supported raised pressure when ejection fraction was reduced.',
    sourceIds: ['ase-2025-diastolic'],
  },
  {
    id: 'pulmonary-vein-reversal-velocity',
    name: 'Pulmonary vein atrial reversal velocity',
    aliases: ['Ar', 'PV Ar'],
    unit: 'cm/s',
    ranges: [
      { ageGroup: '16–20', normal: '[1, 36]' },
      { ageGroup: '21–40', normal: '[5, 37]' },
      { ageGroup: '41–60', normal: '[17, 29]' },
      { ageGroup: 'Over 60', normal: '[11, 39]' },
    ],
    method: `${PULMONARY_VEIN_METHOD} Measure the peak of the reversed flow that follows the P wave.`,
    limits:
      'There is no atrial reversal in atrial fibrillation. The values date from 2009.',
    sourceIds: ['ase-eae-2009-diastolic'],
  },
  {
    id: 'pulmonary-vein-reversal-duration-difference',
    name: 'Ar minus A duration',
    aliases: ['Ar-A'],
    unit: 'ms',
    threshold: {
      label: 'Supports raised LV end-diastolic pressure',
      interval: '(30, ∞)',
    },
    method:
      'Subtract the duration of the mitral A wave from the duration of atrial reversal in the pulmonary vein.',
    limits:
      'The reversal is hard to record clearly. Negative values are normal.',
    sourceIds: ['ase-2025-diastolic'],
  },
  {
    id: 'mitral-l-wave-velocity',
    name: 'Mitral L-wave velocity',
    aliases: ['L wave', 'mid-diastolic flow'],
    unit: 'cm/s',
    threshold: { label: 'Supports raised LA pressure', interval: '[50, ∞)' },
    method: `${MITRAL_INFLOW_METHOD} Measure the peak of any forward flow between the E and A waves.`,
    limits:
      'An L wave is usually absent, but a small one can appear in a healthy heart with bradycardia.',
    sourceIds: ['ase-2025-diastolic'],
  },
  {
    id: 'valsalva-e-a-change',
    name: 'Fall in E/A with Valsalva',
    aliases: ['Valsalva'],
    unit: '%',
    threshold: { label: 'Supports raised LA pressure', interval: '[50, ∞)' },
    method:
      'Record mitral inflow at rest and during about 10 seconds of straining. Divide the fall in E/A by the resting ratio.',
    limits: 'The result means little unless the patient strains well.',
    sourceIds: ['ase-2025-diastolic'],
  },
  {
    id: 'tricuspid-e-e-prime-ratio',
    name: 'Tricuspid E/e′',
    aliases: ["RV E/e'"],
    unit: '',
    ranges: [{ normal: '(-∞, 6)' }],
    method:
      'Divide the tricuspid E velocity by e′ at the lateral tricuspid annulus.',
    limits: 'It is not valid with significant TR.',
    superseded: 'In 2010 and 2015 a ratio of exactly 6 was still normal.',
    sourceIds: ['ase-2025-right-heart', 'ase-2010-right-heart'],
  },
  {
    id: 'tricuspid-e-a-ratio',
    name: 'Tricuspid E/A ratio',
    aliases: ['RV diastolic function'],
    unit: '',
    ranges: [{ normal: '[0.8, 2.1]' }],
    method:
      'Place the PW sample at the tricuspid leaflet tips. At end-expiration, divide the peak E velocity by the peak A velocity.',
    limits: 'The ratio varies with breathing and falls with age.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'tricuspid-deceleration-time',
    name: 'Tricuspid E deceleration time',
    aliases: ['RV DT'],
    unit: 'ms',
    ranges: [{ normal: '[119, 242]' }],
    method:
      'Place the PW sample at the tricuspid leaflet tips. At end-expiration, measure the time from the E peak down to the baseline.',
    limits: 'The time varies with breathing and with heart rate.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
];
