import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { ThemeProvider, useTheme } from '../context/ThemeContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useWindowSize } from '../hooks/useWindowSize';
import { TABS } from './routes';

const MIN_SIDE_INSET = 8;
/** From this window width, each label fits beside its icon. */
const MIN_INLINE_WIDTH = 660;
const LABEL_STYLE = { fontSize: 12, lineHeight: 16 };
// Five labels share the width of the smallest phone; iOS shows larger ones on a long press.
const MAX_LABEL_FONT_SCALE = 1.1;

function TabButton({ tab, isSelected, onPress }) {
  const { colors } = useTheme();
  const { width, isTablet } = useWindowSize();
  const isInline = width >= MIN_INLINE_WIDTH;
  const label = (
    <AppText
      variant="label"
      tone={isSelected ? 'accent' : 'muted'}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={!isInline && LABEL_STYLE}
    >
      {tab.title}
    </AppText>
  );
  return (
    <Touchable
      testID={tab.testID}
      accessibilityRole="tab"
      accessibilityLabel={tab.title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw.style(
        'grow items-center justify-center',
        !isInline && 'gap-0.5 pb-1 pt-1.5',
        isTablet && 'min-h-14',
      )}
    >
      <View
        style={tw.style(
          'flex-row items-center gap-2 rounded-full',
          isInline ? 'px-3.5 py-1.5' : 'px-3 py-0.5',
          isSelected && { backgroundColor: colors.accentTint },
        )}
      >
        <tab.icon
          size={21}
          color={isSelected ? colors.accent : colors.textMuted}
        />
        {isInline && label}
      </View>
      {!isInline && label}
    </Touchable>
  );
}

function TabRow({ state, navigation, insets }) {
  const { colors, styles } = useTheme();
  const sideInset = Math.max(insets.left, insets.right, MIN_SIDE_INSET);

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={{
        backgroundColor: colors.background,
        paddingHorizontal: sideInset,
      }}
    >
      <View
        accessibilityRole="tablist"
        style={[
          styles.card,
          tw`flex-row rounded-b-none rounded-t-[14px] border-b-0`,
          { paddingBottom: insets.bottom },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={TABS[index]}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

/** The inset tab bar. It hides on pushed screens and under the keyboard. */
export function TabBar(tabBarProps) {
  const { colorScheme } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { routes, index } = tabBarProps.state;
  if (isKeyboardVisible || routes[index].state?.index > 0) {
    return null;
  }
  return (
    <ThemeProvider
      colorScheme={TABS[index].isAlwaysDark ? 'dark' : colorScheme}
    >
      <TabRow {...tabBarProps} />
    </ThemeProvider>
  );
}
