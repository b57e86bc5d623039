import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';

export function StepProgress({ stepIndex, stepCount, style }) {
  const { colors } = useTheme();
  const label = `Step ${stepIndex + 1} of ${stepCount}`;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={1}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={[tw`flex-row items-center gap-1`, style]}
    >
      {Array.from({ length: stepCount }, (_segment, index) => (
        <View
          key={index}
          style={tw.style('h-1.5 flex-1 rounded-full', {
            backgroundColor: index <= stepIndex ? colors.accent : colors.border,
          })}
        />
      ))}
      <AppText
        testID="lesson-step-number"
        variant="caption"
        tone="muted"
        isTabular
        style={tw`shrink pl-2`}
      >
        {label}
      </AppText>
    </View>
  );
}
