import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { useTheme } from '../../../context/ThemeContext';
import { ROTATION_CONTROL, TILT_CONTROL } from '../parts/sliderControls';
import { StepSlider } from '../parts/StepSlider';
import { MannequinPanel } from './MannequinPanel';

/**
 * A card with the meter, the mannequin and its two sliders: beneath it, or beside it when `isCompact`.
 * The card itself is transparent, because the canvas draws the mannequin behind it.
 */
export function ProbePanel({ meter, viewportProps, isCompact }) {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface };
  return (
    <View
      style={tw.style(
        'overflow-hidden rounded-2xl border',
        isCompact ? 'shrink' : 'flex-1',
        { borderColor: colors.border },
      )}
    >
      <View style={surfaceStyle}>{meter}</View>
      <View style={isCompact ? tw`shrink flex-row-reverse` : tw`flex-1`}>
        <MannequinPanel viewportProps={viewportProps} isCompact={isCompact} />
        <ScrollView
          alwaysBounceVertical={false}
          style={[surfaceStyle, isCompact ? tw`flex-1` : tw`grow-0`]}
          contentContainerStyle={tw`grow justify-center pl-3`}
        >
          <StepSlider control={ROTATION_CONTROL} />
          <StepSlider control={TILT_CONTROL} />
        </ScrollView>
      </View>
    </View>
  );
}
