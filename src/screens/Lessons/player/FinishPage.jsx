import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SourceList } from '../../../components/SourceList';
import { getModule } from '../../../content/lessons';
import {
  countCompletedLessons,
  getNextLesson,
} from '../../../content/lessons/progress';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { selectProgressEntries } from '../../../redux/features/progressSlice';
import { pluralize } from '../../../utils/text';
import { LessonRow } from '../list/LessonRow';
import { ModuleRing } from '../ModuleRing';
import { ActionBar } from './ActionBar';

function describeRemainder(remainingCount) {
  if (remainingCount === 0) {
    return 'Module complete';
  }
  return `${remainingCount} ${pluralize(remainingCount, 'lesson')} to go`;
}

function FinishBanner({ heading, message }) {
  const { isPhoneLandscape } = useWindowSize();
  const textStyle = !isPhoneLandscape && tw`text-center`;
  return (
    <View
      style={tw.style(
        'items-center gap-4',
        isPhoneLandscape ? 'flex-row pb-3 pl-4' : 'pb-6 pt-4',
      )}
    >
      <IconTile
        icon={CircleCheck}
        tone="success"
        size={isPhoneLandscape ? 52 : 72}
      />
      <View style={tw`shrink gap-1`}>
        <AppText variant="title" accessibilityRole="header" style={textStyle}>
          {heading}
        </AppText>
        <AppText tone="muted" style={textStyle}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

export function FinishPage({ lesson, onOpenLesson, onClose }) {
  const entries = useSelector(selectProgressEntries);
  const courseModule = getModule(lesson.moduleId);
  const remainingCount =
    courseModule.lessons.length -
    countCompletedLessons(courseModule.lessons, entries);
  const nextLesson = getNextLesson(lesson, entries);
  const heading = nextLesson ? 'Lesson complete' : 'Course complete';
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);
  return (
    <>
      <ScrollScreen testID="lesson-finish">
        <FinishBanner
          heading={heading}
          message={
            nextLesson
              ? lesson.title
              : 'The next step is supervised time with patients.'
          }
        />
        <Card>
          <ListRow
            title={courseModule.title}
            subtitle={describeRemainder(remainingCount)}
            leading={<ModuleRing courseModule={courseModule} />}
          />
        </Card>
        {nextLesson && (
          <>
            <SectionHeader title="Up next" />
            <RowGroup>
              <LessonRow
                lesson={nextLesson}
                testID="finish-next-row"
                onOpenLesson={onOpenLesson}
              />
            </RowGroup>
          </>
        )}
        <SectionHeader title="Sources" />
        <SourceList sourceIds={lesson.sourceIds} />
      </ScrollScreen>
      <ActionBar>
        <Button
          testID="finish-close"
          label="Done"
          variant={nextLesson ? 'secondary' : 'primary'}
          style={tw`grow`}
          onPress={onClose}
        />
        {nextLesson && (
          <Button
            testID="finish-next-lesson"
            label="Next lesson"
            style={tw`w-3/5`}
            onPress={() => onOpenLesson(nextLesson.id)}
          />
        )}
      </ActionBar>
    </>
  );
}
