import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export function EmptyState({
  icon,
  tone = 'muted',
  title,
  message,
  children,
  style,
  testID,
}) {
  return (
    <View
      testID={testID}
      style={[tw`grow items-center justify-center gap-2 px-6 py-8`, style]}
    >
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText
        variant="heading"
        accessibilityRole="header"
        style={tw`mt-2 text-center`}
      >
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" style={tw`max-w-90 text-center`}>
          {message}
        </AppText>
      )}
      {children && (
        <View
          style={tw`mt-3 max-w-full flex-row flex-wrap justify-center gap-3`}
        >
          {children}
        </View>
      )}
    </View>
  );
}
