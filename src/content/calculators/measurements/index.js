import { ANY_SITE_MEASUREMENTS } from './anySite';
import { AORTIC_VALVE_MEASUREMENTS } from './aorticValve';
import { BODY_AND_CIRCULATION_MEASUREMENTS } from './bodyAndCirculation';
import { LEFT_HEART_MEASUREMENTS } from './leftHeart';
import { MITRAL_VALVE_MEASUREMENTS } from './mitralValve';
import { RIGHT_HEART_MEASUREMENTS } from './rightHeart';
import { WALL_MOTION_MEASUREMENTS } from './wallMotion';

/** Everything that a calculator can take, by measurement id. */
export const MEASUREMENTS = {
  ...BODY_AND_CIRCULATION_MEASUREMENTS,
  ...LEFT_HEART_MEASUREMENTS,
  ...WALL_MOTION_MEASUREMENTS,
  ...AORTIC_VALVE_MEASUREMENTS,
  ...MITRAL_VALVE_MEASUREMENTS,
  ...RIGHT_HEART_MEASUREMENTS,
  ...ANY_SITE_MEASUREMENTS,
};
