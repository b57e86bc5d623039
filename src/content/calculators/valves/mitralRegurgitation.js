import {
  getLvotStrokeVolume,
  getMitralStrokeVolume,
  getPercentDecrease,
  getPisaOrificeArea,
} from '../../../calculation/formulas';
import { isGreater } from '../../../calculation/rounding';
import {
  REGURGITANT_FRACTION_BANDS,
  REGURGITANT_VOLUME_BANDS,
} from '../sharedBands';
import {
  LVOT_DIAMETER_GUIDANCE,
  LVOT_VTI_GUIDANCE,
  MITRAL_ANNULUS_GUIDANCE,
  MORE_THAN_MILD_AR_LIMIT,
  TWO_DIAMETERS_LIMIT,
} from '../sharedText';

const INFLOW_BELOW_OUTFLOW_RULE = {
  when: values =>
    isGreater(getLvotStrokeVolume(values), getMitralStrokeVolume(values)),
  reason: 'The mitral inflow volume is smaller than the LVOT stroke volume.',
};

export const MITRAL_REGURGITATION_CALCULATORS = [
  {
    id: 'mitral-regurgitation-orifice-area-pisa',
    name: 'MR effective regurgitant orifice (PISA)',
    aliases: [
      'EROA',
      'ERO',
      'mitral regurgitation',
      'flow convergence',
      'MR PISA',
      'PISA',
      'effective regurgitant orifice area',
    ],
    inputs: [
      { key: 'pisaRadius', measurementId: 'mrPisaRadius' },
      { key: 'aliasingVelocity', measurementId: 'mrAliasingVelocity' },
      'mrVelocity',
    ],
    formulaTemplate:
      '2 × π × {pisaRadius}² × {aliasingVelocity} ÷ ({mrVelocity} × 100)',
    calculate: ({ pisaRadius, aliasingVelocity, mrVelocity }) =>
      getPisaOrificeArea(pisaRadius, aliasingVelocity, mrVelocity),
    resultSymbol: 'EROA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild (grade I)', tone: 'mild', below: 0.2 },
          { label: 'Moderate (grade II)', tone: 'moderate', below: 0.3 },
          { label: 'Moderate (grade III)', tone: 'moderate', below: 0.4 },
          { label: 'Severe (grade IV)', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Zoom on the valve and move the colour baseline in the direction of the jet until the aliasing velocity is about 30–40 cm/s.',
      'Measure the radius from the first aliasing boundary to the regurgitant orifice.',
      'Choose the frame that matches the moment of peak velocity on the continuous-wave trace.',
    ],
    limits: [
      'In secondary regurgitation the orifice is oval, and the method underestimates it.',
      'The method overstates a jet that occurs only in late systole, or a convergence zone that a wall confines.',
      'If there are several jets, each needs its own measurement.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
  {
    id: 'regurgitant-volume-pisa',
    name: 'Regurgitant volume (PISA)',
    aliases: ['RVol', 'MR volume', 'AR volume', 'TR volume'],
    inputs: ['pisaRadius', 'aliasingVelocity', 'jetVelocity', 'jetVti'],
    formulaTemplate:
      '2 × π × {pisaRadius}² × {aliasingVelocity} ÷ ({jetVelocity} × 100) × {jetVti}',
    calculate: ({ pisaRadius, aliasingVelocity, jetVelocity, jetVti }) =>
      getPisaOrificeArea(pisaRadius, aliasingVelocity, jetVelocity) * jetVti,
    resultSymbol: 'RVol',
    resultUnit: 'mL',
    resultDecimals: 0,
    bandSets: [
      {
        context: 'Mitral or aortic',
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild (grade I)', tone: 'mild', below: 30 },
          { label: 'Moderate (grade II)', tone: 'moderate', below: 45 },
          { label: 'Moderate (grade III)', tone: 'moderate', below: 60 },
          { label: 'Severe (grade IV)', tone: 'severe' },
        ],
      },
      {
        context: 'Tricuspid',
        basis: 'guideline',
        sourceIds: ['ase-2017-regurgitation'],
        bands: [
          { label: 'Mild', tone: 'mild', below: 30 },
          { label: 'Moderate', tone: 'moderate', below: 45 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Move the colour baseline in the direction of the jet, note the aliasing velocity, and measure the radius from the first aliasing boundary to the orifice.',
      'Trace the continuous-wave envelope of the same jet for its peak velocity and VTI.',
      'If the jet lasts for only part of the beat, trace its dense part alone.',
    ],
    limits: [
      'The method assumes that the orifice keeps the same size for the whole beat.',
      'Regurgitant volume changes with blood pressure and loading conditions.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
  {
    id: 'mitral-regurgitant-volume-doppler',
    name: 'MR regurgitant volume (stroke volume method)',
    aliases: [
      'RVol',
      'quantitative Doppler',
      'volumetric',
      'mitral regurgitation',
    ],
    inputs: [
      'mitralAnnulusDiameter',
      'mitralAnnulusVti',
      'lvotDiameter',
      'lvotVti',
    ],
    formulaTemplate:
      'π × ({mitralAnnulusDiameter} ÷ 2)² × {mitralAnnulusVti} − π × ({lvotDiameter} ÷ 2)² × {lvotVti}',
    calculate: values =>
      getMitralStrokeVolume(values) - getLvotStrokeVolume(values),
    notComputable: [INFLOW_BELOW_OUTFLOW_RULE],
    resultSymbol: 'RVol',
    resultUnit: 'mL',
    resultDecimals: 0,
    bandSets: [REGURGITANT_VOLUME_BANDS],
    guidance: [
      MITRAL_ANNULUS_GUIDANCE,
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
    ],
    limits: [
      MORE_THAN_MILD_AR_LIMIT,
      TWO_DIAMETERS_LIMIT,
      'The saddle-shaped mitral annulus is treated as a circle.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
  {
    id: 'mitral-regurgitant-fraction',
    name: 'MR regurgitant fraction',
    aliases: ['RF', 'mitral regurgitation', 'quantitative Doppler'],
    inputs: [
      'mitralAnnulusDiameter',
      'mitralAnnulusVti',
      'lvotDiameter',
      'lvotVti',
    ],
    formulaTemplate:
      '(1 − {lvotDiameter}² × {lvotVti} ÷ ({mitralAnnulusDiameter}² × {mitralAnnulusVti})) × 100',
    calculate: values =>
      getPercentDecrease(
        getMitralStrokeVolume(values),
        getLvotStrokeVolume(values),
      ),
    notComputable: [INFLOW_BELOW_OUTFLOW_RULE],
    resultSymbol: 'RF',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [REGURGITANT_FRACTION_BANDS],
    guidance: [
      MITRAL_ANNULUS_GUIDANCE,
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
    ],
    limits: [
      MORE_THAN_MILD_AR_LIMIT,
      'Measurement error alone can produce a fraction of up to about 20% in a valve that does not leak.',
    ],
    sourceIds: ['ase-2017-regurgitation'],
  },
];
