import {
  getLvotStrokeVolume,
  getMitralStrokeVolume,
  getPercentDecrease,
  getPisaOrificeArea,
} from '../../../calculation/formulas';
import { isGreater } from '../../../calculation/rounding';
import { REGURGITANT_FRACTION_BANDS } from '../sharedBands';
import {
  LVOT_DIAMETER_GUIDANCE,
  LVOT_VTI_GUIDANCE,
  MITRAL_ANNULUS_GUIDANCE,
  TWO_DIAMETERS_LIMIT,
} from '../sharedText';

export const AORTIC_REGURGITATION_CALCULATORS = [
  {
    id: 'aortic-regurgitation-orifice-area-pisa',
    name: 'AR effective regurgitant orifice (PISA)',
    aliases: [
      'EROA',
      'ERO',
      'aortic regurgitation',
      'aortic insufficiency',
      'AI',
    ],
    inputs: [
      { key: 'pisaRadius', measurementId: 'arPisaRadius' },
      { key: 'aliasingVelocity', measurementId: 'arAliasingVelocity' },
      'arVelocity',
    ],
    formulaTemplate:
      '2 × π × {pisaRadius}² × {aliasingVelocity} ÷ ({arVelocity} × 100)',
    calculate: ({ pisaRadius, aliasingVelocity, arVelocity }) =>
      getPisaOrificeArea(pisaRadius, aliasingVelocity, arVelocity),
    resultSymbol: 'EROA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild (grade I)', tone: 'mild', below: 0.1 },
          { label: 'Moderate (grade II)', tone: 'moderate', below: 0.2 },
          { label: 'Moderate (grade III)', tone: 'moderate', below: 0.3 },
          { label: 'Severe (grade IV)', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Use an apical view for a central jet and the parasternal long-axis view for an eccentric one.',
      'Move the colour baseline in the direction of the jet.',
      'Take both the radius and the continuous-wave velocity in early diastole.',
    ],
    limits: [
      'Shadows from calcified cusps can hide the convergence zone.',
      'The result is less reliable if the root is dilated or there are several jets.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
  {
    id: 'aortic-regurgitant-fraction',
    name: 'AR regurgitant fraction',
    aliases: [
      'RF',
      'aortic regurgitation',
      'aortic insufficiency',
      'quantitative Doppler',
    ],
    inputs: [
      'lvotDiameter',
      'lvotVti',
      'mitralAnnulusDiameter',
      'mitralAnnulusVti',
    ],
    formulaTemplate:
      '(1 − {mitralAnnulusDiameter}² × {mitralAnnulusVti} ÷ ({lvotDiameter}² × {lvotVti})) × 100',
    calculate: values =>
      getPercentDecrease(
        getLvotStrokeVolume(values),
        getMitralStrokeVolume(values),
      ),
    notComputable: [
      {
        when: values =>
          isGreater(getMitralStrokeVolume(values), getLvotStrokeVolume(values)),
        reason:
          'The LVOT stroke volume is smaller than the mitral inflow volume.',
      },
    ],
    resultSymbol: 'RF',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [REGURGITANT_FRACTION_BANDS],
    guidance: [
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
      MITRAL_ANNULUS_GUIDANCE,
    ],
    limits: [
      'The mitral valve is the reference, so the method fails if there is more than mild mitral regurgitation.',
      TWO_DIAMETERS_LIMIT,
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
  {
    id: 'aortic-regurgitation-jet-width-ratio',
    name: 'AR jet width / LVOT width',
    aliases: ['Jet height ratio', 'aortic regurgitation', 'Perry'],
    inputs: [
      'jetWidth',
      { key: 'lvotDiameter', measurementId: 'lvotDiastolicDiameter' },
    ],
    formulaTemplate: '{jetWidth} ÷ {lvotDiameter} × 100',
    calculate: ({ jetWidth, lvotDiameter }) => (jetWidth / lvotDiameter) * 100,
    notComputable: [
      {
        when: ({ jetWidth, lvotDiameter }) => jetWidth > lvotDiameter,
        reason: 'The jet cannot be wider than the LVOT.',
      },
    ],
    resultSymbol: 'Ratio',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild (grade I)', tone: 'mild', below: 25 },
          { label: 'Moderate (grade II)', tone: 'moderate', below: 46 },
          { label: 'Moderate (grade III)', tone: 'moderate', below: 65 },
          { label: 'Severe (grade IV)', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Zoom the parasternal long-axis view and set the colour scale to 50–70 cm/s.',
      'Measure the jet and the LVOT on the same diastolic frame, within 1 cm of the valve.',
    ],
    limits: [
      'The ratio applies only to a single, central jet.',
      'Colour gain and blood pressure both change the width of the jet.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
];
