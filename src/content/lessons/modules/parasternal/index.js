import { PLAX_LESSON } from './plax';
import { PSAX_AORTIC_LESSON } from './psaxAortic';
import { PSAX_VENTRICLE_LESSON } from './psaxVentricle';
import { RV_INFLOW_LESSON } from './rvInflow';
import { RV_OUTFLOW_LESSON } from './rvOutflow';

export const PARASTERNAL_MODULE = {
  id: 'parasternal',
  title: 'Parasternal window',
  summary: 'The long axis, the right heart and the short-axis levels.',
  lessons: [
    PLAX_LESSON,
    RV_INFLOW_LESSON,
    RV_OUTFLOW_LESSON,
    PSAX_AORTIC_LESSON,
    PSAX_VENTRICLE_LESSON,
  ],
};
