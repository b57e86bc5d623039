export const STENOSIS_TABLES = [
  {
    id: 'aortic-stenosis',
    name: 'Aortic stenosis',
    aliases: ['AS', 'aortic valve', 'DI', 'DSI', 'dimensionless index'],
    parameters: [
      {
        name: 'Peak velocity',
        unit: 'm/s',
        bands: {
          'Sclerosis or normal': '(-∞, 2.5]',
          Mild: '(2.5, 3.0)',
          Moderate: '[3.0, 4.0)',
          Severe: '[4.0, ∞)',
        },
        note: 'The guideline’s table lists 4.0 m/s under two grades, and its text makes it severe.',
      },
      {
        name: 'Mean gradient',
        unit: 'mmHg',
        bands: {
          'Mild or none': '(-∞, 20)',
          Moderate: '[20, 40)',
          Severe: '[40, ∞)',
        },
      },
      {
        name: 'Valve area',
        unit: 'cm²',
        bands: {
          Severe: '(-∞, 1.0)',
          Moderate: '[1.0, 1.5]',
          'Mild or none': '(1.5, ∞)',
        },
        note: 'ACC/AHA 2020 counts exactly 1.0 cm² as severe.',
      },
      {
        name: 'Indexed valve area',
        unit: 'cm²/m²',
        bands: {
          Severe: '(-∞, 0.60)',
          Moderate: '[0.60, 0.85]',
          'Mild or none': '(0.85, ∞)',
        },
      },
      {
        name: 'Velocity ratio',
        unit: '',
        bands: {
          Severe: '(-∞, 0.25)',
          Moderate: '[0.25, 0.50]',
          'Mild or none': '(0.50, ∞)',
        },
      },
    ],
    signsOfSevere: [
      'Heavily calcified, barely moving cusps',
      'Rounded, late-peaking CW envelope',
    ],
    method:
      'Record CW from several windows and keep the highest velocity. Find the valve area by the continuity equation, from the LVOT diameter, the LVOT VTI and the aortic VTI.',
    limits:
      'No single measurement decides the grade. Weigh several together. When the area is small but the gradient is low, recheck the measurements first. Then look at the stroke volume index, which is low below 35 mL/m², and the ejection fraction, which is reduced below 50%.',
    otherGuidelines:
      'ACC/AHA 2020 starts mild stenosis at 2.0 m/s and calls 5.0 m/s or more very severe.',
    sourceIds: ['eacvi-ase-2017-aortic-stenosis', 'acc-aha-2020-valve'],
    calculatorIds: [
      'aortic-valve-area-vti',
      'aortic-valve-area-index',
      'aortic-dimensionless-index',
      'aortic-valve-area-vmax',
      'energy-loss-index',
      'projected-aortic-valve-area',
      'aortic-acceleration-time-ratio',
      'transaortic-flow-rate',
      'valvuloarterial-impedance',
    ],
  },
  {
    id: 'mitral-stenosis',
    name: 'Mitral stenosis (rheumatic)',
    aliases: ['MS', 'mitral valve', 'PHT'],
    parameters: [
      {
        name: 'Valve area',
        unit: 'cm²',
        bands: {
          Severe: '(-∞, 1.5]',
          Moderate: '(1.5, 2.5]',
          'Mild or none': '(2.5, ∞)',
        },
      },
      {
        name: 'Pressure half-time',
        unit: 'ms',
        bands: {
          'Mild or none': '(-∞, 100)',
          Moderate: '[100, 150)',
          Severe: '[150, ∞)',
        },
      },
      {
        name: 'Mean gradient',
        unit: 'mmHg',
        bands: {
          'Mild or none': '(-∞, 5)',
          Moderate: '[5, 10)',
          Severe: '[10, ∞)',
        },
        note: 'These limits apply at 60–80 beats a minute.',
      },
      {
        name: 'Pulmonary systolic pressure',
        unit: 'mmHg',
        bands: {
          'Mild or none': '(-∞, 30)',
          Moderate: '[30, 50)',
          Severe: '[50, ∞)',
        },
      },
    ],
    signsOfSevere: [
      'Fused commissures with a small planimetered orifice',
      'Marked LA enlargement',
    ],
    method:
      'Trace the orifice at the leaflet tips in the short axis; planimetry is the reference method. Take the mean gradient and pressure half-time from a CW trace of the inflow.',
    limits:
      'The gradient depends on heart rate and flow. Mild and moderate stenosis together are also called progressive stenosis.',
    superseded:
      'In 2009 an area above 1.5 cm² was mild, 1.0–1.5 cm² was moderate and below 1.0 cm² was severe. A severe mean gradient was above 10 mmHg.',
    sourceIds: [
      'ase-2023-rheumatic',
      'acc-aha-2020-valve',
      'eae-ase-2009-stenosis',
    ],
    calculatorIds: [
      'mitral-valve-area-pressure-half-time',
      'rv-systolic-pressure-tr',
      'mitral-valve-area-continuity',
      'mitral-valve-area-pisa',
      'wilkins-score',
    ],
  },
  {
    id: 'tricuspid-stenosis',
    name: 'Tricuspid stenosis',
    aliases: ['TS', 'tricuspid valve'],
    parameters: [
      {
        name: 'Mean gradient',
        unit: 'mmHg',
        bands: { 'Below threshold': '(-∞, 5)', Significant: '[5, ∞)' },
      },
      {
        name: 'Inflow VTI',
        unit: 'cm',
        quantity: 'velocityTimeIntegral',
        bands: { 'Below threshold': '(-∞, 60]', Significant: '(60, ∞)' },
        note: 'The 2023 guideline is reported to include exactly 60.',
      },
      {
        name: 'Pressure half-time',
        unit: 'ms',
        bands: { 'Below threshold': '(-∞, 190)', Significant: '[190, ∞)' },
      },
      {
        name: 'Valve area',
        unit: 'cm²',
        bands: {
          Severe: '(-∞, 1.0]',
          Moderate: '(1.0, 1.5]',
          'Mild or none': '(1.5, ∞)',
        },
      },
    ],
    signsOfSevere: ['At least moderate RA enlargement', 'Dilated IVC'],
    method:
      'Record CW through the tricuspid inflow from the apex or the RV inflow view, and average the measurements over the breathing cycle.',
    limits:
      'Tricuspid regurgitation increases forward flow and so raises the gradient.',
    sourceIds: ['eae-ase-2009-stenosis', 'ase-2023-rheumatic'],
    calculatorIds: ['tricuspid-valve-area-continuity'],
  },
  {
    id: 'pulmonary-stenosis',
    name: 'Pulmonary stenosis',
    aliases: ['PS', 'pulmonic stenosis'],
    parameters: [
      {
        name: 'Peak velocity',
        unit: 'm/s',
        bands: {
          'Mild or none': '(-∞, 3.0)',
          Moderate: '[3.0, 4.0]',
          Severe: '(4.0, ∞)',
        },
      },
      {
        name: 'Peak gradient',
        unit: 'mmHg',
        bands: {
          'Mild or none': '(-∞, 36)',
          Moderate: '[36, 64]',
          Severe: '(64, ∞)',
        },
      },
    ],
    signsOfSevere: ['RV hypertrophy', 'Systolic septal flattening'],
    method:
      'Record CW through the pulmonary valve in the parasternal short axis. Step the PW sample along the outflow tract to find the level of the obstruction.',
    limits:
      'RV systolic pressure no longer equals pulmonary artery pressure. Subtract the gradient from it to estimate the pulmonary pressure.',
    sourceIds: ['eae-ase-2009-stenosis'],
    calculatorIds: ['bernoulli-gradient'],
  },
];
