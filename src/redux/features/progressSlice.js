import { createSlice } from '@reduxjs/toolkit';
import { progressSchema } from '../storageSchemas';

const NOT_STARTED_PROGRESS = {
  state: 'notStarted',
  currentStep: 0,
  passedStepIds: [],
};

function findEntry(progress, lessonId) {
  return progress.lessons.find(entry => entry.lessonId === lessonId);
}

/** Creates a reducer that starts the payload's lesson if necessary, then calls `updateEntry` on it. */
function createLessonReducer(updateEntry) {
  return {
    prepare: payload => ({
      payload: { ...payload, updatedAt: new Date().toISOString() },
    }),
    reducer(progress, { payload }) {
      const { lessonId, updatedAt } = payload;
      if (!findEntry(progress, lessonId)) {
        progress.lessons.push({ ...NOT_STARTED_PROGRESS, lessonId });
      }
      const entry = findEntry(progress, lessonId);
      entry.updatedAt = updatedAt;
      if (entry.state === 'notStarted') {
        entry.state = 'inProgress';
      }
      updateEntry(entry, payload);
    },
  };
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: progressSchema.parse({}),
  reducers: {
    openLessonStep: createLessonReducer((entry, { stepIndex }) => {
      entry.currentStep = stepIndex;
    }),
    passLessonStep: createLessonReducer((entry, { stepId }) => {
      entry.passedStepIds = [...new Set([...entry.passedStepIds, stepId])];
    }),
    completeLesson: createLessonReducer(entry => {
      entry.state = 'completed';
    }),
    resetProgress(progress) {
      progress.lessons = [];
    },
  },
  selectors: {
    selectProgressEntries: progress => progress.lessons,
    selectLessonProgress: (progress, lessonId) =>
      findEntry(progress, lessonId) ?? NOT_STARTED_PROGRESS,
  },
});

export const { openLessonStep, passLessonStep, completeLesson, resetProgress } =
  progressSlice.actions;
export const { selectProgressEntries, selectLessonProgress } =
  progressSlice.selectors;
