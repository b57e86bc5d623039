import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { selectLessonProgress } from '../../../redux/features/progressSlice';
import { Thumbnail } from '../pictures/Thumbnail';
import { describeProgress } from './describeProgress';

const STATE_APPEARANCES = {
  notStarted: { tone: 'muted' },
  inProgress: { tone: 'accent', Icon: CircleDashed },
  completed: { tone: 'success', Icon: CircleCheck },
};

function LessonRowView({ lesson, onOpenLesson, ...rowProps }) {
  const { colors } = useTheme();
  const progress = useSelector(state => selectLessonProgress(state, lesson.id));
  const { tone, Icon } = STATE_APPEARANCES[progress.state];
  const description = describeProgress(lesson, progress);
  return (
    <ListRow
      testID={`lesson-row-${lesson.id}`}
      accessibilityLabel={`${lesson.title}. ${description}`}
      title={lesson.title}
      leading={<Thumbnail picture={lesson.thumbnail} style={tw`w-17`} />}
      hasChevron
      onPress={() => onOpenLesson(lesson.id)}
      {...rowProps}
    >
      <View style={tw`flex-row items-center gap-1`}>
        {Icon && <Icon size={14} color={colors[tone]} />}
        <AppText variant="caption" tone={tone} style={tw`shrink`}>
          {description}
        </AppText>
      </View>
    </ListRow>
  );
}

export const LessonRow = memo(LessonRowView);
