import { View } from 'react-native';
import tw from 'twrnc';
import { Badge } from '../../../components/Badge';
import { EducationalNotice } from '../../../components/catalogue/EducationalNotice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { getAttribution } from '../../../content/references';
import { GradingSteps } from './GradingSteps';
import { MeasurementCard } from './MeasurementCard';
import { ReferenceNotes } from './ReferenceNotes';
import { SegmentMap } from './SegmentMap';
import { SeverityTable } from './SeverityTable';
import { SignGroups } from './SignGroups';

const COMPONENTS_BY_KIND = {
  measurement: MeasurementCard,
  severityTable: SeverityTable,
  signs: SignGroups,
  steps: GradingSteps,
  segmentMap: SegmentMap,
};

/** Give this component the reference's id as `key`, so that each entry opens at the top. */
export function ReferenceDetail({ reference, heading }) {
  const Figures = COMPONENTS_BY_KIND[reference.kind];
  return (
    <ScrollScreen testID="reference-detail">
      {heading}
      <View style={tw`gap-3`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <Badge label={getAttribution(reference)} tone="accent" />
          <EducationalNotice />
        </View>
        <Figures reference={reference} />
      </View>
      <ReferenceNotes reference={reference} />
    </ScrollScreen>
  );
}
