import {
  createCompletedEntry,
  createProgressStorage,
  createStorageAtStep,
} from '../../dev/fixtures/storedProgress';
import { DEVICES } from '../../scripts/support/devices';
import { getLesson } from '../../src/content/lessons';
import { dragProbeToView } from '../support/probeLab';
import { expect, test } from '../support/test';
import { dragFinger, getCenter } from '../support/touch';

const LESSON = getLesson('how-the-image-forms');
// The match score does not depend on the image, so these tests do without software rendering.
const WITHOUT_GL = '?gl=off';
const SWIPE_DISTANCE = 140;

const getRow = page => page.getByTestId(`lesson-row-${LESSON.id}`);
const getStepNumber = page => page.getByTestId('lesson-step-number');

async function openLesson(page) {
  await page.getByTestId('tab-lessons').tap();
  await getRow(page).tap();
}

async function passStep(page, step) {
  if (step.kind === 'quiz') {
    await page.getByTestId(`quiz-choice-${step.correctIndex}`).tap();
  }
  if (step.kind === 'probeTask') {
    await page.getByTestId('lesson-open-lab').tap();
    await dragProbeToView(page, step.targetViewId);
    await page.getByTestId('task-continue').tap();
  }
}

async function swipePage(page, direction) {
  const start = await getCenter(page.getByTestId('lesson-step-title'));
  await dragFinger(page, start, {
    ...start,
    x: start.x - direction * SWIPE_DISTANCE,
  });
}

test('acceptance 4: going through a lesson completes it and fills its module’s ring', async ({
  page,
  openApp,
}) => {
  await openApp({ query: WITHOUT_GL });
  await page.getByTestId('tab-lessons').tap();
  await expect(getRow(page)).toContainText('Not started');
  await expect(page.getByTestId('module-ring-foundations')).toHaveText('0/7');

  await getRow(page).tap();
  for (const step of LESSON.steps) {
    await expect(page.getByTestId('lesson-step-title')).toHaveText(step.title);
    await passStep(page, step);
    await page.getByTestId('lesson-next').tap();
  }
  await page.getByTestId('finish-close').tap();

  await expect(getRow(page)).toContainText('Completed');
  await expect(page.getByTestId('module-ring-foundations')).toHaveText('1/7');
});

test('acceptance 5: a lesson left at step 3 resumes there after a relaunch', async ({
  page,
  openApp,
}) => {
  await openApp({ query: WITHOUT_GL });
  await openLesson(page);
  await page.getByTestId('lesson-next').tap();
  await page.getByTestId('lesson-next').tap();
  await expect(getStepNumber(page)).toHaveText('Step 3 of 8');

  await page.reload();
  await openLesson(page);
  await expect(getStepNumber(page)).toHaveText('Step 3 of 8');
});

test('acceptance 10: Reset progress clears every lesson and keeps the favourites', async ({
  page,
  openApp,
}) => {
  await openApp({
    query: WITHOUT_GL,
    storage: createProgressStorage(
      createCompletedEntry(LESSON.id),
      createCompletedEntry('plax'),
    ),
  });
  await page.getByTestId('tab-calculators').tap();
  const star = page.getByTestId(
    'favourite-toggle-calculator-body-surface-area',
  );
  await star.tap();

  await page.getByTestId('tab-settings').tap();
  await page.getByTestId('settings-reset-progress').tap();
  await page.getByTestId('reset-progress-confirm').tap();
  await page.reload();

  await page.getByTestId('tab-lessons').tap();
  await expect(getRow(page)).toContainText('Not started');
  await expect(page.getByTestId('lesson-row-plax')).toContainText(
    'Not started',
  );
  await page.getByTestId('tab-calculators').tap();
  await expect(
    page.getByTestId('favourite-row-calculator-body-surface-area'),
  ).toBeVisible();
});

test('a swipe turns back from an unanswered quiz, but not past it', async ({
  page,
  openApp,
}) => {
  await openApp({
    query: WITHOUT_GL,
    storage: createStorageAtStep(LESSON.id, 'nearest-chamber'),
  });
  await openLesson(page);
  await swipePage(page, 1);
  await swipePage(page, -1);
  await expect(getStepNumber(page)).toHaveText('Step 3 of 8');
});

test.describe('on a phone in landscape', () => {
  test.use(DEVICES.landscape);

  test('a clip, its controls and its credit fit without scrolling', async ({
    page,
    openApp,
  }) => {
    await openApp({
      query: WITHOUT_GL,
      storage: createStorageAtStep('apical-rv-focused', 'compare'),
    });
    await page.getByTestId('tab-lessons').tap();
    await page.getByTestId('lesson-continue').tap();
    for (const testId of ['lesson-media', 'clip-play-toggle', 'media-credit']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
    }
  });
});

test.describe('on a tablet', () => {
  test.use(DEVICES.tablet);

  test('a lesson opens beside the list, which follows its progress', async ({
    page,
    openApp,
  }) => {
    await openApp({ query: WITHOUT_GL });
    await openLesson(page);
    await page.getByTestId('lesson-next').tap();
    await expect(getStepNumber(page)).toBeInViewport();
    await expect(getRow(page)).toContainText('step 2 of 8');
    await expect(getRow(page)).toBeInViewport();
  });

  test('a module’s tile brings its lessons into the list', async ({
    page,
    openApp,
  }) => {
    await openApp({ query: WITHOUT_GL });
    await page.getByTestId('tab-lessons').tap();
    const row = page.getByTestId('lesson-row-lv-size');
    await row.waitFor();
    await page.getByTestId('module-tile-measurement').tap();
    await expect(row).toBeInViewport();
  });
});
