import {
  getCircleArea,
  getContinuityArea,
  getProjectedValveArea,
} from '../../../calculation/formulas';
import { isGreater } from '../../../calculation/rounding';
import { AORTIC_VALVE_AREA_BANDS } from '../sharedBands';
import {
  AORTIC_AREA_THRESHOLD_LIMIT,
  AORTIC_JET_GUIDANCE,
  LVOT_DIAMETER_GUIDANCE,
  LVOT_DIAMETER_LIMIT,
  LVOT_OBSTRUCTION_LIMIT,
  LVOT_VTI_GUIDANCE,
} from '../sharedText';

export const AORTIC_STENOSIS_CALCULATORS = [
  {
    id: 'aortic-valve-area-vti',
    name: 'Aortic valve area (continuity, VTI)',
    aliases: [
      'AVA',
      'continuity equation',
      'aortic stenosis',
      'EOA',
      'aortic valve area',
    ],
    inputs: ['lvotDiameter', 'lvotVti', 'avVti'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti} ÷ {avVti}',
    calculate: ({ lvotDiameter, lvotVti, avVti }) =>
      getContinuityArea(lvotDiameter, lvotVti, avVti),
    resultSymbol: 'AVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    resultMeasurementId: 'valveArea',
    bandSets: [AORTIC_VALVE_AREA_BANDS],
    guidance: [LVOT_DIAMETER_GUIDANCE, LVOT_VTI_GUIDANCE, AORTIC_JET_GUIDANCE],
    limits: [
      LVOT_DIAMETER_LIMIT,
      'The LVOT is often oval. Treating it as a circle makes the valve area too small.',
      'At low flow the valve may not open fully, so moderate stenosis can appear severe.',
      LVOT_OBSTRUCTION_LIMIT,
      AORTIC_AREA_THRESHOLD_LIMIT,
    ],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis', 'acc-aha-2020-valve'],
  },
  {
    id: 'aortic-valve-area-vmax',
    name: 'Aortic valve area (continuity, peak velocity)',
    aliases: ['AVA Vmax', 'simplified continuity', 'aortic stenosis'],
    inputs: ['lvotDiameter', 'lvotVelocity', 'avVelocity'],
    formulaTemplate:
      'π × ({lvotDiameter} ÷ 2)² × {lvotVelocity} ÷ {avVelocity}',
    calculate: ({ lvotDiameter, lvotVelocity, avVelocity }) =>
      getContinuityArea(lvotDiameter, lvotVelocity, avVelocity),
    resultSymbol: 'AVA',
    resultUnit: 'cm²',
    resultDecimals: 2,
    resultMeasurementId: 'valveArea',
    bandSets: [AORTIC_VALVE_AREA_BANDS],
    guidance: [
      LVOT_DIAMETER_GUIDANCE,
      'Record the LVOT velocity with the pulsed-wave sample just on the ventricular side of the valve.',
      AORTIC_JET_GUIDANCE,
    ],
    limits: [
      'Peak velocities can replace VTIs only if the two Doppler curves have the same shape. Use the VTI method when you can.',
      LVOT_DIAMETER_LIMIT,
      AORTIC_AREA_THRESHOLD_LIMIT,
    ],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
  },
  {
    id: 'aortic-valve-area-index',
    name: 'Indexed aortic valve area',
    aliases: ['AVAi', 'AVA index', 'aortic stenosis'],
    inputs: ['lvotDiameter', 'lvotVti', 'avVti', 'bsa'],
    formulaTemplate: 'π × ({lvotDiameter} ÷ 2)² × {lvotVti} ÷ {avVti} ÷ {bsa}',
    calculate: ({ lvotDiameter, lvotVti, avVti, bsa }) =>
      getContinuityArea(lvotDiameter, lvotVti, avVti) / bsa,
    resultSymbol: 'AVAi',
    resultUnit: 'cm²/m²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 0.6 },
          { label: 'Moderate', tone: 'moderate', upTo: 0.85 },
          { label: 'Mild or none', tone: 'neutral' },
        ],
      },
    ],
    guidance: [LVOT_DIAMETER_GUIDANCE, LVOT_VTI_GUIDANCE, AORTIC_JET_GUIDANCE],
    limits: [
      'Indexing helps most in small adults. In obesity it makes stenosis look more severe than it is.',
      LVOT_DIAMETER_LIMIT,
    ],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
  },
  {
    id: 'aortic-dimensionless-index',
    name: 'Aortic dimensionless index',
    aliases: ['DI', 'DVI', 'velocity ratio', 'Doppler velocity index', 'DSI'],
    inputs: ['lvotVti', 'avVti'],
    formulaTemplate: '{lvotVti} ÷ {avVti}',
    calculate: ({ lvotVti, avVti }) => lvotVti / avVti,
    resultSymbol: 'DI',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        context: 'Native valve',
        basis: 'guideline',
        sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 0.25 },
          { label: 'Moderate', tone: 'moderate', upTo: 0.5 },
          { label: 'Mild or none', tone: 'neutral' },
        ],
      },
      {
        context: 'Surgical prosthesis',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          {
            label: 'Suggests significant stenosis',
            tone: 'severe',
            below: 0.25,
          },
          { label: 'Possible stenosis', tone: 'mild', upTo: 0.35 },
          { label: 'Normal', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      LVOT_VTI_GUIDANCE,
      AORTIC_JET_GUIDANCE,
      'In atrial fibrillation, take the two VTIs from beats with a similar cycle length.',
    ],
    limits: [
      'The index takes no account of LVOT size, so it misleads when the outflow tract is unusually wide or narrow.',
      'If the sample sits in the accelerating flow close to the valve, the index comes out too high.',
    ],
    sourceIds: ['eacvi-ase-2017-aortic-stenosis', 'ase-2024-prosthetic'],
  },
  {
    id: 'energy-loss-index',
    name: 'Energy loss index',
    aliases: [
      'ELI',
      'pressure recovery',
      'energy loss coefficient',
      'small aorta',
    ],
    inputs: ['valveArea', 'sinotubularDiameter', 'bsa'],
    formulaTemplate:
      '{valveArea} ÷ (1 − {valveArea} ÷ (π × ({sinotubularDiameter} ÷ 2)²)) ÷ {bsa}',
    calculate: ({ valveArea, sinotubularDiameter, bsa }) =>
      valveArea / (1 - valveArea / getCircleArea(sinotubularDiameter)) / bsa,
    notComputable: [
      {
        when: ({ valveArea, sinotubularDiameter }) =>
          valveArea >= getCircleArea(sinotubularDiameter),
        reason:
          'The valve area must be smaller than the cross-section of the aorta.',
      },
    ],
    resultSymbol: 'ELI',
    resultUnit: 'cm²/m²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['bse-2021-aortic-stenosis'],
        bands: [
          {
            label: 'Consistent with severe stenosis',
            tone: 'severe',
            below: 0.6,
          },
          { label: 'Not in the severe range', tone: 'neutral' },
        ],
      },
    ],
    guidance: [
      'Measure the diameter of the aorta at the sinotubular junction.',
      'Enter the valve area that the continuity equation gives.',
    ],
    limits: [
      'The index corrects for pressure recovery, which matters little unless the aorta is narrower than 3 cm.',
      'Any error in the continuity equation passes straight into this result.',
    ],
    sourceIds: ['bse-2021-aortic-stenosis', 'garcia-2000'],
  },
  {
    id: 'projected-aortic-valve-area',
    name: 'Projected aortic valve area',
    aliases: [
      'AVAproj',
      'dobutamine stress',
      'low-flow low-gradient',
      'pseudo-severe',
    ],
    inputs: [
      'restValveArea',
      'stressValveArea',
      'restFlowRate',
      'stressFlowRate',
    ],
    formulaTemplate:
      '{restValveArea} + ({stressValveArea} − {restValveArea}) ÷ ({stressFlowRate} − {restFlowRate}) × (250 − {restFlowRate})',
    calculate: getProjectedValveArea,
    notComputable: [
      {
        when: ({ restFlowRate, stressFlowRate }) =>
          isGreater(1.15 * restFlowRate, stressFlowRate),
        reason: 'The flow rate must rise by at least 15% with dobutamine.',
      },
      {
        when: values => getProjectedValveArea(values) <= 0,
        reason: 'These values project to an area of zero or less.',
      },
    ],
    resultSymbol: 'AVAproj',
    resultUnit: 'cm²',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'study',
        sourceIds: ['blais-2006'],
        bands: [
          {
            label: 'Consistent with true severe stenosis',
            tone: 'severe',
            upTo: 1,
          },
          { label: 'Consistent with pseudo-severe stenosis', tone: 'neutral' },
        ],
      },
    ],
    guidance: [
      'Take the measurements from a low-dose dobutamine study, which goes up to 20 µg/kg/min.',
      'Measure the LVOT diameter at rest and use that figure at every stage.',
      'To find each flow rate, divide stroke volume by ejection time.',
    ],
    limits: [
      'The projection cannot be trusted unless dobutamine raises the flow rate by 15% or more.',
      'The area at 250 mL/s is read from a straight line through only two points.',
    ],
    sourceIds: [
      'blais-2006',
      'eacvi-ase-2017-aortic-stenosis',
      'bse-2021-aortic-stenosis',
    ],
  },
];
