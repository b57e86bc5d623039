import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { LessonMarkdown } from './LessonMarkdown';

// A picture's width is limited by the window's height, so that the text starts on screen.
const PICTURE_WIDTH_RATIO = 0.68;
// Below this, an illustration's labels would be under 12 points.
const MIN_PICTURE_WIDTH = 324;

/** Title, `picture`, body, then `children`. In a low window the picture stands beside the rest. */
export function StepLayout({
  step,
  overline,
  picture,
  children,
  ...scrollProps
}) {
  const { isLandscape, isTablet, height } = useWindowSize();
  const { paddingLeft, paddingRight } = useContentInsets();
  const isSideBySide = Boolean(picture) && isLandscape && !isTablet;
  const pictureWidth = Math.max(
    height * PICTURE_WIDTH_RATIO,
    MIN_PICTURE_WIDTH,
  );
  const heading = (
    <View style={tw`gap-0.5`}>
      {overline && (
        <AppText variant="overline" tone="accent">
          {overline}
        </AppText>
      )}
      <AppText
        testID="lesson-step-title"
        variant="title"
        accessibilityRole="header"
      >
        {step.title}
      </AppText>
    </View>
  );
  return (
    <ScrollView
      contentContainerStyle={tw.style(
        'flex-row items-start justify-center gap-5 pb-4 pt-2',
        { paddingLeft, paddingRight },
      )}
      {...scrollProps}
    >
      {isSideBySide && <View style={{ width: pictureWidth }}>{picture}</View>}
      <View style={tw`max-w-160 flex-1 gap-3`}>
        {heading}
        {!isSideBySide && picture && (
          <View
            style={tw.style('w-full self-center', { maxWidth: pictureWidth })}
          >
            {picture}
          </View>
        )}
        {step.body ? <LessonMarkdown body={step.body} /> : null}
        {children}
      </View>
    </ScrollView>
  );
}
