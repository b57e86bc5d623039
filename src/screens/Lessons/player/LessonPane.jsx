import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { LessonPlayer } from './LessonPlayer';
import { SourcesButton } from './SourcesButton';

/** A lesson beside the list, under a header that replaces the navigator's. */
export function LessonPane({ lesson, ...playerProps }) {
  return (
    <View style={tw`flex-1`}>
      <View style={tw`flex-row items-center gap-2 pl-4 pr-2 pt-2`}>
        <AppText
          variant="heading"
          accessibilityRole="header"
          style={tw`flex-1`}
        >
          {lesson.title}
        </AppText>
        <SourcesButton lesson={lesson} />
      </View>
      <LessonPlayer key={lesson.id} lesson={lesson} {...playerProps} />
    </View>
  );
}
