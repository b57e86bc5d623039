import { AORTIC_ANEURYSM_LESSON } from './aorticAneurysm';
import { AORTIC_STENOSIS_LESSON } from './aorticStenosis';
import { MITRAL_STENOSIS_LESSON } from './mitralStenosis';
import { PERICARDIAL_EFFUSION_LESSON } from './pericardialEffusion';
import { REGURGITATION_LESSON } from './regurgitation';
import { RIGHT_HEART_PRESSURE_LESSON } from './rightHeartPressure';
import { THICK_VENTRICLE_LESSON } from './thickVentricle';
import { WEAK_VENTRICLE_LESSON } from './weakVentricle';

export const CASES_MODULE = {
  id: 'cases',
  title: 'Cases',
  summary: 'Put it all together on hearts with disease.',
  lessons: [
    AORTIC_STENOSIS_LESSON,
    WEAK_VENTRICLE_LESSON,
    THICK_VENTRICLE_LESSON,
    MITRAL_STENOSIS_LESSON,
    REGURGITATION_LESSON,
    RIGHT_HEART_PRESSURE_LESSON,
    PERICARDIAL_EFFUSION_LESSON,
    AORTIC_ANEURYSM_LESSON,
  ],
};
