import tw from 'twrnc';
import { AppText } from './AppText';

export function SectionHeader({ title, style }) {
  return (
    <AppText
      variant="overline"
      tone="muted"
      accessibilityRole="header"
      style={[tw`px-1 pb-2 pt-5`, style]}
    >
      {title}
    </AppText>
  );
}
