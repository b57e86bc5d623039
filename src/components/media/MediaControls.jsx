import Gauge from 'lucide-react-native/icons/gauge';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import tw from 'twrnc';
import { ToolButton } from '../ToolButton';

const BUTTON_STYLE = tw`min-w-13`;

/** `settings` is `{ isPaused, isHalfSpeed, areLabelsOn }`; `onToggle` receives one of those names. */
export function MediaControls({
  settings,
  onToggle,
  hasPlayback,
  hasLabelsSwitch,
  isVertical,
}) {
  const { isPaused, isHalfSpeed, areLabelsOn } = settings;
  if (!hasPlayback && !hasLabelsSwitch) {
    return null;
  }
  return (
    <View
      style={tw.style('justify-center', isVertical ? 'pr-1' : 'flex-row gap-4')}
    >
      {hasPlayback && (
        <>
          <ToolButton
            testID="clip-play-toggle"
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Play' : 'Pause'}
            onPress={() => onToggle('isPaused')}
            style={BUTTON_STYLE}
          />
          <ToolButton
            testID="clip-speed-toggle"
            icon={Gauge}
            label="0.5×"
            accessibilityLabel="Half speed"
            isSelected={isHalfSpeed}
            onPress={() => onToggle('isHalfSpeed')}
            style={BUTTON_STYLE}
          />
        </>
      )}
      {hasLabelsSwitch && (
        <ToolButton
          testID="clip-labels-toggle"
          icon={Tag}
          label="Labels"
          accessibilityRole="switch"
          accessibilityLabel="Reference labels"
          aria-checked={areLabelsOn}
          aria-selected={undefined}
          isSelected={areLabelsOn}
          onPress={() => onToggle('areLabelsOn')}
          style={BUTTON_STYLE}
        />
      )}
    </View>
  );
}
