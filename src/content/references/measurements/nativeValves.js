export const NATIVE_VALVES = [
  {
    id: 'aortic-peak-velocity',
    name: 'Aortic valve peak velocity',
    aliases: ['AV Vmax'],
    unit: 'm/s',
    ranges: [{ normal: '(-∞, 2.0)' }],
    method:
      'Record CW through the aortic valve from several windows and keep the highest clear signal.',
    limits:
      'Velocity rises with flow. The 2017 recommendations call up to 2.5 m/s with thickened cusps sclerosis, not stenosis.',
    sourceIds: ['acc-aha-2020-valve', 'eacvi-ase-2017-aortic-stenosis'],
    calculatorIds: ['bernoulli-gradient', 'aortic-valve-area-vmax'],
  },
  {
    id: 'aortic-valve-area',
    name: 'Aortic valve area (anatomical)',
    aliases: ['AVA'],
    unit: 'cm²',
    ranges: [{ normal: '[3.0, 4.0]' }],
    method:
      'Trace the open orifice in mid-systole in a zoomed short-axis view.',
    limits:
      'This is the anatomical area. Areas from the continuity equation are often smaller in healthy adults.',
    basis: 'convention',
    sourceIds: ['eae-ase-2009-stenosis'],
    calculatorIds: ['aortic-valve-area-vti', 'aortic-valve-area-vmax'],
  },
  {
    id: 'mitral-valve-area',
    name: 'Mitral valve area',
    aliases: ['MVA'],
    unit: 'cm²',
    ranges: [{ normal: '[4.0, 6.0]' }],
    method:
      'Trace the orifice at the leaflet tips in mid-diastole in the parasternal short axis.',
    limits:
      'High gain makes the orifice look smaller, and a cut above the tips makes it look larger.',
    basis: 'convention',
    sourceIds: ['eae-ase-2009-stenosis', 'ase-2023-rheumatic'],
    calculatorIds: [
      'mitral-valve-area-pressure-half-time',
      'mitral-valve-area-continuity',
      'mitral-valve-area-pisa',
    ],
  },
  {
    id: 'tricuspid-annulus-diameter',
    name: 'Tricuspid annulus diameter',
    aliases: ['TA', 'annular dilation'],
    unit: 'cm',
    threshold: { label: 'Significant dilatation', interval: '[4.0, ∞)' },
    method:
      'In the apical 4-chamber view at end-diastole, measure between the hinge points of the leaflets.',
    limits:
      'The annulus is oval, so a 2D diameter understates it. Sources differ on whether exactly 4.0 cm counts as dilated.',
    sourceIds: ['ase-2017-regurgitation', 'acc-aha-2020-valve'],
  },
  {
    id: 'pulmonary-peak-velocity',
    name: 'Pulmonary valve peak velocity',
    aliases: ['PV Vmax'],
    unit: 'm/s',
    ranges: [{ normal: '(-∞, 1.5)' }],
    method:
      'Record CW through the pulmonary valve in the parasternal short axis or the RV outflow view.',
    limits: 'Velocity rises with flow, for example with a left-to-right shunt.',
    basis: 'convention',
    sourceIds: ['eae-ase-2009-stenosis'],
  },
  {
    id: 'lvot-peak-gradient',
    name: 'LVOT peak gradient',
    aliases: ['LVOTO', 'HCM'],
    unit: 'mmHg',
    threshold: { label: 'Obstruction', interval: '[30, ∞)' },
    method:
      'Record CW through the outflow tract from the apex, at rest and with provocation such as a Valsalva manoeuvre.',
    limits:
      'The MR jet lies close by and is faster, so sampling it by mistake overstates the gradient.',
    sourceIds: ['aha-acc-2024-hypertrophic-cardiomyopathy'],
    calculatorIds: ['bernoulli-gradient'],
  },
];
