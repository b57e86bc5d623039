import { GRADIENTS_CALCULATORS } from './gradients';
import { LEFT_HEART_CALCULATORS } from './leftHeart';
import { PULMONARY_ARTERY_CALCULATORS } from './pulmonaryArtery';
import { RIGHT_HEART_CALCULATORS } from './rightHeart';

export const PRESSURES_CALCULATORS = [
  ...GRADIENTS_CALCULATORS,
  ...RIGHT_HEART_CALCULATORS,
  ...PULMONARY_ARTERY_CALCULATORS,
  ...LEFT_HEART_CALCULATORS,
];
