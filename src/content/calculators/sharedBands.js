/** Band sets that apply to several calculators. */

export const AORTIC_VALVE_AREA_BANDS = {
  basis: 'guideline',
  sourceIds: ['eacvi-ase-2017-aortic-stenosis'],
  bands: [
    { label: 'Severe', tone: 'severe', below: 1 },
    { label: 'Moderate', tone: 'moderate', upTo: 1.5 },
    { label: 'Mild or none', tone: 'neutral' },
  ],
};

export const MITRAL_VALVE_AREA_BANDS = {
  context: 'Known rheumatic stenosis',
  basis: 'guideline',
  sourceIds: ['ase-2023-rheumatic'],
  bands: [
    { label: 'Severe', tone: 'severe', upTo: 1.5 },
    { label: 'Moderate', tone: 'moderate', upTo: 2.5 },
    { label: 'Mild or none', tone: 'neutral' },
  ],
};

export const REGURGITANT_FRACTION_BANDS = {
  basis: 'guideline',
  sourceIds: ['ase-2017-regurgitation'],
  bands: [
    { label: 'Mild (grade I)', tone: 'mild', below: 30 },
    { label: 'Moderate (grade II)', tone: 'moderate', below: 40 },
    { label: 'Moderate (grade III)', tone: 'moderate', below: 50 },
    { label: 'Severe (grade IV)', tone: 'severe' },
  ],
};

export const MEAN_PULMONARY_PRESSURE_BANDS = {
  basis: 'guideline',
  sourceIds: ['esc-ers-2022-pulmonary-hypertension', 'ase-2025-right-heart'],
  bands: [
    { label: 'Not above the catheter threshold', tone: 'normal', upTo: 20 },
    {
      label: 'Above the catheter threshold for pulmonary hypertension',
      tone: 'moderate',
    },
  ],
};

export const REGURGITANT_VOLUME_BANDS = {
  basis: 'guideline',
  sourceIds: ['ase-2017-regurgitation'],
  bands: [
    { label: 'Mild (grade I)', tone: 'mild', below: 30 },
    { label: 'Moderate (grade II)', tone: 'moderate', below: 45 },
    { label: 'Moderate (grade III)', tone: 'moderate', below: 60 },
    { label: 'Severe (grade IV)', tone: 'severe' },
  ],
};
