// The rules of progress. `progress` is one stored entry; `entries` is all of them.
import { sumValues } from '../../utils/arrays';
import { LESSONS } from './index';

const TASK_KINDS = ['probeTask', 'finalCheck', 'measurementTask'];
const MINUTES_BY_STEP_KIND = {
  text: 0.5,
  media: 0.75,
  quiz: 0.5,
  probeTask: 1.5,
  measurementTask: 2,
  finalCheck: 4,
};

export const isTaskStep = step => TASK_KINDS.includes(step.kind);

export const isStepPassed = (step, progress) =>
  progress.passedStepIds.includes(step.id);

/** A task or quiz blocks the steps after it until it is passed, or the lesson is completed. */
export function isStepBlocking(step, progress) {
  const needsPass = step.kind === 'quiz' || isTaskStep(step);
  return (
    needsPass && progress.state !== 'completed' && !isStepPassed(step, progress)
  );
}

export function getLastReachableIndex({ steps }, progress) {
  const blockingIndex = steps.findIndex(step => isStepBlocking(step, progress));
  return blockingIndex === -1 ? steps.length - 1 : blockingIndex;
}

/** The stored index can lie beyond the end, or beyond a new task, after the lesson is edited. */
export function getResumeIndex(lesson, progress) {
  return Math.min(
    progress.currentStep,
    getLastReachableIndex(lesson, progress),
  );
}

export function getDurationMinutes({ steps }) {
  return Math.round(
    sumValues(steps.map(step => MINUTES_BY_STEP_KIND[step.kind])),
  );
}

const findEntry = (lesson, entries) =>
  entries.find(entry => entry.lessonId === lesson.id);

const isCompleted = (lesson, entries) =>
  findEntry(lesson, entries)?.state === 'completed';

export function countCompletedLessons(lessons, entries) {
  return lessons.filter(lesson => isCompleted(lesson, entries)).length;
}

/** Counts the distinct views that the user has reached in a probe task. */
export function countFoundViews(entries) {
  const viewIds = LESSONS.flatMap(lesson => {
    const progress = findEntry(lesson, entries);
    return lesson.steps
      .filter(
        step =>
          step.kind === 'probeTask' && progress && isStepPassed(step, progress),
      )
      .map(step => step.targetViewId);
  });
  return new Set(viewIds).size;
}

/** The first lesson after `lesson` that is not completed, wrapping round; undefined if there is none. */
export function getNextLesson(lesson, entries) {
  const lessonIndex = LESSONS.indexOf(lesson);
  return [
    ...LESSONS.slice(lessonIndex + 1),
    ...LESSONS.slice(0, lessonIndex),
  ].find(candidate => !isCompleted(candidate, entries));
}

/** The lesson last worked on, or the next one if that is completed; undefined once all are. */
export function getContinueLesson(entries) {
  const getUpdatedAt = lesson => findEntry(lesson, entries)?.updatedAt ?? '';
  const latestLesson = LESSONS.reduce((latest, lesson) =>
    getUpdatedAt(lesson) > getUpdatedAt(latest) ? lesson : latest,
  );
  return isCompleted(latestLesson, entries)
    ? getNextLesson(latestLesson, entries)
    : latestLesson;
}
