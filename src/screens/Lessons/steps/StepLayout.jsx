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
const COLUMN_GAP = 20;

/** Title, `picture`, body, then `children`. In a low window the picture stands beside the rest. */
export function StepLayout({ step, overline, picture, children, scrollRef }) {
  const { isPhoneLandscape, height } = useWindowSize();
  const { paddingLeft, paddingRight } = useContentInsets();
  const isSideBySide = Boolean(picture) && isPhoneLandscape;
  const pictureWidth = Math.max(
    height * PICTURE_WIDTH_RATIO,
    MIN_PICTURE_WIDTH,
  );
  return (
    <View style={tw`flex-1 flex-row`}>
      {isSideBySide && (
        <ScrollView
          style={tw`shrink-0 grow-0`}
          contentContainerStyle={tw.style('py-2', { paddingLeft })}
        >
          <View style={{ width: pictureWidth }}>{picture}</View>
        </ScrollView>
      )}
      <ScrollView
        ref={scrollRef}
        style={tw`flex-1`}
        contentContainerStyle={tw.style('items-center pb-4 pt-2', {
          paddingLeft: isSideBySide ? COLUMN_GAP : paddingLeft,
          paddingRight,
        })}
      >
        <View style={tw`w-full max-w-160 gap-3`}>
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
    </View>
  );
}
