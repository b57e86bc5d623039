import Wind from 'lucide-react-native/icons/wind';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import tw from 'twrnc';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import {
  selectPreferences,
  updatePreferences,
} from '../../redux/features/preferencesSlice';
import {
  DEPTH_CONTROL,
  GAIN_CONTROL,
  ROCK_CONTROL,
} from './parts/sliderControls';
import { StepSlider } from './parts/StepSlider';
import { ToolPanel } from './parts/ToolPanel';
import { startSniff } from './session/labActions';
import {
  selectHasGuidance,
  selectIsFreePractice,
} from './session/labSelectors';
import { useLabSelector, useLabSession } from './session/LabSessionContext';

/** Depth, gain, rock, Sniff and the hints switch. */
export function AdjustPanel({ style }) {
  const session = useLabSession();
  const dispatch = useDispatch();
  const { areHintsEnabled } = useSelector(selectPreferences);
  const isFreePractice = useLabSelector(selectIsFreePractice);
  const hasGuidance = useLabSelector(selectHasGuidance);
  const closePanel = useCallback(
    () => session.setState({ isAdjusting: false }),
    [session],
  );
  return (
    <ToolPanel
      testID="adjust-panel"
      title="Adjust"
      onClose={closePanel}
      style={style}
    >
      <View style={tw`pl-4 pr-1`}>
        <StepSlider control={DEPTH_CONTROL} />
        <StepSlider control={GAIN_CONTROL} />
        {isFreePractice && <StepSlider control={ROCK_CONTROL} />}
      </View>
      <ListRow
        title="Breathing"
        subtitle="A sniff collapses a normal IVC"
        trailing={
          <Button
            testID="sniff-button"
            label="Sniff"
            icon={Wind}
            variant="secondary"
            isCompact
            onPress={() => startSniff(session)}
            style={tw`mr-1`}
          />
        }
      />
      {hasGuidance && (
        <SwitchRow
          testID="hints-switch"
          title="Hints"
          subtitle="The next move, beside the meter"
          value={areHintsEnabled}
          onValueChange={isEnabled =>
            dispatch(updatePreferences({ areHintsEnabled: isEnabled }))
          }
        />
      )}
    </ToolPanel>
  );
}
