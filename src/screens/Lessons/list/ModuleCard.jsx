import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { ModuleRing } from '../ModuleRing';
import { LessonRow } from './LessonRow';

export function ModuleCard({
  courseModule,
  moduleNumber,
  selectedLessonId,
  onOpenLesson,
}) {
  return (
    <RowGroup>
      <View style={tw`flex-row items-center gap-3 p-4`}>
        <View style={tw`flex-1 gap-0.5`}>
          <AppText
            variant="overline"
            tone="muted"
          >{`Module ${moduleNumber}`}</AppText>
          <AppText variant="heading" accessibilityRole="header">
            {courseModule.title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {courseModule.summary}
          </AppText>
        </View>
        <ModuleRing
          courseModule={courseModule}
          testID={`module-ring-${courseModule.id}`}
        />
      </View>
      {courseModule.lessons.map(lesson => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          isSelected={lesson.id === selectedLessonId}
          onOpenLesson={onOpenLesson}
        />
      ))}
    </RowGroup>
  );
}
