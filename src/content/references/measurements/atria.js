import { RV_ROTATION_LIMIT } from './sharedText';

export const ATRIA = [
  {
    id: 'la-volume-index',
    name: 'LA volume index',
    aliases: ['LAVI', 'LA size', 'left atrium'],
    unit: 'mL/m²',
    ranges: [
      {
        normal: '[16, 34]',
        partitions: {
          Mild: '(34, 41]',
          Moderate: '(41, 48]',
          Severe: '(48, ∞)',
        },
      },
    ],
    method:
      'Trace the atrium at end-systole in atrium-focused apical 4-chamber and 2-chamber views. Divide the biplane volume by body surface area.',
    limits:
      'Atrial fibrillation, mitral valve disease and athletic training also enlarge the atrium, so a large volume does not always mean raised filling pressure.',
    superseded: 'In 2005 the upper limit was 28 mL/m².',
    otherGuidelines: 'BSE 2020 calls 34–38 mL/m² borderline.',
    sourceIds: [
      'ase-eacvi-2015-chamber',
      'ase-2025-diastolic',
      'bse-2020-normal-intervals',
    ],
    calculatorIds: ['la-volume-index'],
  },
  {
    id: 'la-diameter',
    name: 'LA anteroposterior diameter',
    aliases: ['LA dimension', 'LAD'],
    unit: 'cm',
    ranges: [
      { sex: 'male', normal: '[3.0, 4.0]' },
      { sex: 'female', normal: '[2.7, 3.8]' },
    ],
    method:
      'In the parasternal long axis at end-systole, measure the atrium from front to back at the level of the aortic sinuses.',
    limits:
      'The atrium does not enlarge evenly, so one dimension often understates its size.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'la-diameter-index',
    name: 'LA anteroposterior diameter index',
    aliases: ['LAD/BSA'],
    unit: 'cm/m²',
    ranges: [{ normal: '[1.5, 2.3]' }],
    method:
      'Measure the anteroposterior diameter at end-systole in the parasternal long axis, then divide it by body surface area.',
    limits: 'Indexed volume describes atrial size better and is preferred.',
    sourceIds: ['ase-eacvi-2015-chamber'],
  },
  {
    id: 'la-area',
    name: 'LA area',
    aliases: ['left atrial area'],
    unit: 'cm²',
    ranges: [
      {
        normal: '(-∞, 20]',
        partitions: {
          Mild: '(20, 30]',
          Moderate: '(30, 40]',
          Severe: '(40, ∞)',
        },
      },
    ],
    method:
      'Trace the atrium at end-systole in the apical 4-chamber view, leaving out the pulmonary veins and the appendage.',
    limits:
      'Indexed volume describes atrial size better and is preferred. The values date from 2005.',
    sourceIds: ['ase-2005-chamber'],
  },
  {
    id: 'ra-major-dimension',
    name: 'RA major dimension',
    aliases: ['RA length'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 5.4)',
        partitions: {
          Mild: '[5.4, 5.8]',
          Moderate: '(5.8, 6.3]',
          Severe: '(6.3, ∞)',
        },
      },
    ],
    method:
      'In the RV-focused apical 4-chamber view at end-systole, measure from the middle of the tricuspid annulus to the roof of the atrium.',
    limits: 'A foreshortened view underestimates the length.',
    superseded: 'In 2010 the upper limit was 5.3 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'ra-minor-dimension',
    name: 'RA minor dimension',
    aliases: ['RA width'],
    unit: 'cm',
    ranges: [
      {
        normal: '(-∞, 4.2)',
        partitions: {
          Mild: '[4.2, 4.7]',
          Moderate: '(4.7, 5.1]',
          Severe: '(5.1, ∞)',
        },
      },
    ],
    method:
      'In the RV-focused apical 4-chamber view at end-systole, measure from the interatrial septum to the free wall.',
    limits: RV_ROTATION_LIMIT,
    superseded: 'In 2010 the upper limit was 4.4 cm.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'ra-area',
    name: 'RA area',
    aliases: ['right atrial area'],
    unit: 'cm²',
    ranges: [
      {
        normal: '(-∞, 19)',
        partitions: {
          Mild: '[19, 22]',
          Moderate: '(22, 24]',
          Severe: '(24, ∞)',
        },
      },
    ],
    method:
      'Trace the right atrium at end-systole in the RV-focused apical 4-chamber view.',
    limits:
      'Including the venae cavae or the appendage overestimates the area.',
    superseded: 'In 2010 the upper limit was 18 cm².',
    otherGuidelines:
      'ESC/ERS 2022 counts more than 18 cm² as a sign of pulmonary hypertension.',
    sourceIds: ['ase-2025-right-heart', 'esc-ers-2022-pulmonary-hypertension'],
    calculatorIds: ['ra-volume-index'],
  },
  {
    id: 'ra-volume-index-disks',
    name: 'RA volume index (method of discs)',
    aliases: ['RAVI'],
    unit: 'mL/m²',
    ranges: [
      {
        normal: '(-∞, 30)',
        partitions: {
          Mild: '[30, 36]',
          Moderate: '(36, 41]',
          Severe: '(41, ∞)',
        },
      },
    ],
    method:
      'Trace the right atrium at end-systole in the RV-focused apical 4-chamber view. Find the single-plane volume by the method of discs and divide it by body surface area.',
    limits: 'A single-plane volume is smaller than the 3D volume.',
    superseded: 'The 2015 guideline gave mean values for each sex.',
    sourceIds: ['ase-2025-right-heart'],
  },
  {
    id: 'ra-volume-index-area-length',
    name: 'RA volume index (area-length)',
    aliases: ['RAVI'],
    unit: 'mL/m²',
    ranges: [
      {
        normal: '(-∞, 33)',
        partitions: {
          Mild: '[33, 38]',
          Moderate: '(38, 44]',
          Severe: '(44, ∞)',
        },
      },
    ],
    method:
      'Measure right atrial area and length at end-systole in the RV-focused apical 4-chamber view. Divide the single-plane volume by body surface area.',
    limits:
      'The method of discs has a different range, so do not compare one with the other.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['ra-volume-index'],
  },
];
