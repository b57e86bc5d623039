import { getAreaLengthVolume } from '../../../calculation/formulas';

export const ATRIA_AND_RIGHT_VENTRICLE_CALCULATORS = [
  {
    id: 'la-volume-index',
    name: 'LA volume index (biplane area-length)',
    aliases: ['LAVI', 'left atrial volume', 'LA size', 'atrial enlargement'],
    inputs: ['areaFourChamber', 'areaTwoChamber', 'laLength', 'bsa'],
    formulaTemplate:
      '8 × {areaFourChamber} × {areaTwoChamber} ÷ (3 × π × {laLength}) ÷ {bsa}',
    calculate: ({ areaFourChamber, areaTwoChamber, laLength, bsa }) =>
      getAreaLengthVolume(areaFourChamber, areaTwoChamber, laLength) / bsa,
    resultSymbol: 'LAVI',
    resultUnit: 'mL/m²',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-eacvi-2015-chamber'],
        bands: [
          { label: 'Below normal', tone: 'neutral', below: 16 },
          { label: 'Normal', tone: 'normal', upTo: 34 },
          { label: 'Mild', tone: 'mild', upTo: 41 },
          { label: 'Moderate', tone: 'moderate', upTo: 48 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Optimise both apical views for the atrium, and trace the end-systolic frame just before the mitral valve opens.',
      'Leave out the appendage, the pulmonary veins and the funnel between the annulus and the leaflets.',
      'Enter the shorter of the two lengths. If they differ by more than 5 mm, one view is foreshortened.',
    ],
    limits: [
      'The area-length method gives slightly larger volumes than the method of disks.',
      'Atrial fibrillation, mitral valve disease and athletic training also enlarge the atrium, so a large volume does not prove a raised filling pressure.',
    ],
    sourceIds: ['ase-eacvi-2015-chamber', 'ase-2025-diastolic'],
  },
  {
    id: 'ra-volume-index',
    name: 'RA volume index (single-plane area-length)',
    aliases: ['RAVI', 'right atrial volume', 'RA size'],
    inputs: ['raArea', 'raLength', 'bsa'],
    formulaTemplate: '8 × {raArea}² ÷ (3 × π × {raLength}) ÷ {bsa}',
    calculate: ({ raArea, raLength, bsa }) =>
      getAreaLengthVolume(raArea, raArea, raLength) / bsa,
    resultSymbol: 'RAVI',
    resultUnit: 'mL/m²',
    resultDecimals: 0,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2025-right-heart'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 33 },
          { label: 'Mild', tone: 'mild', upTo: 38 },
          { label: 'Moderate', tone: 'moderate', upTo: 44 },
          { label: 'Severe', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Trace the atrium at end-systole, in the frame just before the tricuspid valve opens.',
      'Leave out the venae cavae, the appendage and the funnel between the annulus and the leaflets.',
      'Measure the length from the middle of the annulus to the roof of the atrium.',
    ],
    limits: [
      'A single plane gives a smaller volume than 3D imaging.',
      'The method of disks has its own, lower limits, with normal below 30 mL/m².',
    ],
    sourceIds: ['ase-2025-right-heart', 'ase-eacvi-2015-chamber'],
  },
  {
    id: 'lv-eccentricity-index',
    name: 'LV eccentricity index',
    aliases: ['LVEI', 'D-shaped septum', 'D sign', 'septal flattening'],
    inputs: ['parallelDiameter', 'perpendicularDiameter'],
    formulaTemplate: '{parallelDiameter} ÷ {perpendicularDiameter}',
    calculate: ({ parallelDiameter, perpendicularDiameter }) =>
      parallelDiameter / perpendicularDiameter,
    resultSymbol: 'LVEI',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          { label: 'Not increased', tone: 'normal', upTo: 1.1 },
          { label: 'Septal flattening', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Use the parasternal short-axis view at the level of the papillary muscles.',
      'Work out the index twice, at end-diastole and at end-systole.',
      'A septum that flattens mainly in diastole points to RV volume overload. Flattening in systole points to pressure overload.',
    ],
    limits: [
      'An oblique cut makes a round ventricle look flattened.',
      'Bundle branch block and pacing change the shape and motion of the septum.',
    ],
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
  },
  {
    id: 'rv-lv-basal-diameter-ratio',
    name: 'RV/LV basal diameter ratio',
    aliases: ['RV:LV', 'RV dilation', 'right heart strain'],
    inputs: ['rvBasalDiameter', 'lvBasalDiameter'],
    formulaTemplate: '{rvBasalDiameter} ÷ {lvBasalDiameter}',
    calculate: ({ rvBasalDiameter, lvBasalDiameter }) =>
      rvBasalDiameter / lvBasalDiameter,
    resultSymbol: 'RV/LV',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['esc-ers-2022-pulmonary-hypertension'],
        bands: [
          { label: 'RV not larger than LV', tone: 'normal', upTo: 1 },
          { label: 'RV larger than LV', tone: 'moderate' },
        ],
      },
    ],
    guidance: [
      'Measure both ventricles on the same end-diastolic frame of the apical 4-chamber view.',
      'Keep each line within the basal third of the ventricle and parallel to its annulus.',
    ],
    limits: [
      'A small rotation of the probe changes how wide the RV appears.',
      'If the LV is dilated too, the ratio can stay normal despite an enlarged RV.',
    ],
    sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
  },
];
