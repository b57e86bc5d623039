import { useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import tw from 'twrnc';
import { ScrollScreen } from '../../../components/ScrollScreen';

/**
 * A scrolling page that keeps the focused field above the keyboard. iOS insets
 * the scroll view itself; an edge-to-edge Android window is not resized, so the
 * page is padded there.
 */
export function KeyboardAwareScroll({ children }) {
  const containerRef = useRef(null);
  const [topOffset, setTopOffset] = useState(0);
  const measureTopOffset = () =>
    containerRef.current?.measure((x, y, width, height, pageX, pageY) =>
      setTopOffset(pageY),
    );
  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={tw`flex-1`}>
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={tw`flex-1`}
      >
        <ScrollScreen automaticallyAdjustKeyboardInsets>
          {children}
        </ScrollScreen>
      </KeyboardAvoidingView>
    </View>
  );
}
