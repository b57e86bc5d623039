import { screen, within } from '@testing-library/react-native';
import { LESSONS } from '../../../src/content/lessons';
import {
  createCompletedEntry,
  createProgressEntry,
  createProgressStorage,
} from '../../../dev/fixtures/storedProgress';
import { openTab, pressTestId, renderApp } from '../../support/renderApp';

async function openLessons(...entries) {
  await renderApp({ storedValues: createProgressStorage(...entries) });
  await openTab('lessons');
}

test('each row shows its state, and the ring counts the completed lessons', async () => {
  await openLessons(
    createCompletedEntry('how-the-image-forms'),
    createProgressEntry('marker-and-screen', 2),
  );
  expect(
    screen.getByTestId('lesson-row-how-the-image-forms'),
  ).toHaveTextContent(/Completed · \d+ min/);
  expect(screen.getByTestId('lesson-row-marker-and-screen')).toHaveTextContent(
    /In progress · step 3 of 6/,
  );
  expect(screen.getByTestId('lesson-row-grip-and-position')).toHaveTextContent(
    /Not started · \d+ min/,
  );
  expect(
    screen.getByTestId('module-ring-foundations'),
  ).toHaveAccessibilityValue({ now: 1, max: 7 });
});

test('Continue opens the lesson in progress at its step', async () => {
  await openLessons(createProgressEntry('marker-and-screen', 2));
  expect(
    within(screen.getByTestId('continue-card')).getByText(
      'The marker and the screen',
    ),
  ).toBeOnTheScreen();
  await pressTestId('lesson-continue');
  expect(screen.getByTestId('lesson-step-number')).toHaveTextContent(
    'Step 3 of 6',
  );
});

test('a finished course says so in place of the Continue card', async () => {
  await openLessons(...LESSONS.map(({ id }) => createCompletedEntry(id)));
  expect(screen.getByTestId('course-complete')).toBeOnTheScreen();
  expect(screen.queryByTestId('continue-card')).toBeNull();
});
