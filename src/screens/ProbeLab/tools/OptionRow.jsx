import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import tw from 'twrnc';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';

/** One of a sheet's mutually exclusive choices. */
export function OptionRow({ title, subtitle, isSelected, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isSelected={isSelected}
      accessibilityRole="radio"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      aria-selected={undefined}
      trailing={
        isSelected && (
          <View style={tw`pr-1`}>
            <Check size={20} color={colors.accent} />
          </View>
        )
      }
      {...rowProps}
    />
  );
}
