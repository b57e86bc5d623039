import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Touchable } from '../../../components/Touchable';
import { MODULES } from '../../../content/lessons';
import { countCompletedLessons } from '../../../content/lessons/progress';
import { useTheme } from '../../../context/ThemeContext';
import { selectProgressEntries } from '../../../redux/features/progressSlice';
import { Thumbnail } from '../pictures/Thumbnail';

/** Opens the module's first unfinished lesson, or its first lesson once all are finished. */
function ModuleTile({ courseModule, moduleNumber, onOpenLesson }) {
  const { styles } = useTheme();
  const entries = useSelector(selectProgressEntries);
  const { id, title, lessons } = courseModule;
  const nextLesson =
    lessons.find(lesson => countCompletedLessons([lesson], entries) === 0) ??
    lessons[0];
  const completedCount = countCompletedLessons(lessons, entries);
  const progressText = `${completedCount} of ${lessons.length} completed`;
  return (
    <Touchable
      testID={`module-tile-${id}`}
      accessibilityLabel={`${title}, ${progressText}`}
      accessibilityHint={`Opens ${nextLesson.title}`}
      onPress={() => onOpenLesson(nextLesson.id)}
      style={[styles.card, tw`grow gap-3 p-2 pb-3`]}
    >
      <Thumbnail picture={nextLesson.thumbnail} style={tw`w-full`} />
      <View style={tw`gap-0.5 px-2`}>
        <AppText variant="bodyStrong">{`${moduleNumber} · ${title}`}</AppText>
        <AppText variant="caption" tone="muted">
          {progressText}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A tile for each module, for the detail pane of a wide window while no lesson is open. */
export function CourseMap({ onOpenLesson }) {
  return (
    <ScrollScreen>
      <AppText variant="title" accessibilityRole="header">
        Choose a lesson
      </AppText>
      <AppText tone="muted" style={tw`mb-3 mt-1`}>
        Each one takes a few minutes: see it, try it in the Probe Lab, then
        check what you have learnt.
      </AppText>
      <View style={tw`-m-1.5 flex-row flex-wrap`}>
        {MODULES.map((courseModule, index) => (
          <View key={courseModule.id} style={tw`w-1/2 p-1.5`}>
            <ModuleTile
              courseModule={courseModule}
              moduleNumber={index + 1}
              onOpenLesson={onOpenLesson}
            />
          </View>
        ))}
      </View>
    </ScrollScreen>
  );
}
