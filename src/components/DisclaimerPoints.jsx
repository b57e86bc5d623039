import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import tw from 'twrnc';
import { DISCLAIMER } from '../content/notices';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const POINTS = [
  {
    icon: GraduationCap,
    tone: 'accent',
    title: 'For education only',
    text: DISCLAIMER.purpose,
  },
  {
    icon: TriangleAlert,
    tone: 'caution',
    title: 'Not clinically reviewed',
    text: DISCLAIMER.review,
  },
  {
    icon: HeartPulse,
    tone: 'accent',
    title: 'A simulated heart',
    text: DISCLAIMER.simulation,
  },
];

export function DisclaimerPoints() {
  return (
    <View style={tw`gap-4`}>
      {POINTS.map(({ icon, tone, title, text }) => (
        <View key={title} style={tw`flex-row gap-3`}>
          <IconTile icon={icon} tone={tone} />
          <View style={tw`flex-1 gap-0.5`}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
