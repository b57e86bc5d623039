import {
  getContinuityArea,
  getPisaOrificeArea,
} from '../../../calculation/formulas';
import { MITRAL_VALVE_AREA_BANDS } from '../sharedBands';
import {
  LVOT_DIAMETER_GUIDANCE,
  LVOT_DIAMETER_LIMIT,
  LVOT_VTI_GUIDANCE,
  MITRAL_STENOSIS_GRADES_LIMIT,
} from '../sharedText';

export const MITRAL_STENOSIS_CALCULATORS = [
  {
    id: 'mitral-valve-area-pressure-half-time',
    name: 'Mitral valve area (pressure half-time)',
    aliases: ['MVA', 'PHT', 'P½t', 'Hatle', 'mitral stenosis'],
    inputs: ['pressureHalfTime'],
    formulaTemplate: '220 ÷ {pressureHalfTime}',
    calculate: ({ pressureHalfTime }) => 220 / pressureHalfTime,
    resultSymbol: 'MVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [MITRAL_VALVE_AREA_BANDS],
    guidance: [
      'Record mitral inflow with continuous-wave Doppler and draw a line along the downslope of the E wave.',
      'If the downslope has a steep early part and a flatter later part, follow the later, mid-diastolic one.',
      'In atrial fibrillation, average five beats or more.',
      'If you have only the deceleration time, multiply it by 0.29 to estimate the half-time.',
    ],
    limits: [
      'The constant 220 comes from rheumatic stenosis. It does not apply to a calcified annulus or a prosthesis.',
      'Significant aortic regurgitation, a stiff LV or an atrial septal defect shortens the half-time and makes the area too large.',
      'The method is unreliable soon after balloon valvotomy.',
      MITRAL_STENOSIS_GRADES_LIMIT,
    ],
    sourceIds: ['ase-2023-rheumatic', 'hatle-1979', 'eae-ase-2009-stenosis'],
  },
  {
    id: 'mitral-valve-area-continuity',
    name: 'Mitral valve area (continuity)',
    aliases: ['MVA', 'mitral stenosis', 'mitral EOA'],
    inputs: ['lvotDiameter', 'lvotVti', 'mitralVti'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti} ÷ {mitralVti}',
    calculate: ({ lvotDiameter, lvotVti, mitralVti }) =>
      getContinuityArea(lvotDiameter, lvotVti, mitralVti),
    resultSymbol: 'MVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [MITRAL_VALVE_AREA_BANDS],
    guidance: [
      LVOT_DIAMETER_GUIDANCE,
      LVOT_VTI_GUIDANCE,
      'Record mitral inflow with continuous-wave Doppler and trace all of diastole.',
    ],
    limits: [
      'Mitral regurgitation makes the area too small, and aortic regurgitation makes it too large.',
      'In atrial fibrillation stroke volume changes from beat to beat, so the result is unreliable.',
      LVOT_DIAMETER_LIMIT,
      MITRAL_STENOSIS_GRADES_LIMIT,
    ],
    sourceIds: ['ase-2023-rheumatic', 'eae-ase-2009-stenosis'],
  },
  {
    id: 'mitral-valve-area-pisa',
    name: 'Mitral valve area (PISA)',
    aliases: ['MVA', 'flow convergence', 'mitral stenosis'],
    inputs: [
      { key: 'pisaRadius', measurementId: 'msPisaRadius' },
      { key: 'aliasingVelocity', measurementId: 'msAliasingVelocity' },
      'mitralPeakVelocity',
      'leafletAngle',
    ],
    formulaTemplate:
      '2 × π × {pisaRadius}² × {aliasingVelocity} ÷ ({mitralPeakVelocity} × 100) × {leafletAngle} ÷ 180',
    calculate: ({
      pisaRadius,
      aliasingVelocity,
      mitralPeakVelocity,
      leafletAngle,
    }) =>
      getPisaOrificeArea(pisaRadius, aliasingVelocity, mitralPeakVelocity) *
      (leafletAngle / 180),
    resultSymbol: 'MVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [MITRAL_VALVE_AREA_BANDS],
    guidance: [
      'Zoom on the valve and move the colour baseline in the direction of the inflow.',
      'In early diastole, measure the radius of the convergence zone on the atrial side of the valve.',
      'On the same frame, measure the angle of the funnel that the two leaflets form.',
    ],
    limits: [
      'The radius is squared, and the angle varies between observers.',
      'A single frame is taken to represent the whole of diastole.',
      MITRAL_STENOSIS_GRADES_LIMIT,
    ],
    sourceIds: ['ase-2023-rheumatic', 'eae-ase-2009-stenosis'],
  },
  {
    id: 'wilkins-score',
    name: 'Wilkins mitral valve score',
    aliases: [
      'MGH score',
      'valvuloplasty',
      'commissurotomy',
      'mitral stenosis',
    ],
    inputs: [
      'mobilityScore',
      'thickeningScore',
      'calcificationScore',
      'subvalvularScore',
    ],
    formulaTemplate:
      '{mobilityScore} + {thickeningScore} + {calcificationScore} + {subvalvularScore}',
    calculate: ({
      mobilityScore,
      thickeningScore,
      calcificationScore,
      subvalvularScore,
    }) =>
      mobilityScore + thickeningScore + calcificationScore + subvalvularScore,
    resultSymbol: 'Score',
    resultUnit: 'points',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'study',
        sourceIds: ['wilkins-1988'],
        bands: [
          { label: 'Favourable anatomy', tone: 'normal', upTo: 8 },
          { label: 'Intermediate', tone: 'mild', upTo: 11 },
          { label: 'Unfavourable anatomy', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'For mobility, score 1 if only the tips are restricted, 2 if the base and middle still move normally, 3 if movement is mainly from the base, and 4 if the leaflets barely move.',
      'For thickening, score 1 for leaflets of about 4–5 mm, 2 for margins of 5–8 mm, 3 for 5–8 mm along the whole leaflet, and 4 for more than 8–10 mm throughout.',
      'For calcification, score 1 for a single bright spot, 2 for spots scattered along the margins, 3 if they reach the middle of the leaflet, and 4 if they cover most of it.',
      'For subvalvular thickening, score 1 if it is minimal, 2 if it involves up to a third of the chordae, 3 if it reaches their distal third, and 4 if it reaches the papillary muscles.',
    ],
    limits: [
      'The score leaves out commissural calcium and mitral regurgitation, although both affect the outcome of valvotomy.',
      'Each grade is a visual judgement, and the score applies only to rheumatic valves.',
    ],
    sourceIds: ['wilkins-1988', 'ase-2023-rheumatic'],
  },
];
