import { Children } from 'react';
import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { LessonMarkdown } from './LessonMarkdown';

// A picture's width is limited by the window's height, so that the text under it starts on screen.
const PICTURE_WIDTH_RATIO = 0.55;
// Below this, an illustration's labels would be under 12 points.
const MIN_PICTURE_WIDTH = 324;
const COLUMN_GAP = 20;

function StepHeading({ overline, title }) {
  const { isTablet } = useWindowSize();
  return (
    <View style={tw`gap-0.5`}>
      {overline && (
        <AppText variant="overline" tone="accent">
          {overline}
        </AppText>
      )}
      <AppText
        testID="lesson-step-title"
        variant={isTablet ? 'display' : 'title'}
        accessibilityRole="header"
      >
        {title}
      </AppText>
    </View>
  );
}

/**
 * Title, `pictureSwitch`, `picture`, body, then `children`. A phone in landscape has a side column,
 * which holds the picture, or else the title and body if there are `children` to show beside them.
 */
export function StepLayout({
  step,
  overline,
  pictureSwitch,
  picture,
  children,
  scrollRef,
}) {
  const { isPhoneLandscape, isTablet, height } = useWindowSize();
  const { paddingLeft, paddingRight } = useContentInsets();
  const hasSideColumn =
    isPhoneLandscape &&
    (Boolean(picture) || Children.toArray(children).length > 0);
  const isTextInSideColumn = hasSideColumn && !picture;
  const text = (
    <>
      <StepHeading overline={overline} title={step.title} />
      {pictureSwitch}
      {picture && !hasSideColumn && (
        <View
          style={tw.style('w-full self-center', {
            maxWidth: height * PICTURE_WIDTH_RATIO,
          })}
        >
          {picture}
        </View>
      )}
      {step.body ? (
        <LessonMarkdown body={step.body} isLarge={isTablet} />
      ) : null}
    </>
  );
  return (
    <View style={tw`flex-1 flex-row`}>
      {hasSideColumn && (
        <ScrollView
          style={tw.style('w-[46%] shrink-0 grow-0', {
            minWidth: MIN_PICTURE_WIDTH + paddingLeft,
          })}
          contentContainerStyle={tw.style('grow gap-3 py-2', { paddingLeft })}
        >
          {isTextInSideColumn ? text : picture}
        </ScrollView>
      )}
      <ScrollView
        ref={scrollRef}
        style={tw`flex-1`}
        contentContainerStyle={tw.style(
          'items-center pb-4',
          isTablet ? 'pt-5' : 'pt-2',
          {
            paddingLeft: hasSideColumn ? COLUMN_GAP : paddingLeft,
            paddingRight,
          },
        )}
      >
        <View
          style={tw.style('w-full max-w-180', isTablet ? 'gap-4' : 'gap-3')}
        >
          {!isTextInSideColumn && text}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
