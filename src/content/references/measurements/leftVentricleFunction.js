export const LEFT_VENTRICLE_FUNCTION = [
  {
    id: 'lv-ejection-fraction',
    name: 'LV ejection fraction',
    aliases: ['LVEF', 'EF', 'Simpson', 'biplane'],
    unit: '%',
    ranges: [
      {
        sex: 'male',
        normal: '[52, 72]',
        partitions: {
          Severe: '(-∞, 30)',
          Moderate: '[30, 41)',
          Mild: '[41, 52)',
        },
      },
      {
        sex: 'female',
        normal: '[54, 74]',
        partitions: {
          Severe: '(-∞, 30)',
          Moderate: '[30, 41)',
          Mild: '[41, 54)',
        },
      },
    ],
    method:
      'Trace the cavity at end-diastole and end-systole in the apical 4-chamber and 2-chamber views. Ejection fraction is the fall in biplane volume as a share of the end-diastolic volume.',
    limits:
      'Ejection fraction changes with preload and afterload. Heart failure categories use different cut-offs from these.',
    superseded:
      'In 2005, 55% or more was normal, 45–54% was mildly reduced and 30–44% was moderately reduced.',
    otherGuidelines:
      'BSE 2020 calls 55% or more normal, 50–54% borderline, 36–49% impaired and 35% or less severely impaired.',
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
    calculatorIds: ['lv-ejection-fraction', 'lv-ejection-fraction-teichholz'],
  },
  {
    id: 'mapse',
    name: 'MAPSE',
    aliases: ['mitral annular plane systolic excursion'],
    unit: 'mm',
    threshold: {
      label: 'Suggests reduced ejection fraction',
      interval: '(-∞, 8)',
    },
    method:
      'In the apical 4-chamber view, place the M-mode cursor through the lateral mitral annulus. Measure how far the annulus moves towards the apex in systole, leaving out any motion after aortic closure.',
    limits:
      'Healthy adults average about 12–15 mm, and the value falls with age. A result above the threshold does not exclude dysfunction. Regional wall motion abnormality and annular calcification make one site misleading.',
    basis: 'study',
    sourceIds: ['schick-2023', 'wang-2023'],
  },
  {
    id: 'epss',
    name: 'E-point septal separation',
    aliases: ['EPSS'],
    unit: 'mm',
    threshold: {
      label: 'Suggests reduced ejection fraction',
      interval: '(7, ∞)',
    },
    method:
      'In the parasternal long axis, place the M-mode cursor through the tip of the anterior mitral leaflet. Measure the gap between the septum and the leaflet at its early diastolic peak.',
    limits:
      'The threshold is a screening test: in the source study it found every ejection fraction below 30%, but about half of the other patients also met it. Mitral stenosis and aortic regurgitation widen the gap, and septal hypertrophy narrows it.',
    basis: 'study',
    sourceIds: ['mckaigney-2014'],
  },
  {
    id: 'lv-fractional-shortening',
    name: 'LV fractional shortening',
    aliases: ['FS'],
    unit: '%',
    ranges: [
      {
        sex: 'male',
        normal: '[25, 43]',
        partitions: {
          Severe: '(-∞, 15)',
          Moderate: '[15, 20)',
          Mild: '[20, 25)',
        },
      },
      {
        sex: 'female',
        normal: '[27, 45]',
        partitions: {
          Severe: '(-∞, 17)',
          Moderate: '[17, 22)',
          Mild: '[22, 27)',
        },
      },
    ],
    method:
      'In the parasternal long axis, divide the fall in LV diameter from diastole to systole by the diastolic diameter.',
    limits:
      'It reflects only the basal segments on the measured line. The values date from 2005 and were not repeated in 2015.',
    sourceIds: ['ase-2005-chamber'],
    calculatorIds: ['lv-fractional-shortening'],
  },
  {
    id: 'lv-midwall-fractional-shortening',
    name: 'LV midwall fractional shortening',
    aliases: ['MWFS'],
    unit: '%',
    ranges: [
      {
        sex: 'male',
        normal: '[14, 22]',
        partitions: {
          Severe: '(-∞, 10)',
          Moderate: '[10, 12)',
          Mild: '[12, 14)',
        },
      },
      {
        sex: 'female',
        normal: '[15, 23]',
        partitions: {
          Severe: '(-∞, 11)',
          Moderate: '[11, 13)',
          Mild: '[13, 15)',
        },
      },
    ],
    method:
      'A geometric model estimates shortening halfway through the wall from the linear cavity and wall measurements.',
    limits:
      'It is used mainly in concentric hypertrophy, where shortening at the endocardium overstates function. The values date from 2005.',
    sourceIds: ['ase-2005-chamber'],
  },
  {
    id: 'wall-motion-score-index',
    name: 'Wall motion score index',
    aliases: ['WMSI'],
    unit: '',
    ranges: [{ normal: '[1.0, 1.0]' }],
    method:
      'Score each visible segment of the 16-segment model: 1 for normal, 2 for hypokinetic, 3 for akinetic and 4 for dyskinetic. The index is the mean score.',
    limits:
      'Scoring is visual, so it depends on image quality and on the reader’s experience.',
    sourceIds: ['ase-eacvi-2015-chamber'],
    calculatorIds: ['wall-motion-score-index'],
  },
  {
    id: 'lv-pressure-rise-rate',
    name: 'LV dP/dt',
    aliases: ['dpdt', 'contractility'],
    unit: 'mmHg/s',
    ranges: [
      {
        normal: '(1200, ∞)',
        partitions: { Reduced: '(-∞, 1000)', Borderline: '[1000, 1200]' },
      },
    ],
    method:
      'On the CW trace of the MR jet, time the upstroke from 1 m/s to 3 m/s. Divide the 32 mmHg rise in pressure by that time in seconds.',
    limits:
      'It needs an MR jet with a clear upstroke. The cut-offs are a teaching convention, not guideline limits.',
    basis: 'convention',
    sourceIds: ['bargiggia-1989'],
    calculatorIds: ['lv-pressure-rise-rate'],
  },
  {
    id: 'lv-eccentricity-index',
    name: 'LV eccentricity index',
    aliases: ['LVEI', 'D-shaped septum'],
    unit: '',
    threshold: { label: 'Septal flattening', interval: '(1.1, ∞)' },
    method:
      'In the short axis at papillary level, divide the LV diameter parallel to the septum by the diameter at right angles to it. Measure in systole and in diastole.',
    limits: 'An oblique cut makes a round ventricle look flattened.',
    sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
    calculatorIds: ['lv-eccentricity-index'],
  },
];
