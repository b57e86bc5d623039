import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { SourcesButton } from './SourcesButton';

/** Replaces the navigator's header when the lesson is shown beside the list. */
export function PaneHeader({ lesson }) {
  return (
    <View style={tw`flex-row items-center gap-2 pl-4 pr-2 pt-2`}>
      <AppText variant="heading" accessibilityRole="header" style={tw`flex-1`}>
        {lesson.title}
      </AppText>
      <SourcesButton lesson={lesson} />
    </View>
  );
}
