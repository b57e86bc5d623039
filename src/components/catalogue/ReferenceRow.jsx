import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import {
  getAttribution,
  getRangeRows,
  getReferenceSummary,
} from '../../content/references';
import { selectUnitSystem } from '../../redux/features/preferencesSlice';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { FavouriteToggle } from './FavouriteToggle';

/** Men and women can share a line; age groups are easier to scan in a column. */
const MAX_INLINE_RANGE_COUNT = 2;

function RangeColumn({ rangeRows }) {
  return rangeRows.map(({ label, text }) => (
    <View key={label} style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
      <AppText variant="caption" tone="muted" style={tw`min-w-22`}>
        {label}
      </AppText>
      <AppText variant="label" isTabular>
        {text}
      </AppText>
    </View>
  ));
}

function RangeRows({ rangeRows, isThreshold }) {
  if (rangeRows.length > MAX_INLINE_RANGE_COUNT) {
    return <RangeColumn rangeRows={rangeRows} />;
  }
  return (
    <View style={tw`flex-row flex-wrap gap-x-3 gap-y-0.5`}>
      {rangeRows.map(({ label, text }) => (
        <AppText key={label ?? text} variant="label" isTabular>
          {label && (
            <AppText variant="caption" tone={isThreshold ? 'caution' : 'muted'}>
              {`${label} `}
            </AppText>
          )}
          {text}
        </AppText>
      ))}
    </View>
  );
}

function ReferenceRowView({ reference, onPress, ...rowProps }) {
  const unitSystem = useSelector(selectUnitSystem);
  const { id, name, kind, threshold } = reference;
  const summary = getReferenceSummary(reference, unitSystem);
  const attribution = getAttribution(reference);
  const isMeasurement = kind === 'measurement';
  return (
    <ListRow
      testID={`reference-row-${id}`}
      accessibilityLabel={`${name}, ${summary}, ${attribution}`}
      title={name}
      onPress={() => onPress(id)}
      trailing={
        <FavouriteToggle itemType="reference" itemId={id} name={name} />
      }
      {...rowProps}
    >
      {isMeasurement && (
        <RangeRows
          rangeRows={getRangeRows(reference, unitSystem)}
          isThreshold={threshold !== null}
        />
      )}
      <AppText variant="caption" tone="muted">
        {isMeasurement ? attribution : `${summary} · ${attribution}`}
      </AppText>
    </ListRow>
  );
}

/** A reference's name, ranges, society and star. `onPress` receives its id. */
export const ReferenceRow = memo(ReferenceRowView);
