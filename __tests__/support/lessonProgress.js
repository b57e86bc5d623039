import { getLesson } from '../../src/content/lessons';

const DEFAULT_UPDATED_AT = '2027-01-01T09:00:00.000Z';

/** A stored progress entry for a lesson left at `currentStep`, with every earlier step passed. */
export function createProgressEntry(lessonId, currentStep, fields = {}) {
  return {
    lessonId,
    state: 'inProgress',
    currentStep,
    passedStepIds: getLesson(lessonId)
      .steps.slice(0, currentStep)
      .map(step => step.id),
    updatedAt: DEFAULT_UPDATED_AT,
    ...fields,
  };
}

export function createCompletedEntry(lessonId, fields = {}) {
  return createProgressEntry(lessonId, 0, { state: 'completed', ...fields });
}

/** The stored values of a user with these progress entries. */
export function createProgressStorage(...lessons) {
  return { progress: { schemaVersion: 1, lessons } };
}

function getStepIndex(lessonId, stepId) {
  return getLesson(lessonId).steps.findIndex(step => step.id === stepId);
}

export function createStorageAtStep(lessonId, stepId) {
  return createProgressStorage(
    createProgressEntry(lessonId, getStepIndex(lessonId, stepId)),
  );
}
