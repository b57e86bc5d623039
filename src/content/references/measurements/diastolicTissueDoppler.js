import { E_PRIME_LIMIT, FILLING_PRESSURE_LIMIT } from './sharedText';

export const DIASTOLIC_TISSUE_DOPPLER = [
  {
    id: 'septal-e-prime',
    name: 'Septal e′',
    aliases: ["e'", 'e prime', "medial e'", 'TDI', 'septal e'],
    unit: 'cm/s',
    ranges: [
      { normal: '(6, ∞)' },
      { ageGroup: '20–39', normal: '[7, ∞)' },
      { ageGroup: '40–65', normal: '[6, ∞)' },
      { ageGroup: 'Over 65', normal: '[6, ∞)' },
    ],
    method:
      'In the apical 4-chamber view, place the pulsed tissue Doppler sample at the septal mitral annulus and measure the early diastolic peak.',
    limits: E_PRIME_LIMIT,
    superseded: 'In 2016 a value below 7 cm/s was abnormal.',
    sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
    calculatorIds: ['mitral-e-e-prime-ratio'],
  },
  {
    id: 'lateral-e-prime',
    name: 'Lateral e′',
    aliases: ["e'", 'e prime', 'TDI'],
    unit: 'cm/s',
    ranges: [
      { normal: '(7, ∞)' },
      { ageGroup: '20–39', normal: '[10, ∞)' },
      { ageGroup: '40–65', normal: '[8, ∞)' },
      { ageGroup: 'Over 65', normal: '[7, ∞)' },
    ],
    method:
      'In the apical 4-chamber view, place the pulsed tissue Doppler sample at the lateral mitral annulus and measure the early diastolic peak.',
    limits: E_PRIME_LIMIT,
    superseded: 'In 2016 a value below 10 cm/s was abnormal.',
    sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
    calculatorIds: ['mitral-e-e-prime-ratio'],
  },
  {
    id: 'average-e-prime',
    name: 'Average e′',
    aliases: ["e'", 'e prime', 'TDI'],
    unit: 'cm/s',
    ranges: [
      { normal: '(6.5, ∞)' },
      { ageGroup: '20–39', normal: '[9, ∞)' },
      { ageGroup: '40–65', normal: '[7, ∞)' },
      { ageGroup: 'Over 65', normal: '[6.5, ∞)' },
    ],
    method:
      'Measure e′ at the septal and the lateral mitral annulus, and take the mean of the two.',
    limits: E_PRIME_LIMIT,
    sourceIds: ['ase-2025-diastolic'],
    calculatorIds: ['mitral-e-e-prime-ratio'],
  },
  {
    id: 'average-e-e-prime-ratio',
    name: 'Average E/e′',
    aliases: ["E/e'", 'E/e', 'filling pressure'],
    unit: '',
    ranges: [
      {
        normal: '(-∞, 8)',
        partitions: { Indeterminate: '[8, 14]', Raised: '(14, ∞)' },
      },
    ],
    method:
      'Divide the mitral E velocity by the mean of septal and lateral e′, with both in the same unit.',
    limits:
      'Many healthy older adults fall in the indeterminate band. The 2025 grading algorithm counts exactly 14 as raised.',
    sourceIds: ['ase-2025-diastolic', 'ase-eacvi-2016-diastolic'],
    calculatorIds: ['mitral-e-e-prime-ratio'],
  },
  {
    id: 'septal-e-e-prime-ratio',
    name: 'Septal E/e′',
    aliases: ["E/e'", 'E/e', "medial E/e'"],
    unit: '',
    threshold: { label: 'Supports raised LA pressure', interval: '[15, ∞)' },
    method:
      'Divide the mitral E velocity by septal e′, with both in the same unit.',
    limits: FILLING_PRESSURE_LIMIT,
    superseded: 'In 2016 the ratio had to be above 15.',
    sourceIds: ['ase-2025-diastolic'],
  },
  {
    id: 'lateral-e-e-prime-ratio',
    name: 'Lateral E/e′',
    aliases: ["E/e'", 'E/e'],
    unit: '',
    threshold: { label: 'Supports raised LA pressure', interval: '[13, ∞)' },
    method:
      'Divide the mitral E velocity by lateral e′, with both in the same unit.',
    limits: FILLING_PRESSURE_LIMIT,
    superseded: 'In 2016 the ratio had to be above 13.',
    sourceIds: ['ase-2025-diastolic'],
  },
];
