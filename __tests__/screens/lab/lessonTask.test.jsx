import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageAtStep } from '../../../dev/fixtures/storedProgress';
import { LESSONS } from '../../../src/content/lessons';
import {
  adjustProbeToView,
  adjustValue,
  advanceTime,
  changeAppState,
  getAnnouncements,
  setUpLabTests,
} from '../../support/labControls';
import {
  flushPromises,
  openTab,
  pressTestId,
  renderApp,
} from '../../support/renderApp';

setUpLabTests();

/** Returns a function that reads whether the step is stored as passed. */
async function openTask(lessonId, stepId) {
  const storedValues = createStorageAtStep(lessonId, stepId);
  const { storage } = await renderApp({ storedValues });
  await openTab('lessons');
  await pressTestId('lesson-continue');
  fireEvent.press(screen.getByLabelText('Open in Probe Lab'));
  return async function readIsPassed() {
    await flushPromises();
    const { lessons } = JSON.parse(await storage.getItem('progress'));
    return lessons[0].passedStepIds.includes(stepId);
  };
}

async function startHoldWithScannerTools() {
  const needsTools = step => step.hasScannerTools;
  const lesson = LESSONS.find(({ steps }) => steps.some(needsTools));
  const { id, targetViewId, caseId } = lesson.steps.find(needsTools);
  await openTask(lesson.id, id);
  adjustProbeToView(targetViewId, caseId);
}

const listPassAnnouncements = () =>
  getAnnouncements().filter(message => message.startsWith('Task passed'));

const expectAbsent = testIds =>
  expect(testIds.filter(testId => screen.queryByTestId(testId))).toEqual([]);

describe('a probe task', () => {
  test('offers no Show me, view picker, modes or rock', async () => {
    await openTask('plax', 'find-plax');
    expectAbsent(['show-target', 'view-picker', 'mode-picker']);
    await pressTestId('adjust-button');
    expect(screen.getByTestId('gain-slider')).toBeOnTheScreen();
    expectAbsent(['rock-slider']);
  });

  test('shows its instructions again on request', async () => {
    await openTask('plax', 'find-plax');
    await pressTestId('task-instructions');
    expect(screen.getByText(/Slide to the brightest spot/)).toBeOnTheScreen();
  });

  test('that asks for a mode keeps the modes and the probe after its pass', async () => {
    await startHoldWithScannerTools();
    advanceTime(1000);
    await flushPromises();
    ['task-passed', 'mode-picker', 'mannequin'].forEach(testId =>
      expect(screen.getByTestId(testId)).toBeOnTheScreen(),
    );
  });

  test('announces a pass that completes while the image is frozen', async () => {
    await startHoldWithScannerTools();
    await pressTestId('freeze-button');
    advanceTime(1000);
    await flushPromises();
    expect(listPassAnnouncements()).toHaveLength(1);
  });

  test('does not announce its pass again when Adjust closes', async () => {
    await openTask('plax', 'find-plax');
    adjustProbeToView('plax');
    advanceTime(1000);
    await pressTestId('adjust-button');
    await pressTestId('tool-panel-close');
    expect(listPassAnnouncements()).toHaveLength(1);
  });

  test('fills the ring, passes after one second and leads back to the lesson', async () => {
    const readIsPassed = await openTask('plax', 'find-plax');
    adjustProbeToView('plax');
    advanceTime(500);
    const holdPercent =
      screen.getByTestId('task-hold-ring').props['aria-valuenow'];
    expect(Math.abs(holdPercent - 50)).toBeLessThan(3);
    advanceTime(500);
    expect(await readIsPassed()).toBe(true);
    expect(listPassAnnouncements()).toHaveLength(1);
    await pressTestId('task-continue');
    expect(screen.getByTestId('lesson-task-passed')).toBeOnTheScreen();
  });

  test('does not count time in the background', async () => {
    const readIsPassed = await openTask('plax', 'find-plax');
    adjustProbeToView('plax');
    changeAppState('background');
    advanceTime(3000);
    changeAppState('active');
    advanceTime(900);
    expect(await readIsPassed()).toBe(false);
  });

  test('passes nothing when it is left during the hold', async () => {
    const readIsPassed = await openTask('plax', 'find-plax');
    adjustProbeToView('plax');
    advanceTime(500);
    await pressTestId('task-leave');
    advanceTime(2000);
    expect(await readIsPassed()).toBe(false);
  });
});

describe('the final check', () => {
  async function submitView(viewId) {
    adjustProbeToView(viewId);
    advanceTime(2000);
    await pressTestId('check-done');
  }

  test('hides every aid', async () => {
    await openTask('final-check', 'apical-round');
    expectAbsent([
      'match-score',
      'probe-hint',
      'labels-toggle',
      'guide-button',
      'see-inside-toggle',
      'show-target',
    ]);
  });

  test('disables Done until the probe moves', async () => {
    await openTask('final-check', 'apical-round');
    expect(screen.getByTestId('check-done')).toBeDisabled();
    adjustValue('tilt-slider', 1);
    expect(screen.getByTestId('check-done')).toBeEnabled();
  });

  test('debriefs a miss, and passes once that view is found on a retry', async () => {
    const readIsPassed = await openTask('final-check', 'apical-round');
    await submitView('apical-4-chamber');
    await submitView('apical-4-chamber');
    await submitView('apical-3-chamber');
    expect(screen.getByLabelText('Views found: 2 of 3')).toBeOnTheScreen();
    expect(
      screen.getByTestId('check-result-apical-2-chamber'),
    ).toHaveTextContent(/Missed: \d+% in 0:02.*too far clockwise/);
    expect(await readIsPassed()).toBe(false);

    await pressTestId('check-retry');
    await submitView('apical-2-chamber');
    expect(screen.getByText('Check passed')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('Check passed. 3 of 3 views found.');
    expect(await readIsPassed()).toBe(true);
  });
});
