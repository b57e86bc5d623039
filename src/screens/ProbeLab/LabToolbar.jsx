import Columns from 'lucide-react-native/icons/columns-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { ToolButton } from '../../components/ToolButton';
import { LabelsButton } from './parts/LabelsButton';
import { openCompare } from './session/labActions';
import {
  selectHasGuidance,
  selectIsFreePractice,
} from './session/labSelectors';
import { useLabSelector, useLabSession } from './session/LabSessionContext';
import { InstructionsButton } from './task/InstructionsButton';
import { MeasureButtons } from './tools/measure/MeasureButtons';
import { ModePicker } from './tools/modes/ModePicker';

const BUTTON_STYLE = tw`max-w-26 grow`;

/** The one toolbar, directly beneath the image that its tools act on. It scrolls at large font scales. */
export function LabToolbar({ instructions }) {
  const session = useLabSession();
  const isAdjusting = useLabSelector(state => state.isAdjusting);
  const hasGuidance = useLabSelector(selectHasGuidance);
  const hasScannerTools = useLabSelector(state => state.hasScannerTools);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  return (
    <ScrollView
      horizontal
      accessibilityRole="toolbar"
      alwaysBounceHorizontal={false}
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`grow justify-center gap-0.5 px-2 pb-0.5`}
    >
      <ToolButton
        testID="adjust-button"
        icon={SlidersHorizontal}
        label="Adjust"
        isSelected={isAdjusting}
        onPress={() => session.setState({ isAdjusting: !isAdjusting })}
        style={BUTTON_STYLE}
      />
      {hasScannerTools && <ModePicker style={BUTTON_STYLE} />}
      {hasScannerTools && <MeasureButtons style={BUTTON_STYLE} />}
      {hasGuidance && <LabelsButton style={BUTTON_STYLE} />}
      {instructions && (
        <InstructionsButton {...instructions} style={BUTTON_STYLE} />
      )}
      {isFreePractice && (
        <ToolButton
          testID="compare-button"
          icon={Columns}
          label="Compare"
          onPress={() => openCompare(session)}
          style={BUTTON_STYLE}
        />
      )}
    </ScrollView>
  );
}
