import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';
import { useWindowSize } from '../hooks/useWindowSize';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** With larger text, a long word needs the icon's space. */
const MAX_ICON_FONT_SCALE = 1.5;

function RowIcon(tileProps) {
  const { fontScale } = useWindowSize();
  return fontScale <= MAX_ICON_FONT_SCALE && <IconTile {...tileProps} />;
}

/** `trailing` lies outside the row's touch target, so that it can be a control of its own. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isSelected,
  hasChevron = false,
  children,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const Content = touchableProps.onPress ? Touchable : View;
  return (
    <View
      style={[
        tw`flex-row items-center`,
        isSelected && { backgroundColor: colors.accentTint },
        style,
      ]}
    >
      <Content
        aria-selected={isSelected}
        style={tw.style(
          'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4',
          trailing ? 'pr-1' : 'pr-4',
        )}
        {...touchableProps}
      >
        {icon ? <RowIcon icon={icon} tone={tone} /> : leading}
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" tone="muted">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {hasChevron && <ChevronRight size={18} color={colors.textMuted} />}
      </Content>
      {trailing && <View style={tw`pr-2`}>{trailing}</View>}
    </View>
  );
}
