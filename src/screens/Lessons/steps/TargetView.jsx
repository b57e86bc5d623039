import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DEFAULT_CASE_ID, getCase } from '../../../content/cases';
import { getView } from '../../../content/views';
import { Thumbnail } from '../pictures/Thumbnail';

function CaptionedStill({ mediaId, caption }) {
  return (
    <View style={tw`flex-1 gap-1`}>
      <Thumbnail picture={{ mediaId }} />
      <AppText variant="caption" tone="muted" style={tw`text-center`}>
        {caption}
      </AppText>
    </View>
  );
}

/** Where the probe goes for a task's view, and what the view looks like. */
export function TargetView({ viewId, caseId }) {
  const view = getView(viewId);
  const isNormal = caseId === DEFAULT_CASE_ID;
  return (
    <Card style={tw`gap-2 p-3`}>
      <View>
        <AppText variant="bodyStrong">{view.name}</AppText>
        {!isNormal && (
          <AppText variant="caption" tone="muted">{`Simulated case: ${
            getCase(caseId).name
          }`}</AppText>
        )}
      </View>
      <View style={tw`flex-row gap-2`}>
        <CaptionedStill mediaId={`probe-position-${viewId}`} caption="Probe" />
        <CaptionedStill
          mediaId={view.stillId}
          caption={isNormal ? 'Simulated view' : 'In a normal heart'}
        />
      </View>
    </Card>
  );
}
