import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BandSwatch } from '../../../components/catalogue/BandSwatch';
import { useTheme } from '../../../context/ThemeContext';
import { getAxisSpans } from './getAxisSpans';

function RangeTrack({ start, end }) {
  const { styles } = useTheme();
  return (
    <View style={[styles.well, tw`h-2.5`]}>
      <BandSwatch
        tone="normal"
        style={tw.style('h-full', {
          marginLeft: `${start * 100}%`,
          width: `${(end - start) * 100}%`,
        })}
      />
    </View>
  );
}

/** Ranges for each sex or age group, drawn on a shared axis so that they can be compared. */
export function RangeComparison({ ranges, rangeRows }) {
  const spans = getAxisSpans(ranges.map(range => range.normal));
  return (
    <Card style={tw`gap-4 p-4`}>
      <AppText variant="overline" tone="muted">
        Normal ranges
      </AppText>
      {rangeRows.map(({ label, text }, index) => (
        <View key={label} accessible style={tw`gap-1.5`}>
          <View
            style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}
          >
            <AppText tone="muted">{label}</AppText>
            <AppText variant="heading" isTabular>
              {text}
            </AppText>
          </View>
          <RangeTrack {...spans[index]} />
        </View>
      ))}
    </Card>
  );
}
