import { useLayoutEffect } from 'react';
import { getLesson } from '../../content/lessons';
import { LessonPlayer } from './player/LessonPlayer';
import { SourcesButton } from './player/SourcesButton';

const getHeaderOptions = lesson => ({
  title: lesson.title,
  headerRight: () => <SourcesButton lesson={lesson} />,
});

export function LessonDetailScreen({ navigation, route }) {
  const lesson = getLesson(route.params.lessonId);
  useLayoutEffect(
    () => navigation.setOptions(getHeaderOptions(lesson)),
    [lesson, navigation],
  );
  return (
    <LessonPlayer
      key={lesson.id}
      lesson={lesson}
      onOpenLesson={lessonId => navigation.setParams({ lessonId })}
      onClose={navigation.goBack}
    />
  );
}
