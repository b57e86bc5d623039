import {
  getDurationMinutes,
  getResumeIndex,
} from '../../../content/lessons/progress';

/** Returns "Not started · 6 min", "In progress · step 3 of 7" or "Completed · 6 min". */
export function describeProgress(lesson, progress) {
  if (progress.state === 'inProgress') {
    return `In progress · step ${getResumeIndex(lesson, progress) + 1} of ${
      lesson.steps.length
    }`;
  }
  const stateText =
    progress.state === 'completed' ? 'Completed' : 'Not started';
  return `${stateText} · ${getDurationMinutes(lesson)} min`;
}
