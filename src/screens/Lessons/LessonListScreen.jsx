import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { getLesson, MODULES } from '../../content/lessons';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useListSelection } from '../../hooks/useListSelection';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { selectProgressEntries } from '../../redux/features/progressSlice';
import { CourseMap } from './list/CourseMap';
import { CourseOverview } from './list/CourseOverview';
import { ModuleCard } from './list/ModuleCard';

/** With the overview, the first module fills a phone's screen. */
const INITIAL_MODULE_COUNT = 1;
/** In viewport heights. The whole course stays mounted, even on a phone in landscape. */
const WINDOW_SIZE = 41;

function DetailPane({ lesson, onOpenLesson, onClose }) {
  if (!lesson) {
    return <CourseMap onOpenLesson={onOpenLesson} />;
  }
  // Loaded on first use, like a route, which keeps the Markdown parser out of the tab's first paint.
  const { LessonPane } = require('./player/LessonPane');
  return (
    <LessonPane lesson={lesson} onOpenLesson={onOpenLesson} onClose={onClose} />
  );
}

export function LessonListScreen() {
  const contentInsets = useContentInsets();
  const isReducedMotion = useReducedMotion();
  const listRef = useRef(null);
  const {
    selectedId,
    highlightedId,
    setSelectedId,
    openItem: openLesson,
  } = useListSelection('LessonDetail', 'lessonId');
  const hasProgress = useSelector(
    state => selectProgressEntries(state).length > 0,
  );

  // An open lesson counts as started, so resetting progress closes it.
  useEffect(() => {
    if (!hasProgress) {
      setSelectedId(null);
    }
  }, [hasProgress, setSelectedId]);

  /** Opens a lesson that was chosen outside the list, and scrolls the list to its module. */
  function revealLesson(lessonId) {
    const { moduleId } = getLesson(lessonId);
    setSelectedId(lessonId);
    listRef.current.scrollToIndex({
      index: MODULES.findIndex(({ id }) => id === moduleId),
      viewPosition: 0.5,
      animated: !isReducedMotion,
    });
  }

  /** Handles a module that the list has not rendered yet. */
  function scrollToEstimatedOffset({ index, averageItemLength }) {
    listRef.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: !isReducedMotion,
    });
  }

  return (
    <ListDetailLayout
      list={
        <FlatList
          ref={listRef}
          testID="lesson-list"
          data={MODULES}
          initialNumToRender={INITIAL_MODULE_COUNT}
          windowSize={WINDOW_SIZE}
          onScrollToIndexFailed={scrollToEstimatedOffset}
          contentContainerStyle={[
            tw`w-full max-w-180 gap-4 self-center`,
            contentInsets,
          ]}
          ListHeaderComponent={<CourseOverview onOpenLesson={openLesson} />}
          renderItem={({ item, index }) => (
            <ModuleCard
              courseModule={item}
              moduleNumber={index + 1}
              selectedLessonId={highlightedId}
              onOpenLesson={openLesson}
            />
          )}
        />
      }
      detail={
        <DetailPane
          lesson={getLesson(selectedId)}
          onOpenLesson={revealLesson}
          onClose={() => setSelectedId(null)}
        />
      }
    />
  );
}
