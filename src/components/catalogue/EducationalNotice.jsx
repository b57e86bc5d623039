import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';

/** The fixed line that accompanies every calculator result and reference. */
export function EducationalNotice({ style }) {
  const { colors } = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]}>
      <GraduationCap size={15} color={colors.textMuted} />
      <AppText variant="caption" tone="muted" style={tw`shrink`}>
        Educational use only
      </AppText>
    </View>
  );
}
