import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../context/ThemeContext';
import { useContentInsets } from '../../../hooks/useContentInsets';

export function StepProgress({ stepIndex, stepCount }) {
  const { colors } = useTheme();
  const { paddingLeft, paddingRight } = useContentInsets();
  const label = `Step ${stepIndex + 1} of ${stepCount}`;
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={1}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={tw.style('flex-row items-center gap-1 pb-1 pt-2', {
        paddingLeft,
        paddingRight,
      })}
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
        style={tw`pl-2`}
      >
        {label}
      </AppText>
    </View>
  );
}
