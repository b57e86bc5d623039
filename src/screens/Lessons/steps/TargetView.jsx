import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DEFAULT_CASE_ID, getCase } from '../../../content/cases';
import { getView } from '../../../content/views';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { Thumbnail } from '../pictures/Thumbnail';

// A window this tall has space for a full-width still above the pair, with the task's button still on screen.
const LARGE_STILL_MIN_HEIGHT = 1100;

function CaptionedStill({ mediaId, caption, style = tw`flex-1` }) {
  return (
    <View style={[tw`gap-1`, style]}>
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
  const hasLargeStill = useWindowSize().height >= LARGE_STILL_MIN_HEIGHT;
  const viewStill = {
    mediaId: view.stillId,
    caption: isNormal ? 'Simulated view' : 'In a normal heart',
  };
  const scanPlaneStill = {
    mediaId: `scan-plane-${viewId}`,
    caption: 'Inside',
  };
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
      {hasLargeStill && <CaptionedStill {...viewStill} style={tw`w-full`} />}
      <View style={tw`flex-row gap-2`}>
        <CaptionedStill mediaId={`probe-position-${viewId}`} caption="Probe" />
        <CaptionedStill {...(hasLargeStill ? scanPlaneStill : viewStill)} />
      </View>
    </Card>
  );
}
