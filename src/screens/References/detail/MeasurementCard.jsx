import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BandBar } from '../../../components/catalogue/BandBar';
import { Notice } from '../../../components/Notice';
import { getRangeRows } from '../../../content/references';
import {
  getRangeBands,
  getThresholdBands,
} from '../../../content/references/bands';
import { getDisplayUnit } from '../../../content/references/displayUnits';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { RangeComparison } from './RangeComparison';
import { useDisplayUnits } from './useDisplayUnits';

/** In points at a font scale of 1. The cards for men and women share a row if each gets this width. */
const MIN_CARD_WIDTH = 270;

function BandCard({ title, text, bands, unit, style, children }) {
  return (
    <Card style={[tw`gap-3 p-4`, style]}>
      <View accessible style={tw`gap-0.5`}>
        <AppText variant="overline" tone="muted">
          {title}
        </AppText>
        <AppText variant="title" isTabular>
          {text}
        </AppText>
      </View>
      <BandBar bands={bands} unit={unit} decimals={bands[0].decimals} />
      {children}
    </Card>
  );
}

/** The limits of a measurement: a threshold, one bar for each range, or ranges on a shared axis. */
export function MeasurementCard({ reference }) {
  const { unitSystem } = useDisplayUnits();
  const { fontScale } = useWindowSize();
  const { ranges, threshold } = reference;
  const rangeRows = getRangeRows(reference, unitSystem);
  const unit = getDisplayUnit(reference, unitSystem);
  if (threshold) {
    return (
      <BandCard
        title="Disease threshold"
        text={rangeRows[0].text}
        bands={getThresholdBands(reference, unitSystem)}
        unit={unit}
      >
        <Notice
          tone="caution"
          icon={TriangleAlert}
          message="This is not a normal range. A value that does not meet the threshold can still be abnormal."
        />
      </BandCard>
    );
  }
  const isUngraded = ranges.every(range => range.partitions.length === 0);
  if (ranges.length > 1 && isUngraded) {
    return <RangeComparison ranges={ranges} rangeRows={rangeRows} />;
  }
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {rangeRows.map(({ label, text }, index) => (
        <BandCard
          key={label ?? text}
          title={label ? `Normal range · ${label}` : 'Normal range'}
          text={text}
          bands={getRangeBands(ranges[index], reference, unitSystem)}
          unit={unit}
          style={tw.style('max-w-full grow', {
            width: MIN_CARD_WIDTH * fontScale,
          })}
        />
      ))}
    </View>
  );
}
