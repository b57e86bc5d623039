import { APICAL_2_CHAMBER_LESSON } from './apical2Chamber';
import { APICAL_3_CHAMBER_LESSON } from './apical3Chamber';
import { APICAL_4_CHAMBER_LESSON } from './apical4Chamber';
import { APICAL_5_CHAMBER_LESSON } from './apical5Chamber';
import { APICAL_RV_FOCUSED_LESSON } from './apicalRvFocused';

export const APICAL_MODULE = {
  id: 'apical',
  title: 'Apical window',
  summary: 'Four, five, two and three chambers from one spot.',
  lessons: [
    APICAL_4_CHAMBER_LESSON,
    APICAL_5_CHAMBER_LESSON,
    APICAL_2_CHAMBER_LESSON,
    APICAL_3_CHAMBER_LESSON,
    APICAL_RV_FOCUSED_LESSON,
  ],
};
