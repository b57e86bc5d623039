import Check from 'lucide-react-native/icons/check';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/ProgressRing';
import { countCompletedLessons } from '../../content/lessons/progress';
import { useTheme } from '../../context/ThemeContext';
import { selectProgressEntries } from '../../redux/features/progressSlice';

const RING_SIZE = 52;
// The count has to fit inside the ring.
const MAX_FONT_SCALE = 1.2;

export function ModuleRing({ courseModule, testID }) {
  const { colors } = useTheme();
  const { lessons, title } = courseModule;
  const completedCount = useSelector(state =>
    countCompletedLessons(lessons, selectProgressEntries(state)),
  );
  const isComplete = completedCount === lessons.length;
  return (
    <ProgressRing
      accessible
      testID={testID}
      accessibilityRole="progressbar"
      accessibilityLabel={`${title}: ${completedCount} of ${lessons.length} lessons completed`}
      aria-valuemin={0}
      aria-valuemax={lessons.length}
      aria-valuenow={completedCount}
      progress={completedCount / lessons.length}
      size={RING_SIZE}
      color={isComplete ? colors.success : colors.accent}
    >
      {isComplete ? (
        <Check size={22} strokeWidth={3} color={colors.success} />
      ) : (
        <AppText
          variant="label"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {`${completedCount}/${lessons.length}`}
        </AppText>
      )}
    </ProgressRing>
  );
}
