import { useEffect } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { getLesson, MODULES } from '../../content/lessons';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useListSelection } from '../../hooks/useListSelection';
import { selectProgressEntries } from '../../redux/features/progressSlice';
import { CourseMap } from './list/CourseMap';
import { CourseOverview } from './list/CourseOverview';
import { ModuleCard } from './list/ModuleCard';
import { LessonPlayer } from './player/LessonPlayer';
import { PaneHeader } from './player/PaneHeader';

/** With the overview, the first module fills a phone's screen. */
const INITIAL_MODULE_COUNT = 1;

function DetailPane({ lesson, onOpenLesson }) {
  if (!lesson) {
    return <CourseMap onOpenLesson={onOpenLesson} />;
  }
  return (
    <View style={tw`flex-1`}>
      <PaneHeader lesson={lesson} />
      <LessonPlayer
        key={lesson.id}
        lesson={lesson}
        onOpenLesson={onOpenLesson}
        onClose={() => onOpenLesson(null)}
      />
    </View>
  );
}

export function LessonListScreen() {
  const contentInsets = useContentInsets();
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

  return (
    <ListDetailLayout
      list={
        <FlatList
          testID="lesson-list"
          data={MODULES}
          initialNumToRender={INITIAL_MODULE_COUNT}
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
          onOpenLesson={setSelectedId}
        />
      }
    />
  );
}
