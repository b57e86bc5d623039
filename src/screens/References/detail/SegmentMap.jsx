import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useTheme } from '../../../context/ThemeContext';
import { TERRITORY_COLORS } from '../../../theme/territoryColors';
import { Bullseye } from './Bullseye';

function TerritoryRow({ territory, segments }) {
  const { fill, text } = TERRITORY_COLORS[useTheme().colorScheme][territory.id];
  const segmentNumbers = segments
    .filter(segment => segment.territoryId === territory.id)
    .map(segment => segment.number);
  return (
    <ListRow
      title={territory.name}
      subtitle={`Segments ${segmentNumbers.join(', ')}`}
      leading={
        <View
          style={tw.style('min-w-12 items-center rounded-xl p-2', {
            backgroundColor: fill,
          })}
        >
          <AppText variant="label" style={{ color: text }}>
            {territory.id}
          </AppText>
        </View>
      }
    />
  );
}

export function SegmentMap({ reference: { segments, territories } }) {
  const { styles } = useTheme();
  const [selectedSegment, setSelectedSegment] = useState(segments[0]);
  const { number, name, territoryId, viewNames } = selectedSegment;
  return (
    <>
      <Card style={tw`gap-3 p-2`}>
        <Bullseye
          segments={segments}
          selectedSegment={selectedSegment}
          onSelect={setSelectedSegment}
        />
        <View
          testID="selected-segment"
          accessible
          aria-live="polite"
          style={[styles.well, tw`gap-0.5 p-3`]}
        >
          <AppText variant="heading">{`${number} · ${name}`}</AppText>
          <AppText>{`Usually supplied by the ${territoryId}`}</AppText>
          <AppText variant="caption" tone="muted">{`Seen in: ${viewNames.join(
            ', ',
          )}`}</AppText>
        </View>
      </Card>
      <RowGroup>
        {territories.map(territory => (
          <TerritoryRow
            key={territory.id}
            territory={territory}
            segments={segments}
          />
        ))}
      </RowGroup>
    </>
  );
}
