import { ScrollView, View } from 'react-native';
import tw from 'twrnc';
import { ROTATION_CONTROL, TILT_CONTROL } from '../parts/sliderControls';
import { StepSlider } from '../parts/StepSlider';
import { MannequinPanel } from './MannequinPanel';

/** The mannequin with its two sliders: beneath it, or beside it when `isCompact`. */
export function ProbePanel({ viewportProps, isCompact }) {
  return (
    <View style={isCompact ? tw`min-h-25 shrink flex-row` : tw`flex-1`}>
      <MannequinPanel viewportProps={viewportProps} isCompact={isCompact} />
      <ScrollView
        alwaysBounceVertical={false}
        style={isCompact ? tw`flex-1` : tw`grow-0`}
        contentContainerStyle={tw.style(
          'grow justify-center',
          isCompact ? 'pl-3 pr-1' : 'px-3',
        )}
      >
        <StepSlider control={ROTATION_CONTROL} />
        <StepSlider control={TILT_CONTROL} />
      </ScrollView>
    </View>
  );
}
