import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import tw from 'twrnc';
import { DISCLAIMER } from '../content/notices';
import { IconParagraph } from './IconParagraph';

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
      {POINTS.map(point => (
        <IconParagraph key={point.title} {...point} />
      ))}
    </View>
  );
}
