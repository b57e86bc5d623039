import { EJECTION_FRACTION_LESSON } from './ejectionFraction';
import { IVC_AND_RA_PRESSURE_LESSON } from './ivcAndRaPressure';
import { LA_VOLUME_LESSON } from './laVolume';
import { LV_SIZE_LESSON } from './lvSize';
import { LVOT_AND_ROOT_LESSON } from './lvotAndRoot';
import { M_MODE_LESSON } from './mMode';
import { RV_SIZE_AND_TAPSE_LESSON } from './rvSizeAndTapse';

export const MEASUREMENT_MODULE = {
  id: 'measurement',
  title: 'Measurement technique',
  summary: 'Where and when the callipers go.',
  lessons: [
    LV_SIZE_LESSON,
    LVOT_AND_ROOT_LESSON,
    M_MODE_LESSON,
    EJECTION_FRACTION_LESSON,
    LA_VOLUME_LESSON,
    RV_SIZE_AND_TAPSE_LESSON,
    IVC_AND_RA_PRESSURE_LESSON,
  ],
};
