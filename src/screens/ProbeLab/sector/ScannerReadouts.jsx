import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { getCase } from '../../../content/cases';
import { DEPTH_CONTROL, GAIN_CONTROL } from '../parts/sliderControls';
import { useLabSelector } from '../session/LabSessionContext';
import { useSectorLayout } from './useSectorLayout';

const MAX_FONT_SCALE = 1.3;
/** In points. A narrower sector has space only for the tag. */
const MIN_READOUT_WIDTH = 160;

/** The "Simulated" tag and the scanner's settings, in the two corners that the sector leaves empty. */
export function ScannerReadouts() {
  const depthMm = useLabSelector(state => state.depthMm);
  const gainDb = useLabSelector(state => state.gainDb);
  const heartRateBpm = useLabSelector(
    state => getCase(state.caseId).timing.heartRateBpm,
  );
  const width = useSectorLayout()?.width;
  const isNarrow = width < MIN_READOUT_WIDTH;
  const readouts = [
    `${heartRateBpm} bpm`,
    DEPTH_CONTROL.formatValue(depthMm),
    gainDb !== 0 && GAIN_CONTROL.formatValue(gainDb),
  ];
  return (
    <View
      style={tw.style('flex-row justify-between py-2 pl-2 pr-3', { width })}
    >
      <Badge label="Simulated" />
      <AppText
        tone="muted"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`text-right text-xs`}
      >
        {!isNarrow && readouts.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
}
