import {
  AORTIC_PROSTHESIS_METHOD,
  MITRAL_PROSTHESIS_METHOD,
  PROSTHESIS_BASELINE_LIMIT,
} from './sharedText';

export const PROSTHETIC_VALVES = [
  {
    id: 'prosthetic-aortic-peak-velocity',
    name: 'Prosthetic aortic peak velocity',
    aliases: ['AVR', 'TAVI'],
    unit: 'm/s',
    ranges: [
      {
        normal: '(-∞, 3.0)',
        partitions: {
          'Possible stenosis': '[3.0, 4.0)',
          'Suggests significant stenosis': '[4.0, ∞)',
        },
      },
    ],
    method: `${AORTIC_PROSTHESIS_METHOD} Keep the highest clear signal.`,
    limits: `Velocity rises with flow. ${PROSTHESIS_BASELINE_LIMIT}`,
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-aortic-mean-gradient',
    name: 'Prosthetic aortic mean gradient',
    aliases: ['AVR', 'SAVR'],
    unit: 'mmHg',
    ranges: [
      {
        normal: '(-∞, 20)',
        partitions: {
          'Possible stenosis': '[20, 35)',
          'Suggests significant stenosis': '[35, ∞)',
        },
      },
    ],
    method: `${AORTIC_PROSTHESIS_METHOD} Trace the fastest envelope.`,
    limits:
      'These limits are for surgical valves. A transcatheter valve is judged by its change from the baseline study.',
    sourceIds: ['ase-2024-prosthetic'],
    calculatorIds: ['prosthetic-orifice-area-index'],
  },
  {
    id: 'prosthetic-aortic-velocity-index',
    name: 'Prosthetic aortic Doppler velocity index',
    aliases: ['DVI', 'AVR'],
    unit: '',
    ranges: [
      {
        normal: '(0.35, ∞)',
        partitions: {
          'Suggests significant stenosis': '(-∞, 0.25)',
          'Possible stenosis': '[0.25, 0.35]',
        },
      },
    ],
    method: 'Divide the LVOT VTI by the VTI through the prosthesis.',
    limits:
      'These limits are for surgical valves. The guideline’s flow chart still branches at 0.30.',
    superseded: 'In 2009 a value of 0.30 or more was normal.',
    sourceIds: ['ase-2024-prosthetic'],
    calculatorIds: ['aortic-dimensionless-index'],
  },
  {
    id: 'prosthetic-aortic-acceleration-time',
    name: 'Prosthetic aortic acceleration time',
    aliases: ['AT', 'AVR'],
    unit: 'ms',
    ranges: [
      {
        normal: '(-∞, 80)',
        partitions: {
          'Possible stenosis': '[80, 100]',
          'Suggests significant stenosis': '(100, ∞)',
        },
      },
    ],
    method: `${AORTIC_PROSTHESIS_METHOD} Measure from the onset of flow to its peak.`,
    limits: 'Heart rate and LV function both affect the time.',
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-aortic-acceleration-time-ratio',
    name: 'Prosthetic aortic AT/ET',
    aliases: ['AT/ET'],
    unit: '',
    ranges: [
      {
        normal: '(-∞, 0.32)',
        partitions: {
          'Possible stenosis': '[0.32, 0.37]',
          'Suggests significant stenosis': '(0.37, ∞)',
        },
      },
    ],
    method:
      'On the CW trace through the prosthesis, divide the acceleration time by the ejection time.',
    limits: 'LV function affects the ratio.',
    sourceIds: ['ase-2024-prosthetic'],
    calculatorIds: ['aortic-acceleration-time-ratio'],
  },
  {
    id: 'prosthetic-mitral-peak-velocity',
    name: 'Prosthetic mitral peak velocity',
    aliases: ['MVR'],
    unit: 'm/s',
    ranges: [
      {
        normal: '(-∞, 1.9)',
        partitions: {
          'Possible stenosis': '[1.9, 2.5)',
          'Suggests significant stenosis': '[2.5, ∞)',
        },
      },
    ],
    method: `${MITRAL_PROSTHESIS_METHOD} Measure the peak early diastolic velocity.`,
    limits: 'Regurgitation and high flow also raise the velocity.',
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-mitral-mean-gradient',
    name: 'Prosthetic mitral mean gradient',
    aliases: ['MVR'],
    unit: 'mmHg',
    ranges: [
      {
        normal: '(-∞, 5]',
        partitions: {
          'Possible stenosis': '(5, 10]',
          'Suggests significant stenosis': '(10, ∞)',
        },
      },
    ],
    method: `${MITRAL_PROSTHESIS_METHOD} Trace the whole diastolic envelope.`,
    limits:
      'The gradient rises as diastole shortens, so always record the heart rate.',
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-mitral-velocity-index',
    name: 'Prosthetic mitral Doppler velocity index',
    aliases: ['mitral DVI'],
    unit: '',
    ranges: [
      {
        normal: '(-∞, 2.2)',
        partitions: {
          'Possible stenosis': '[2.2, 2.5]',
          'Suggests significant stenosis': '(2.5, ∞)',
        },
      },
    ],
    method: 'Divide the VTI through the prosthesis by the LVOT VTI.',
    limits: 'Regurgitation of the prosthesis also raises the index.',
    sourceIds: ['ase-2024-prosthetic'],
    calculatorIds: ['prosthetic-mitral-velocity-index'],
  },
  {
    id: 'prosthetic-mitral-orifice-area',
    name: 'Prosthetic mitral effective orifice area',
    aliases: ['mitral EOA'],
    unit: 'cm²',
    ranges: [
      {
        normal: '[2.0, ∞)',
        partitions: {
          'Suggests significant stenosis': '(-∞, 1.0)',
          'Possible stenosis': '[1.0, 2.0)',
        },
      },
    ],
    method:
      'Use the continuity equation: divide the LVOT stroke volume by the VTI through the prosthesis. The half-time formula for native valves does not apply.',
    limits: PROSTHESIS_BASELINE_LIMIT,
    sourceIds: ['ase-2024-prosthetic'],
    calculatorIds: [
      'mitral-valve-area-continuity',
      'prosthetic-orifice-area-index',
    ],
  },
  {
    id: 'prosthetic-mitral-pressure-half-time',
    name: 'Prosthetic mitral pressure half-time',
    aliases: ['PHT', 'MVR'],
    unit: 'ms',
    ranges: [
      {
        normal: '(-∞, 130)',
        partitions: {
          'Possible stenosis': '[130, 200]',
          'Suggests significant stenosis': '(200, ∞)',
        },
      },
    ],
    method: `${MITRAL_PROSTHESIS_METHOD} Measure along the deceleration slope of the E wave.`,
    limits: 'LV compliance and heart rate both affect the half-time.',
    sourceIds: ['ase-2024-prosthetic'],
  },
];
