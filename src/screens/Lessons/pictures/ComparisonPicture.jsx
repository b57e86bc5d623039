import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { Card } from '../../../components/Card';
import { MediaView } from '../../../components/media/MediaView';
import { SegmentedControl } from '../../../components/SegmentedControl';

/** Shows one of `options` at a time in the same frame, so that the difference stands out on switching. */
export function ComparisonPicture({
  options,
  isLabelled = false,
  description,
  isActive,
}) {
  const [optionIndex, setOptionIndex] = useState(0);
  const { label, mediaId } = options[optionIndex];
  return (
    <View style={tw`gap-2`}>
      <SegmentedControl
        accessibilityLabel="Picture shown"
        options={options.map((option, index) => ({
          value: index,
          label: option.label,
          testID: `picture-option-${index}`,
        }))}
        value={optionIndex}
        onChange={setOptionIndex}
      />
      <Card style={tw`overflow-hidden`}>
        <MediaView
          testID="lesson-media"
          mediaId={mediaId}
          accessibilityLabel={`${description}: ${label}`}
          areLabelsVisible={isLabelled}
          isActive={isActive}
        />
      </Card>
    </View>
  );
}
