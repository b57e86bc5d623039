import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { TERRITORY_COLORS } from '../../../theme/territoryColors';
import { FONT_FAMILIES } from '../../../theme/typography';
import { getSegmentShape, MAP_SIZE } from './bullseyeGeometry';

const HALF_SIZE = MAP_SIZE / 2;
const MAX_WIDTH = 420;
/** Small enough for the whole map to fit the height of the window. */
const LANDSCAPE_PHONE_WIDTH = 276;
const SEGMENT_GAP = 3;
const WALL_LABEL_FONT_SIZE = 13;
/** `baselineY` is measured before the rotation about the centre of the map. */
const WALL_LABELS = [
  { text: 'Anterior', rotationDeg: 0, baselineY: -148 },
  { text: 'Septal', rotationDeg: -90, baselineY: -148 },
  { text: 'Inferior', rotationDeg: 0, baselineY: 158 },
  { text: 'Lateral', rotationDeg: 90, baselineY: -148 },
];
/** The rings have a fixed width; the card below the map repeats the text at full scale. */
const MAX_LABEL_FONT_SCALE = 1.3;

function formatPosition(coordinate) {
  return `${((coordinate + HALF_SIZE) / MAP_SIZE) * 100}%`;
}

function SegmentButton({ segment, color, isSelected, onSelect }) {
  const { number, name, territoryId } = segment;
  const { center } = getSegmentShape(segment);
  return (
    <Touchable
      testID={`segment-${number}`}
      accessibilityLabel={`Segment ${number}, ${name}, ${territoryId}`}
      aria-selected={isSelected}
      onPress={() => onSelect(segment)}
      style={tw.style(
        'absolute -ml-5.5 -mt-5.5 h-11 w-11 items-center justify-center',
        {
          left: formatPosition(center.x),
          top: formatPosition(center.y),
        },
      )}
    >
      <AppText
        variant="bodyStrong"
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={{ color }}
      >
        {number}
      </AppText>
    </Touchable>
  );
}

/** The 17-segment polar map. The legend lists each artery's segment numbers, so colour is not the only signal. */
export function Bullseye({ segments, selectedSegment, onSelect }) {
  const { colors, colorScheme } = useTheme();
  const { isPhoneLandscape } = useWindowSize();
  const getSegmentColors = segment => {
    const { fill, text } = TERRITORY_COLORS[colorScheme][segment.territoryId];
    return segment === selectedSegment
      ? { fill: text, text: colors.surface }
      : { fill, text };
  };
  // The limit is on a wrapper, because Yoga applies aspectRatio before maxWidth.
  return (
    <View
      style={
        isPhoneLandscape
          ? { width: LANDSCAPE_PHONE_WIDTH }
          : tw.style('w-full self-center', { maxWidth: MAX_WIDTH })
      }
    >
      <View style={tw`aspect-square`}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${MAP_SIZE} ${MAP_SIZE}`}
        >
          {segments.map(segment => (
            <Path
              key={segment.number}
              d={getSegmentShape(segment).path}
              fill={getSegmentColors(segment).fill}
              stroke={colors.surface}
              strokeWidth={SEGMENT_GAP}
            />
          ))}
          {WALL_LABELS.map(({ text, rotationDeg, baselineY }) => (
            <SvgText
              key={text}
              y={baselineY}
              transform={`rotate(${rotationDeg})`}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.medium}
              fontSize={WALL_LABEL_FONT_SIZE}
              fill={colors.textMuted}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
        {segments.map(segment => (
          <SegmentButton
            key={segment.number}
            segment={segment}
            color={getSegmentColors(segment).text}
            isSelected={segment === selectedSegment}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  );
}
