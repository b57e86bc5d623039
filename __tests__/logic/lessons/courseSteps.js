import { LESSONS } from '../../../src/content/lessons';

/** Every step of the course, with a `path` that names it in a failure message. */
export const STEPS = LESSONS.flatMap(lesson =>
  lesson.steps.map(step => ({ ...step, path: `${lesson.id}/${step.id}` })),
);

export const getStepsOfKind = kind => STEPS.filter(step => step.kind === kind);

/** The paths of the `steps` for which `isValid` is false. */
export const findInvalidPaths = (steps, isValid) =>
  steps.filter(step => !isValid(step)).map(step => step.path);
