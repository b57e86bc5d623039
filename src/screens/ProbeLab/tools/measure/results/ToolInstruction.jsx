import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Button } from '../../../../../components/Button';
import { isStripMode } from '../../../../../simulator/imaging/modes/modeSettings';
import { selectIsReady } from '../../../session/labSelectors';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { placeCalliper } from '../callipers/calliperActions';
import { TOOL_DESCRIPTIONS } from '../callipers/toolDescriptions';
import { selectToolId } from '../measureSelectors';

/** How to use the chosen tool, with a button that places a calliper without a gesture. */
export function ToolInstruction() {
  const session = useLabSession();
  const { instruction } = TOOL_DESCRIPTIONS[useLabSelector(selectToolId)];
  const hasStrip = useLabSelector(state => isStripMode(state.mode));
  const isReady = useLabSelector(selectIsReady);
  return (
    <View style={tw`flex-row items-center gap-3 py-1.5 pl-4 pr-2`}>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText testID="calliper-instruction" variant="label">
          {instruction}
        </AppText>
        <AppText variant="caption" tone="muted">
          {hasStrip ? 'Zoom sets the sweep speed.' : 'Pinch to zoom.'} Fine-tune
          with the round grips.
        </AppText>
      </View>
      <Button
        testID="calliper-place"
        label="Place"
        accessibilityLabel="Place a calliper in the middle"
        icon={Plus}
        variant="secondary"
        isCompact
        disabled={!isReady}
        onPress={() => placeCalliper(session)}
      />
    </View>
  );
}
