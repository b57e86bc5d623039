import { parseContentList } from '../parseContentList';
import { lessonSchema } from './lessonSchema';
import { MODULE_DEFINITIONS } from './modules';

export { getTaskStartPose } from './taskStartPose';

export const MODULES = MODULE_DEFINITIONS.map(definition => ({
  ...definition,
  lessons: parseContentList(
    lessonSchema,
    definition.lessons.map((lesson, lessonIndex) => ({
      ...lesson,
      moduleId: definition.id,
      order: lessonIndex + 1,
    })),
  ),
}));

/** In course order. */
export const LESSONS = MODULES.flatMap(courseModule => courseModule.lessons);

export function getModule(moduleId) {
  return MODULES.find(courseModule => courseModule.id === moduleId);
}

export function getLesson(lessonId) {
  return LESSONS.find(lesson => lesson.id === lessonId);
}

export function getLessonStep(lessonId, stepId) {
  return getLesson(lessonId)?.steps.find(step => step.id === stepId);
}
