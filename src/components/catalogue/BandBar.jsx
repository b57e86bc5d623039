import { View } from 'react-native';
import tw from 'twrnc';
import {
  formatBandRange,
  getBandBarPosition,
  isInBand,
} from '../../calculation/bands';
import { appendUnit, formatExactNumber } from '../../calculation/formatting';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { BandRow } from './BandRow';
import { BandSwatch } from './BandSwatch';

function Marker({ position }) {
  const { colors } = useTheme();
  return (
    <View
      testID="band-marker"
      style={[
        tw`absolute -ml-2.5 h-5 w-5 rounded-full border-4`,
        {
          left: `${position * 100}%`,
          backgroundColor: colors.surface,
          borderColor: colors.text,
        },
      ]}
    />
  );
}

/** One label under each join of the bar, and under an end that has a limit. */
function LimitLabels({ bands, decimals }) {
  const limits = [bands[0].lower, ...bands.map(band => band.upper)];
  const endStyles = {
    0: tw`flex-1 text-left`,
    [bands.length]: tw`flex-1 text-right`,
  };
  return (
    <View style={tw`flex-row`}>
      {limits.map((limit, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="muted"
          isTabular
          style={endStyles[index] ?? tw`flex-2 text-center`}
        >
          {limit === null || limit === limits[index + 1]
            ? ''
            : formatExactNumber(limit, decimals)}
        </AppText>
      ))}
    </View>
  );
}

function LegendRow({ band, rangeText, isCurrent }) {
  const { styles } = useTheme();
  return (
    <BandRow
      band={band}
      rangeText={rangeText}
      isCurrent={isCurrent}
      accessibilityLabel={`${band.label}, ${rangeText}${
        isCurrent ? ', contains this result' : ''
      }`}
      testID={isCurrent ? 'band-current' : undefined}
      style={[tw`-mx-2 px-2 py-1.5`, isCurrent && styles.well]}
    />
  );
}

/**
 * Draws contiguous `bands` as equal segments above a legend, and marks `value`
 * if it is given. Screen readers get the legend only.
 */
export function BandBar({ bands, unit, decimals = 0, value }) {
  const hasValue = value !== undefined;
  const position = hasValue ? getBandBarPosition(bands, value) : null;
  return (
    <View style={tw`gap-2`}>
      <View aria-hidden>
        <View style={tw`h-6 flex-row items-center`}>
          {bands.map((band, index) => (
            <BandSwatch
              key={index}
              tone={band.tone}
              style={tw`mx-px h-2.5 flex-1`}
            />
          ))}
          {position !== null && <Marker position={position} />}
        </View>
        <LimitLabels bands={bands} decimals={decimals} />
      </View>
      <View>
        {bands.map((band, index) => (
          <LegendRow
            key={index}
            band={band}
            rangeText={appendUnit(formatBandRange(band, decimals), unit)}
            isCurrent={hasValue && isInBand(band, value)}
          />
        ))}
      </View>
    </View>
  );
}
