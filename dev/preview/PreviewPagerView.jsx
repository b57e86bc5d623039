import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import tw from 'twrnc';

const SWIPE_START_DISTANCE_POINTS = 20;
const SWIPE_PAGE_DISTANCE_POINTS = 60;

/** Stands in for react-native-pager-view: one page at a time, changed by `ref` or by a swipe. */
export function PreviewPagerView({
  ref,
  initialPage = 0,
  scrollEnabled = true,
  onPageSelected,
  children,
  style,
  testID,
}) {
  const [pageIndex, setPageIndex] = useState(initialPage);
  const pages = Children.toArray(children);

  function setPage(position) {
    setPageIndex(position);
    onPageSelected?.({ nativeEvent: { position } });
  }
  useImperativeHandle(ref, () => ({
    setPage,
    setPageWithoutAnimation: setPage,
  }));

  const swipe = Gesture.Pan()
    .enabled(scrollEnabled)
    .activeOffsetX([-SWIPE_START_DISTANCE_POINTS, SWIPE_START_DISTANCE_POINTS])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      const position = pageIndex - Math.sign(translationX);
      if (
        Math.abs(translationX) > SWIPE_PAGE_DISTANCE_POINTS &&
        pages[position]
      ) {
        setPage(position);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View testID={testID} collapsable={false} style={[tw`flex-1`, style]}>
        {pages[pageIndex]}
      </View>
    </GestureDetector>
  );
}
