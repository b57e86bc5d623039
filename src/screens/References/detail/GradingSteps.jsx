import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { useTheme } from '../../../context/ThemeContext';
import { FindingRow } from './FindingRow';

function Outcomes({ outcomes }) {
  const { colors } = useTheme();
  return (
    <View
      style={tw.style('gap-3 p-4', { backgroundColor: colors.surfaceRaised })}
    >
      {outcomes.map(({ condition, result }) => (
        <View key={condition} accessible style={tw`gap-0.5`}>
          <AppText variant="caption" tone="muted">
            {condition}
          </AppText>
          <View style={tw`flex-row gap-2`}>
            <CornerDownRight size={18} color={colors.textMuted} />
            <AppText variant="bodyStrong" style={tw`flex-1`}>
              {result}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

export function GradingSteps({ reference }) {
  return reference.steps.map(({ title, criteria, outcomes }, stepIndex) => (
    <RowGroup key={title}>
      <View accessible accessibilityRole="header" style={tw`gap-0.5 px-4 py-3`}>
        <AppText variant="overline" tone="accent">
          {`Step ${stepIndex + 1}`}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </View>
      {criteria.map(criterion => (
        <FindingRow key={criterion.name} finding={criterion} />
      ))}
      <Outcomes outcomes={outcomes} />
    </RowGroup>
  ));
}
