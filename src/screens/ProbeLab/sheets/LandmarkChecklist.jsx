import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { useLabelMap } from '../session/useLabelMap';
import { trackVisibleStructures } from './trackVisibleStructures';

/** Above this, "Interventricular" does not fit half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

const Landmark = memo(function LandmarkRow({ label, isVisible, style }) {
  const { colors } = useTheme();
  const Icon = isVisible ? CircleCheck : Circle;
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${isVisible ? 'in' : 'not in'} the image`}
      style={[tw`max-w-full flex-row gap-1.5 py-1`, style]}
    >
      <Icon
        size={18}
        style={tw`shrink-0`}
        color={isVisible ? colors.success : colors.borderStrong}
      />
      <AppText
        variant="label"
        tone={isVisible ? 'default' : 'muted'}
        style={tw`shrink text-[13px] leading-[18px]`}
      >
        {label}
      </AppText>
    </View>
  );
});

/**
 * Ticks each landmark while any of its structures is in the plane and unshadowed.
 * `isCompact` wraps the landmarks like words, which takes fewer rows than columns do.
 */
export function LandmarkChecklist({ landmarks, isCompact }) {
  const hasTwoColumns = useWindowSize().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const columnStyle = hasTwoColumns ? tw`w-1/2 pr-1` : tw`w-full`;
  const visibleStructures = useLabelMap(trackVisibleStructures);
  const isVisible = ({ structureIds }) =>
    structureIds.some(structureId => visibleStructures?.has(structureId));
  const visibleCount = landmarks.filter(isVisible).length;
  return (
    <View testID="landmark-checklist">
      <SectionHeader
        title={`In your image: ${visibleCount} of ${landmarks.length}`}
        style={tw`px-0 pb-1 pt-3`}
      />
      <View style={tw.style('flex-row flex-wrap', isCompact && 'gap-x-2.5')}>
        {landmarks.map(landmark => (
          <Landmark
            key={landmark.label}
            label={landmark.label}
            isVisible={isVisible(landmark)}
            style={!isCompact && columnStyle}
          />
        ))}
      </View>
    </View>
  );
}
