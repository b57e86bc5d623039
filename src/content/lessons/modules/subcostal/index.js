import { ABDOMINAL_AORTA_LESSON } from './abdominalAorta';
import { SUBCOSTAL_4_CHAMBER_LESSON } from './subcostal4Chamber';
import { SUBCOSTAL_IVC_LESSON } from './subcostalIvc';
import { SUPRASTERNAL_LESSON } from './suprasternal';

export const SUBCOSTAL_MODULE = {
  id: 'subcostal',
  title: 'Subcostal and suprasternal',
  summary: 'Under the ribs and above the sternum.',
  lessons: [
    SUBCOSTAL_4_CHAMBER_LESSON,
    SUBCOSTAL_IVC_LESSON,
    ABDOMINAL_AORTA_LESSON,
    SUPRASTERNAL_LESSON,
  ],
};
