import { COLOUR_DOPPLER_LESSON } from './colourDoppler';
import { DOPPLER_PRINCIPLES_LESSON } from './dopplerPrinciples';
import { MITRAL_INFLOW_LESSON } from './mitralInflow';
import { PULMONARY_PRESSURE_LESSON } from './pulmonaryPressure';
import { STROKE_VOLUME_LESSON } from './strokeVolume';

export const DOPPLER_MODULE = {
  id: 'doppler',
  title: 'Doppler',
  summary: 'From colour and velocity to flow and pressure.',
  lessons: [
    DOPPLER_PRINCIPLES_LESSON,
    COLOUR_DOPPLER_LESSON,
    STROKE_VOLUME_LESSON,
    MITRAL_INFLOW_LESSON,
    PULMONARY_PRESSURE_LESSON,
  ],
};
