import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { getModule } from '../../../content/lessons';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { selectLessonProgress } from '../../../redux/features/progressSlice';
import { Thumbnail } from '../pictures/Thumbnail';
import { describeProgress } from './describeProgress';

// With less space than this, the text moves under the thumbnail.
const MIN_TEXT_WIDTH = 140;

export function ContinueCard({ lesson, isFirstVisit, onOpenLesson }) {
  const progress = useSelector(state => selectLessonProgress(state, lesson.id));
  const { fontScale, isPhoneLandscape } = useWindowSize();
  const isStarted = progress.state === 'inProgress';
  const startLabel = isFirstVisit ? 'Start the course' : 'Start lesson';
  const label = isStarted ? 'Continue' : startLabel;
  return (
    <Card
      testID="continue-card"
      style={tw.style(
        'gap-4 p-4',
        isPhoneLandscape && 'flex-row items-center py-3',
      )}
    >
      <View
        style={tw.style(
          'flex-row flex-wrap items-center gap-4',
          isPhoneLandscape && 'flex-1',
        )}
      >
        <Thumbnail picture={lesson.thumbnail} style={tw`w-28`} />
        <View
          style={tw.style('flex-1 gap-1', {
            minWidth: MIN_TEXT_WIDTH * fontScale,
          })}
        >
          <AppText variant="overline" tone="accent">
            {getModule(lesson.moduleId).title}
          </AppText>
          <AppText variant="heading">{lesson.title}</AppText>
          <AppText variant="caption" tone="muted">
            {isStarted ? describeProgress(lesson, progress) : lesson.summary}
          </AppText>
        </View>
      </View>
      <Button
        testID="lesson-continue"
        label={label}
        accessibilityLabel={`${label}: ${lesson.title}`}
        icon={Play}
        onPress={() => onOpenLesson(lesson.id)}
      />
    </Card>
  );
}
