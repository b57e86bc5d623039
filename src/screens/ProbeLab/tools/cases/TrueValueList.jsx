import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { selectUnitSystem } from '../../../../redux/features/preferencesSlice';
import { listTrueValueGroups } from './trueValues';

function TrueValueRow({ name, valueText, rangeText, flagLabel }) {
  return (
    <View
      accessible
      accessibilityLabel={[name, valueText, flagLabel, rangeText]
        .filter(Boolean)
        .join(', ')}
      style={tw`flex-row items-center gap-3 px-4 py-2`}
    >
      <View style={tw`flex-1`}>
        <AppText variant="label">{name}</AppText>
        {rangeText && (
          <AppText variant="caption" tone="muted" isTabular>
            {rangeText}
          </AppText>
        )}
      </View>
      <View style={tw`max-w-1/2 items-end`}>
        <AppText variant="bodyStrong" isTabular>
          {valueText}
        </AppText>
        {flagLabel && (
          <Badge label={flagLabel} tone="caution" style={tw`self-end`} />
        )}
      </View>
    </View>
  );
}

export function TrueValueList({ caseId }) {
  const unitSystem = useSelector(selectUnitSystem);
  return listTrueValueGroups(caseId, unitSystem).map(({ title, rows }) => (
    <View key={title}>
      <SectionHeader title={`True values: ${title}`} />
      <RowGroup>
        {rows.map(row => (
          <TrueValueRow key={row.name} {...row} />
        ))}
      </RowGroup>
    </View>
  ));
}
