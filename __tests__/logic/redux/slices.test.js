import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import {
  selectFavourites,
  selectIsFavourite,
  toggleFavourite,
} from '../../../src/redux/features/favouritesSlice';
import {
  completeLesson,
  openLessonStep,
  passLessonStep,
  resetProgress,
  selectLessonProgress,
} from '../../../src/redux/features/progressSlice';
import { loadStore } from '../../../src/redux/store';

const lessonId = 'plax';
const calculatorToggle = toggleFavourite({
  itemType: 'calculator',
  itemId: 'stroke-volume',
});

async function reduceActions(...actions) {
  const store = await loadStore(createFakeStorage());
  actions.forEach(action => store.dispatch(action));
  return store.getState();
}

test('starring an item again removes it', async () => {
  expect(
    selectFavourites(await reduceActions(calculatorToggle, calculatorToggle)),
  ).toEqual([]);
});

test('starring a calculator does not star the reference with the same id', async () => {
  expect(
    selectIsFavourite(
      await reduceActions(calculatorToggle),
      'reference',
      'stroke-volume',
    ),
  ).toBe(false);
});

test('opening the first step starts a lesson', async () => {
  const state = await reduceActions(openLessonStep({ lessonId, stepIndex: 0 }));
  expect(selectLessonProgress(state, lessonId).state).toBe('inProgress');
});

test('a completed lesson stays completed on review', async () => {
  const state = await reduceActions(
    completeLesson({ lessonId }),
    openLessonStep({ lessonId, stepIndex: 0 }),
  );
  expect(selectLessonProgress(state, lessonId).state).toBe('completed');
});

test('a step that is passed twice is recorded once', async () => {
  const passQuiz = passLessonStep({ lessonId, stepId: 'quiz' });
  expect(
    selectLessonProgress(await reduceActions(passQuiz, passQuiz), lessonId)
      .passedStepIds,
  ).toEqual(['quiz']);
});

test('resetting progress returns a lesson to notStarted', async () => {
  const state = await reduceActions(
    completeLesson({ lessonId }),
    resetProgress(),
  );
  expect(selectLessonProgress(state, lessonId).state).toBe('notStarted');
});
