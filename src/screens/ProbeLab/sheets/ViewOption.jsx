import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Image, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { getMediaAsset } from '../../../content/media';
import { useTheme } from '../../../context/ThemeContext';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;

export function ViewOption({ view, isSelected, columnCount, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      testID={`view-option-${view.id}`}
      accessibilityLabel={view.name}
      aria-selected={isSelected}
      onPress={onPress}
      // Rounded down, because Yoga wraps a row whose widths sum to a rounding error over 100%.
      style={tw.style('gap-1 p-1', {
        width: `${Math.floor(100 / columnCount)}%`,
      })}
    >
      <View
        style={tw.style('overflow-hidden rounded-xl border-2 bg-black', {
          aspectRatio: THUMBNAIL_ASPECT_RATIO,
          borderColor: isSelected ? colors.accent : colors.border,
        })}
      >
        <Image
          source={getMediaAsset(view.thumbnailId)?.source}
          resizeMode="contain"
          style={tw`h-full w-full`}
        />
        {isSelected && (
          <View style={tw`absolute right-1 top-1`}>
            <CircleCheck size={18} color={colors.accent} />
          </View>
        )}
      </View>
      <AppText
        variant="label"
        tone={isSelected ? 'accent' : 'default'}
        style={tw`text-center text-[13px]`}
      >
        {view.shortName}
      </AppText>
    </Touchable>
  );
}
