import Check from 'lucide-react-native/icons/check';
import Wind from 'lucide-react-native/icons/wind';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { ToolButton } from '../../../../components/ToolButton';
import { StepSlider } from '../../parts/StepSlider';
import { useBackAction } from '../../parts/useBackAction';
import { startSniff } from '../../session/labActions';
import { selectIsFreePractice } from '../../session/labSelectors';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { listModeControls } from './modeControls';
import { SettingButton } from './SettingButton';
import { SiteButton } from './SiteButton';

const selectHasSniff = ({ mode, viewId }) =>
  mode === 'm-mode' && viewId === 'subcostal-ivc';

function ControlButton({ control, onPress }) {
  const value = useLabSelector(control.selectValue);
  return (
    <SettingButton
      testID={`mode-control-${control.id}`}
      label={control.label}
      valueText={control.formatValue(value)}
      onPress={onPress}
    />
  );
}

function OpenControl({ control, onClose }) {
  useBackAction(onClose);
  return (
    <>
      <View style={tw`flex-1 pl-2`}>
        <StepSlider control={control} />
      </View>
      <IconButton
        testID="mode-control-close"
        icon={Check}
        accessibilityLabel="Done"
        onPress={onClose}
      />
    </>
  );
}

function ModeControls({ mode }) {
  const session = useLabSession();
  const isFreePractice = useLabSelector(selectIsFreePractice);
  const hasSniff = useLabSelector(selectHasSniff);
  const baselineShift = useLabSelector(state => state.baselineShifts[mode]);
  const controls = useMemo(
    () => listModeControls(mode, baselineShift),
    [mode, baselineShift],
  );
  const [openControlId, setOpenControlId] = useState(null);
  const closeControl = useCallback(() => setOpenControlId(null), []);
  const openControl = controls.find(({ id }) => id === openControlId);

  if (openControl) {
    return <OpenControl control={openControl} onClose={closeControl} />;
  }
  // The row scrolls at large font scales.
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={tw`grow`}
    >
      {isFreePractice && <SiteButton />}
      {controls.map(control => (
        <ControlButton
          key={control.id}
          control={control}
          onPress={() => setOpenControlId(control.id)}
        />
      ))}
      {hasSniff && (
        <ToolButton
          testID="mode-sniff"
          icon={Wind}
          label="Sniff"
          onPress={() => startSniff(session)}
          style={tw`grow`}
        />
      )}
    </ScrollView>
  );
}

/** One row of the current mode's settings. A pressed setting opens its slider in the same row, so the image does not move. */
export function ModeBar() {
  const mode = useLabSelector(state => state.mode);
  const isComparing = useLabSelector(state => state.isComparing);
  if (mode === '2d' || isComparing) {
    return null;
  }
  return (
    <Card testID="mode-bar" style={tw`mb-1.5 flex-row items-center px-1`}>
      <ModeControls key={mode} mode={mode} />
    </Card>
  );
}
