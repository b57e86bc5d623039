import X from 'lucide-react-native/icons/x';
import { Animated, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import {
  FontScaleLimitContext,
  MAX_FONT_SCALE,
} from '../context/FontScaleLimitContext';
import { useTheme } from '../context/ThemeContext';
import { useSheetMotion } from '../hooks/useSheetMotion';
import { useWindowSize } from '../hooks/useWindowSize';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const MIN_GAP = 16;

function SheetPanel({ title, onClose, backdrop, footer, children, testID }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isTablet, isPhoneLandscape } = useWindowSize();
  const { translateY, panHandlers } = useSheetMotion(onClose);
  return (
    <View
      style={[
        tw`flex-1 items-center ${isTablet ? 'justify-center' : 'justify-end'}`,
        {
          backgroundColor: colors.backdrop,
          paddingTop: insets.top + MIN_GAP,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={tw`absolute inset-0`}
      />
      {backdrop}
      <Animated.View
        testID={testID}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[
          tw`w-full max-w-160 shrink border`,
          isTablet ? tw`max-h-[85%] rounded-3xl` : tw`rounded-t-3xl border-b-0`,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: Math.max(isTablet ? 0 : insets.bottom, MIN_GAP),
            transform: [{ translateY }],
          },
        ]}
      >
        <View {...panHandlers} style={tw`pl-5 pr-2 pt-2`}>
          <View
            style={[
              tw`h-1 w-10 self-center rounded-full`,
              onClose && !isTablet && { backgroundColor: colors.borderStrong },
            ]}
          />
          <View style={tw`min-h-12 flex-row items-center`}>
            <AppText
              variant="heading"
              accessibilityRole="header"
              style={tw`flex-1`}
            >
              {title}
            </AppText>
            {onClose && (
              <IconButton
                icon={X}
                accessibilityLabel="Close"
                testID="sheet-close"
                onPress={onClose}
              />
            )}
          </View>
        </View>
        <ScrollView
          style={tw`grow-0`}
          contentContainerStyle={tw`px-5 pb-1`}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer && (
          <View
            style={tw.style(
              'gap-2 px-5 pt-3',
              isPhoneLandscape && 'flex-row-reverse flex-wrap',
            )}
          >
            {footer}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

/**
 * On a tablet the sheet is a centred dialog.
 * Without `onClose` the sheet cannot be dismissed: not by the backdrop, a swipe or Android's back button.
 * A new `pageKey` shows the new content from its top.
 */
export function BottomSheet({ isVisible, pageKey, ...panelProps }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => panelProps.onClose?.()}
    >
      <FontScaleLimitContext value={MAX_FONT_SCALE}>
        <SheetPanel key={pageKey} {...panelProps} />
      </FontScaleLimitContext>
    </Modal>
  );
}
