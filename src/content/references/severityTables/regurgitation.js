export const REGURGITATION_TABLES = [
  {
    id: 'aortic-regurgitation',
    name: 'Aortic regurgitation',
    aliases: ['AR', 'AI', 'aortic insufficiency', 'EROA', 'PISA'],
    parameters: [
      {
        name: 'Vena contracta width',
        unit: 'cm',
        bands: {
          Mild: '(-∞, 0.3)',
          Moderate: '[0.3, 0.6]',
          Severe: '(0.6, ∞)',
        },
      },
      {
        name: 'Jet width / LVOT width',
        unit: '%',
        bands: {
          'Mild (grade I)': '(-∞, 25)',
          'Moderate (grade II)': '[25, 46)',
          'Moderate (grade III)': '[46, 65)',
          'Severe (grade IV)': '[65, ∞)',
        },
      },
      {
        name: 'Pressure half-time',
        unit: 'ms',
        bands: {
          Severe: '(-∞, 200)',
          Moderate: '[200, 500]',
          Mild: '(500, ∞)',
        },
      },
      {
        name: 'Effective regurgitant orifice',
        unit: 'cm²',
        bands: {
          'Mild (grade I)': '(-∞, 0.10)',
          'Moderate (grade II)': '[0.10, 0.20)',
          'Moderate (grade III)': '[0.20, 0.30)',
          'Severe (grade IV)': '[0.30, ∞)',
        },
      },
      {
        name: 'Regurgitant volume',
        unit: 'mL',
        bands: {
          'Mild (grade I)': '(-∞, 30)',
          'Moderate (grade II)': '[30, 45)',
          'Moderate (grade III)': '[45, 60)',
          'Severe (grade IV)': '[60, ∞)',
        },
      },
      {
        name: 'Regurgitant fraction',
        unit: '%',
        bands: {
          'Mild (grade I)': '(-∞, 30)',
          'Moderate (grade II)': '[30, 40)',
          'Moderate (grade III)': '[40, 50)',
          'Severe (grade IV)': '[50, ∞)',
        },
      },
    ],
    signsOfSevere: [
      'Flail cusp or wide coaptation gap',
      'Prominent flow reversal throughout diastole in the descending aorta',
      'Dilated LV when chronic',
    ],
    method:
      'Measure the vena contracta and jet width in a zoomed parasternal long axis. Record the CW slope from the apex, and check flow in the descending aorta with PW.',
    limits:
      'No single measurement decides the grade. Weigh several together. Grade III can be severe when several other signs agree. A stiff LV also shortens the pressure half-time.',
    sourceIds: ['ase-2017-regurgitation'],
    calculatorIds: [
      'aortic-regurgitation-jet-width-ratio',
      'aortic-regurgitation-orifice-area-pisa',
      'regurgitant-volume-pisa',
      'aortic-regurgitant-fraction',
    ],
  },
  {
    id: 'mitral-regurgitation',
    name: 'Mitral regurgitation',
    aliases: ['MR', 'mitral insufficiency', 'EROA', 'PISA'],
    parameters: [
      {
        name: 'Vena contracta width',
        unit: 'cm',
        bands: {
          Mild: '(-∞, 0.3)',
          Moderate: '[0.3, 0.7)',
          Severe: '[0.7, ∞)',
        },
      },
      {
        name: 'Effective regurgitant orifice',
        unit: 'cm²',
        bands: {
          'Mild (grade I)': '(-∞, 0.20)',
          'Moderate (grade II)': '[0.20, 0.30)',
          'Moderate (grade III)': '[0.30, 0.40)',
          'Severe (grade IV)': '[0.40, ∞)',
        },
      },
      {
        name: 'Regurgitant volume',
        unit: 'mL',
        bands: {
          'Mild (grade I)': '(-∞, 30)',
          'Moderate (grade II)': '[30, 45)',
          'Moderate (grade III)': '[45, 60)',
          'Severe (grade IV)': '[60, ∞)',
        },
      },
      {
        name: 'Regurgitant fraction',
        unit: '%',
        bands: {
          'Mild (grade I)': '(-∞, 30)',
          'Moderate (grade II)': '[30, 40)',
          'Moderate (grade III)': '[40, 50)',
          'Severe (grade IV)': '[50, ∞)',
        },
      },
    ],
    signsOfSevere: [
      'Flail leaflet or large coaptation gap',
      'Systolic flow reversal in the pulmonary veins',
      'Dominant E wave above 1.2 m/s',
      'Dense, triangular CW envelope',
    ],
    method:
      'Measure the vena contracta in a zoomed long-axis view. Find the orifice and volume by PISA or by comparing mitral and LVOT stroke volumes, and check the pulmonary veins with PW.',
    limits:
      'No single measurement decides the grade. Weigh several together. Grade III can be severe when several other signs agree. In secondary MR, PISA underestimates the orifice, and volumes may be lower.',
    sourceIds: ['ase-2017-regurgitation'],
    calculatorIds: [
      'mitral-regurgitation-orifice-area-pisa',
      'regurgitant-volume-pisa',
      'mitral-regurgitant-fraction',
      'mitral-regurgitant-volume-doppler',
    ],
  },
  {
    id: 'tricuspid-regurgitation',
    name: 'Tricuspid regurgitation',
    aliases: ['TR', 'tricuspid insufficiency', 'EROA', 'PISA'],
    parameters: [
      {
        name: 'Vena contracta width',
        unit: 'cm',
        bands: {
          Mild: '(-∞, 0.3)',
          Moderate: '[0.3, 0.7)',
          Severe: '[0.7, ∞)',
        },
      },
      {
        name: 'PISA radius',
        unit: 'cm',
        bands: {
          Mild: '(-∞, 0.5]',
          Moderate: '(0.5, 0.9]',
          Severe: '(0.9, ∞)',
        },
        note: 'These limits apply at an aliasing velocity of about 28 cm/s.',
      },
      {
        name: 'Effective regurgitant orifice',
        unit: 'cm²',
        bands: {
          Mild: '(-∞, 0.20)',
          Moderate: '[0.20, 0.40)',
          Severe: '[0.40, ∞)',
        },
      },
      {
        name: 'Regurgitant volume',
        unit: 'mL',
        bands: { Mild: '(-∞, 30)', Moderate: '[30, 45)', Severe: '[45, ∞)' },
      },
      {
        name: 'Effective regurgitant orifice, five-grade scheme',
        unit: 'cm²',
        note: 'This scheme, from Hahn 2017, divides severe TR into three grades.',
        bands: {
          Mild: '(-∞, 0.20)',
          Moderate: '[0.20, 0.40)',
          Severe: '[0.40, 0.60)',
          Massive: '[0.60, 0.80)',
          Torrential: '[0.80, ∞)',
        },
      },
    ],
    signsOfSevere: [
      'Systolic flow reversal in the hepatic veins',
      'Dense, triangular, early-peaking CW envelope',
      'Tricuspid E wave above 1.0 m/s',
      'Dilated annulus with leaflets that do not meet',
    ],
    method:
      'Measure the vena contracta and the PISA radius in a zoomed apical or RV inflow view. Record the jet with CW, and check the hepatic veins with PW.',
    limits:
      'No single measurement decides the grade. Weigh several together. The velocity of the jet reflects pressure, not the amount of regurgitation.',
    sourceIds: ['ase-2017-regurgitation', 'hahn-2017'],
    calculatorIds: [
      'tricuspid-regurgitation-orifice-area-pisa',
      'regurgitant-volume-pisa',
    ],
  },
  {
    id: 'pulmonary-regurgitation',
    name: 'Pulmonary regurgitation',
    aliases: ['PR', 'pulmonic regurgitation'],
    parameters: [
      {
        name: 'Jet width / pulmonary annulus',
        unit: '%',
        bands: { 'Below threshold': '(-∞, 70]', 'Supports severe': '(70, ∞)' },
      },
      {
        name: 'Pressure half-time',
        unit: 'ms',
        bands: { 'Supports severe': '(-∞, 100)', 'Not shortened': '[100, ∞)' },
      },
      {
        name: 'Deceleration time',
        unit: 'ms',
        bands: { 'Supports severe': '(-∞, 260)', 'Not shortened': '[260, ∞)' },
      },
      {
        name: 'PR index',
        unit: '',
        bands: {
          'Supports more than mild regurgitation': '(-∞, 0.77)',
          'Not shortened': '[0.77, ∞)',
        },
      },
      {
        name: 'Regurgitant fraction',
        unit: '%',
        bands: { Mild: '(-∞, 20)', Moderate: '[20, 40]', Severe: '(40, ∞)' },
        note: 'These limits come mainly from MRI.',
      },
    ],
    signsOfSevere: [
      'Diastolic flow reversal in the branch pulmonary arteries',
      'Dense CW signal that ends early',
      'Dilated RV',
    ],
    method:
      'Assess the colour jet in the parasternal short axis and record it with CW. Check the branch pulmonary arteries for diastolic reversal with PW.',
    limits:
      'No single measurement decides the grade. Weigh several together. Severe PR is brief and smooth on colour Doppler, so it is easy to miss. A stiff RV also steepens the slope of the CW trace.',
    sourceIds: ['ase-2017-regurgitation'],
    calculatorIds: ['pulmonary-regurgitation-index'],
  },
];
