import { ARTEFACTS_LESSON } from './artefacts';
import { FINAL_CHECK_LESSON } from './finalCheck';
import { FORESHORTENING_LESSON } from './foreshortening';
import { OBLIQUE_CUTS_LESSON } from './obliqueCuts';
import { RIBS_AND_LUNG_LESSON } from './ribsAndLung';
import { STUDY_ORDER_LESSON } from './studyOrder';

export const FULL_STUDY_MODULE = {
  id: 'full-study',
  title: 'From poor image to full study',
  summary: 'Recognise each fault, fix it, then put the views in order.',
  lessons: [
    RIBS_AND_LUNG_LESSON,
    FORESHORTENING_LESSON,
    OBLIQUE_CUTS_LESSON,
    ARTEFACTS_LESSON,
    STUDY_ORDER_LESSON,
    FINAL_CHECK_LESSON,
  ],
};
