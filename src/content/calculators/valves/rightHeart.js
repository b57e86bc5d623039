import {
  getContinuityArea,
  getPisaOrificeArea,
} from '../../../calculation/formulas';
import {
  LVOT_DIAMETER_GUIDANCE,
  LVOT_VTI_GUIDANCE,
  PR_JET_GUIDANCE,
} from '../sharedText';

export const RIGHT_HEART_CALCULATORS = [
  {
    id: 'tricuspid-regurgitation-orifice-area-pisa',
    name: 'TR effective regurgitant orifice (PISA)',
    aliases: ['EROA', 'ERO', 'tricuspid regurgitation'],
    inputs: [
      { key: 'pisaRadius', measurementId: 'trPisaRadius' },
      { key: 'aliasingVelocity', measurementId: 'trAliasingVelocity' },
      'trVelocity',
    ],
    formulaTemplate:
      '2 × π × {pisaRadius}² × {aliasingVelocity} ÷ ({trVelocity} × 100)',
    calculate: ({ pisaRadius, aliasingVelocity, trVelocity }) =>
      getPisaOrificeArea(pisaRadius, aliasingVelocity, trVelocity),
    resultSymbol: 'EROA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [
      {
        context: 'Three-grade scheme',
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild', tone: 'mild', below: 0.2 },
          { label: 'Moderate', tone: 'moderate', below: 0.4 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
      {
        context: 'Five-grade scheme',
        basis: 'study',
        sourceIds: ['hahn-2017'],
        bands: [
          { label: 'Mild', tone: 'mild', below: 0.2 },
          { label: 'Moderate', tone: 'moderate', below: 0.4 },
          { label: 'Severe', tone: 'severe', below: 0.6 },
          { label: 'Massive', tone: 'severe', below: 0.8 },
          { label: 'Torrential', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Move the colour baseline in the direction of the jet until the aliasing velocity is about 28 cm/s.',
      'Measure the radius in mid-systole, and average several beats across the breathing cycle.',
    ],
    limits: [
      'A slow jet, tethered leaflets and an orifice that is not round all make the area too small.',
      'The formula makes no correction for the angle between the leaflets.',
    ],
    sourceIds: ['ase-2017-regurgitation', 'hahn-2017'],
  },
  {
    id: 'tricuspid-valve-area-continuity',
    name: 'Tricuspid valve area (continuity)',
    aliases: ['TVA', 'tricuspid stenosis', 'TS'],
    inputs: ['lvotDiameter', 'lvotVti', 'tricuspidVti'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti} ÷ {tricuspidVti}',
    calculate: ({ lvotDiameter, lvotVti, tricuspidVti }) =>
      getContinuityArea(lvotDiameter, lvotVti, tricuspidVti),
    resultSymbol: 'TVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2023-rheumatic'],
        bands: [
          { label: 'Severe', tone: 'severe', upTo: 1 },
          { label: 'Moderate', tone: 'moderate', upTo: 1.5 },
          { label: 'Mild or none', tone: 'neutral' },
        ],
      },
    ],
    guidance: [
      'Record tricuspid inflow with continuous-wave Doppler, and average several beats across the breathing cycle.',
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
    ],
    limits: [
      'More than mild tricuspid regurgitation makes the area too small.',
      'The method fails with significant aortic regurgitation or a shunt, because the two valves then carry different volumes.',
      'Dividing 190 by the pressure half-time is an alternative, but a less reliable one.',
    ],
    sourceIds: ['ase-2023-rheumatic', 'eae-ase-2009-stenosis'],
  },
  {
    id: 'pulmonary-regurgitation-index',
    name: 'Pulmonary regurgitation index',
    aliases: ['PR index', 'pulmonic regurgitation', 'Fallot'],
    inputs: ['regurgitationDuration', 'diastoleDuration'],
    formulaTemplate: '{regurgitationDuration} ÷ {diastoleDuration}',
    calculate: ({ regurgitationDuration, diastoleDuration }) =>
      regurgitationDuration / diastoleDuration,
    notComputable: [
      {
        when: ({ regurgitationDuration, diastoleDuration }) =>
          regurgitationDuration > diastoleDuration,
        reason: 'The PR signal cannot last longer than diastole.',
      },
    ],
    resultSymbol: 'PR index',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          {
            label: 'Supports more than mild regurgitation',
            tone: 'moderate',
            below: 0.77,
          },
          { label: 'Not shortened', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      PR_JET_GUIDANCE,
      'Time diastole from the end of one forward-flow signal to the start of the next.',
    ],
    limits: [
      'A stiff RV also cuts the signal short, even when regurgitation is not severe.',
      'The threshold comes mainly from people with repaired tetralogy of Fallot.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
];
