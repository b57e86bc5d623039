import {
  getBernoulliGradient,
  getPercentDecrease,
  getTeichholzVolume,
} from '../../../calculation/formulas';
import { MS_PER_S } from '../../../calculation/units';
import { LV_DIAMETER_GUIDANCE, SAME_BEAT_GUIDANCE } from '../sharedText';

const SYSTOLIC_DIAMETER_RULE = {
  when: ({ lvidd, lvids }) => lvids > lvidd,
  reason: 'End-systolic diameter cannot be larger than end-diastolic diameter.',
};

function countSegments(values) {
  return (
    values.normalSegmentCount +
    values.hypokineticSegmentCount +
    values.akineticSegmentCount +
    values.dyskineticSegmentCount
  );
}

function sumWallMotionScores(values) {
  return (
    values.normalSegmentCount +
    2 * values.hypokineticSegmentCount +
    3 * values.akineticSegmentCount +
    4 * values.dyskineticSegmentCount
  );
}

export const LEFT_VENTRICLE_CALCULATORS = [
  {
    id: 'lv-ejection-fraction',
    name: 'LV ejection fraction (volumes)',
    aliases: [
      'EF',
      'LVEF',
      'Simpson',
      'biplane',
      'method of disks',
      'ejection fraction',
    ],
    inputs: ['endDiastolicVolume', 'endSystolicVolume'],
    formulaTemplate:
      '({endDiastolicVolume} − {endSystolicVolume}) ÷ {endDiastolicVolume} × 100',
    calculate: ({ endDiastolicVolume, endSystolicVolume }) =>
      getPercentDecrease(endDiastolicVolume, endSystolicVolume),
    notComputable: [
      {
        when: ({ endDiastolicVolume, endSystolicVolume }) =>
          endSystolicVolume > endDiastolicVolume,
        reason:
          'End-systolic volume cannot be larger than end-diastolic volume.',
      },
    ],
    resultSymbol: 'EF',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [
      {
        sex: 'male',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 30 },
          { label: 'Moderate', tone: 'moderate', below: 41 },
          { label: 'Mild', tone: 'mild', below: 52 },
          { label: 'Normal', tone: 'normal', upTo: 72 },
          { label: 'Above normal', tone: 'neutral' },
        ],
      },
      {
        sex: 'female',
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 30 },
          { label: 'Moderate', tone: 'moderate', below: 41 },
          { label: 'Mild', tone: 'mild', below: 54 },
          { label: 'Normal', tone: 'normal', upTo: 74 },
          { label: 'Above normal', tone: 'neutral' },
        ],
      },
    ],
    guidance: [
      'Trace the apical 4-chamber and 2-chamber views at end-diastole and again at end-systole.',
      'Check for foreshortening. The true apex hardly moves during the beat.',
      'Include the papillary muscles in the cavity.',
    ],
    limits: [
      'Ejection fraction depends on loading. Mitral regurgitation makes the ventricle look stronger than it is.',
      'BSE 2020 uses other grades: 55% or more is normal, 50–54% borderline, 36–49% impaired, and 35% or less severely impaired.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber', 'bse-2020-normal-intervals'],
  },
  {
    id: 'lv-ejection-fraction-teichholz',
    name: 'LV ejection fraction (Teichholz)',
    aliases: ['EF', 'M-mode EF', 'linear EF'],
    inputs: ['lvidd', 'lvids'],
    formulaTemplate:
      '(1 − (7 × {lvids}³ ÷ (2.4 + {lvids})) ÷ (7 × {lvidd}³ ÷ (2.4 + {lvidd}))) × 100',
    calculate: ({ lvidd, lvids }) =>
      getPercentDecrease(getTeichholzVolume(lvidd), getTeichholzVolume(lvids)),
    notComputable: [SYSTOLIC_DIAMETER_RULE],
    resultSymbol: 'EF',
    resultUnit: '%',
    resultDecimals: 0,
    guidance: [LV_DIAMETER_GUIDANCE, SAME_BEAT_GUIDANCE],
    limits: [
      'Guidelines no longer recommend this method for reports, so no ranges are shown.',
      'One diameter stands for the whole ventricle, so the result is wrong if wall motion is regionally abnormal or the shape is unusual.',
    ],
    sourceIds: ['teichholz-1976', 'ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-fractional-shortening',
    name: 'LV fractional shortening',
    aliases: ['FS', 'shortening fraction', 'M-mode'],
    inputs: ['lvidd', 'lvids'],
    formulaTemplate: '({lvidd} − {lvids}) ÷ {lvidd} × 100',
    calculate: ({ lvidd, lvids }) => getPercentDecrease(lvidd, lvids),
    notComputable: [SYSTOLIC_DIAMETER_RULE],
    resultSymbol: 'FS',
    resultUnit: '%',
    resultDecimals: 0,
    bandSets: [
      {
        sex: 'male',
        basis: 'guideline',
        sourceIds: ['ase-2005-chamber'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 15 },
          { label: 'Moderate', tone: 'moderate', below: 20 },
          { label: 'Mild', tone: 'mild', below: 25 },
          { label: 'Normal', tone: 'normal', upTo: 43 },
          { label: 'Above normal', tone: 'neutral' },
        ],
      },
      {
        sex: 'female',
        basis: 'guideline',
        sourceIds: ['ase-2005-chamber'],
        bands: [
          { label: 'Severe', tone: 'severe', below: 17 },
          { label: 'Moderate', tone: 'moderate', below: 22 },
          { label: 'Mild', tone: 'mild', below: 27 },
          { label: 'Normal', tone: 'normal', upTo: 45 },
          { label: 'Above normal', tone: 'neutral' },
        ],
      },
    ],
    guidance: [LV_DIAMETER_GUIDANCE, SAME_BEAT_GUIDANCE],
    limits: [
      'The measurement describes only the base of the ventricle.',
      'It misleads with a regional wall motion abnormality, bundle branch block or pacing.',
      'The ranges date from 2005, because the 2015 update gives none.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber', 'ase-2005-chamber'],
  },
  {
    id: 'lv-pressure-rise-rate',
    name: 'LV dP/dt',
    aliases: ['dP/dt', 'dpdt', 'contractility', 'MR jet'],
    inputs: ['riseTime'],
    formulaTemplate: '32 ÷ ({riseTime} ÷ 1000)',
    calculate: ({ riseTime }) =>
      (getBernoulliGradient(3) - getBernoulliGradient(1)) /
      (riseTime / MS_PER_S),
    resultSymbol: 'dP/dt',
    resultUnit: 'mmHg/s',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'convention',
        sourceIds: [],
        bands: [
          { label: 'Reduced', tone: 'moderate', below: 1000 },
          { label: 'Borderline', tone: 'mild', upTo: 1200 },
          { label: 'Normal', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'Record the mitral regurgitation jet with continuous-wave Doppler at a sweep of 100–200 mm/s.',
      'Time how long the jet takes to speed up from 1 m/s to 3 m/s. The pressure rises by 32 mmHg in that interval.',
    ],
    limits: [
      'You need a clean envelope from a beam that is well aligned with the jet.',
      'The result is unreliable in acute severe mitral regurgitation.',
      'The interval is so short that a few milliseconds change the result considerably.',
    ],
    sourceIds: ['bargiggia-1989'],
  },
  {
    id: 'lv-myocardial-performance-index',
    name: 'LV myocardial performance index',
    aliases: ['Tei index', 'MPI', 'LIMP'],
    inputs: [
      'isovolumicContractionTime',
      'isovolumicRelaxationTime',
      { key: 'ejectionTime', measurementId: 'lvEjectionTime' },
    ],
    formulaTemplate:
      '({isovolumicContractionTime} + {isovolumicRelaxationTime}) ÷ {ejectionTime}',
    calculate: ({
      isovolumicContractionTime,
      isovolumicRelaxationTime,
      ejectionTime,
    }) => (isovolumicContractionTime + isovolumicRelaxationTime) / ejectionTime,
    resultSymbol: 'MPI',
    resultUnit: '',
    resultDecimals: 2,
    guidance: [
      'Place the pulsed-wave sample between the LVOT and the mitral inflow, so that one beat shows all three intervals.',
      'Use a fast sweep to time the intervals precisely.',
    ],
    limits: [
      'No guideline grades this index. Healthy adults averaged 0.39 ± 0.05 with pulsed-wave Doppler.',
      'A high left atrial pressure shortens relaxation time and can make the index look normal.',
      'The index cannot tell systolic from diastolic dysfunction.',
    ],
    sourceIds: ['tei-1995'],
  },
  {
    id: 'wall-motion-score-index',
    name: 'Wall motion score index',
    aliases: ['WMSI', 'regional wall motion', 'RWMA', '16 segments'],
    inputs: [
      'normalSegmentCount',
      'hypokineticSegmentCount',
      'akineticSegmentCount',
      'dyskineticSegmentCount',
    ],
    formulaTemplate:
      '({normalSegmentCount} + 2 × {hypokineticSegmentCount} + 3 × {akineticSegmentCount} + 4 × {dyskineticSegmentCount}) ÷ ({normalSegmentCount} + {hypokineticSegmentCount} + {akineticSegmentCount} + {dyskineticSegmentCount})',
    calculate: values => sumWallMotionScores(values) / countSegments(values),
    notComputable: [
      {
        when: values => countSegments(values) === 0,
        reason: 'At least one segment must be scored.',
      },
      {
        when: values => countSegments(values) > 16,
        reason:
          'The four counts add up to more than the 16 segments of the model.',
      },
    ],
    resultSymbol: 'WMSI',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Normal', tone: 'normal', upTo: 1 },
          { label: 'Wall motion abnormality present', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Score the 16-segment model, and judge how each segment thickens as well as how it moves.',
      'Confirm every abnormal segment in a second view.',
      'Leave out any segment that you cannot see. Enter 0 for a grade that no segment has.',
    ],
    limits: [
      'Scoring is visual, so it depends on the experience of the reader.',
      'Pacing, bundle branch block and cardiac surgery all change how the septum moves.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
];
