import { APICAL_MODULE } from './apical';
import { CASES_MODULE } from './cases';
import { DOPPLER_MODULE } from './doppler';
import { FOUNDATIONS_MODULE } from './foundations';
import { FULL_STUDY_MODULE } from './fullStudy';
import { MEASUREMENT_MODULE } from './measurement';
import { PARASTERNAL_MODULE } from './parasternal';
import { SUBCOSTAL_MODULE } from './subcostal';

/** In course order. */
export const MODULE_DEFINITIONS = [
  FOUNDATIONS_MODULE,
  PARASTERNAL_MODULE,
  APICAL_MODULE,
  SUBCOSTAL_MODULE,
  FULL_STUDY_MODULE,
  MEASUREMENT_MODULE,
  DOPPLER_MODULE,
  CASES_MODULE,
];
