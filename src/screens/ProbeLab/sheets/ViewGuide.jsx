import Bed from 'lucide-react-native/icons/bed';
import Clock from 'lucide-react-native/icons/clock-10';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../context/ThemeContext';
import { LandmarkChecklist } from './LandmarkChecklist';

const HEADER_STYLE = tw`px-0`;

export function ViewGuide({ view, hasTwoColumns }) {
  const { styles } = useTheme();
  const { summary, patientPosition, marker, steps, faults } = view.guide;
  const columnStyle = hasTwoColumns && tw`flex-1`;
  return (
    <View testID="view-guide" style={hasTwoColumns && tw`flex-row gap-8`}>
      <View style={columnStyle}>
        <AppText tone="muted">{summary}</AppText>
        <LandmarkChecklist landmarks={view.landmarks} />

        <SectionHeader title="Setting up" style={HEADER_STYLE} />
        <View style={styles.well}>
          <ListRow icon={Bed} title="Patient" subtitle={patientPosition} />
          <ListRow icon={MapPin} title="Window" subtitle={view.guide.window} />
          <ListRow icon={Clock} title="Marker" subtitle={marker} />
        </View>
      </View>
      <View style={columnStyle}>
        <SectionHeader
          title="Finding it"
          style={[HEADER_STYLE, hasTwoColumns && tw`pt-1`]}
        />
        {steps.map((step, stepIndex) => (
          <View key={step} style={tw`flex-row gap-3 pb-2`}>
            <AppText tone="accent" isTabular>
              {stepIndex + 1}
            </AppText>
            <AppText style={tw`flex-1`}>{step}</AppText>
          </View>
        ))}

        <SectionHeader title="Common faults" style={HEADER_STYLE} />
        {faults.map(({ sign, correction }) => (
          <View key={sign} accessible style={tw`gap-0.5 pb-3`}>
            <AppText variant="bodyStrong">{sign}</AppText>
            <AppText tone="muted">{correction}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
