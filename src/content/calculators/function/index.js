import { DIASTOLE_CALCULATORS } from './diastole';
import { LEFT_VENTRICLE_CALCULATORS } from './leftVentricle';
import { RIGHT_VENTRICLE_CALCULATORS } from './rightVentricle';
import { STRAIN_CALCULATORS } from './strain';

export const FUNCTION_CALCULATORS = [
  ...LEFT_VENTRICLE_CALCULATORS,
  ...DIASTOLE_CALCULATORS,
  ...RIGHT_VENTRICLE_CALCULATORS,
  ...STRAIN_CALCULATORS,
];
