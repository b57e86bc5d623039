import { CARDIAC_CYCLE_LESSON } from './cardiacCycle';
import { DEPTH_AND_GAIN_LESSON } from './depthAndGain';
import { GRIP_AND_POSITION_LESSON } from './gripAndPosition';
import { HOW_THE_IMAGE_FORMS_LESSON } from './howTheImageForms';
import { MARKER_AND_SCREEN_LESSON } from './markerAndScreen';
import { ORIENTATION_CONVENTIONS_LESSON } from './orientationConventions';
import { PROBE_MOVEMENTS_LESSON } from './probeMovements';

export const FOUNDATIONS_MODULE = {
  id: 'foundations',
  title: 'Foundations',
  summary: 'How the image forms, and how to hold and move the probe.',
  lessons: [
    HOW_THE_IMAGE_FORMS_LESSON,
    MARKER_AND_SCREEN_LESSON,
    GRIP_AND_POSITION_LESSON,
    PROBE_MOVEMENTS_LESSON,
    DEPTH_AND_GAIN_LESSON,
    CARDIAC_CYCLE_LESSON,
    ORIENTATION_CONVENTIONS_LESSON,
  ],
};
