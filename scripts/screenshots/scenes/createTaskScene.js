import { createStorageAtStep } from '../../../dev/fixtures/storedProgress';
import { openCurrentTask } from '../../../e2e/support/lessonTask';
import { waitForLabReady } from '../../../e2e/support/probeLab';

/** A scene that opens the task of a lesson step, then runs `performTask(page)` if it is given. */
export function createTaskScene(name, [lessonId, stepId], performTask) {
  return {
    name,
    storage: createStorageAtStep(lessonId, stepId),
    async prepare(page) {
      await openCurrentTask(page);
      await waitForLabReady(page);
      await performTask?.(page);
    },
  };
}
