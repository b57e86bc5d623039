import { getLesson } from '../../src/content/lessons';

/** The stored `progress` of a learner who has reached `stepId`, with every earlier step passed. */
export function createProgressAtStep(lessonId, stepId) {
  const stepIds = getLesson(lessonId).steps.map(({ id }) => id);
  const currentStep = stepIds.indexOf(stepId);
  return {
    schemaVersion: 1,
    lessons: [
      {
        lessonId,
        state: 'inProgress',
        currentStep,
        passedStepIds: stepIds.slice(0, currentStep),
        updatedAt: '2026-01-01T09:00:00.000Z',
      },
    ],
  };
}

/** Opens, in the lab, the task at which the stored progress stands. */
export async function openCurrentTask(page) {
  await page.getByTestId('tab-lessons').tap();
  await page.getByTestId('lesson-continue').tap();
  await page.getByRole('button', { name: 'Open in Probe Lab' }).tap();
  await page.getByTestId('task-banner').waitFor();
}
