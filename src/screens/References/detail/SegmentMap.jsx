import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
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

function describeSegment({ number, name, territoryId, viewNames }) {
  return {
    title: `${number} · ${name}`,
    supply: `Usually supplied by the ${territoryId}`,
    views: `Seen in: ${viewNames.join(', ')}`,
  };
}

export function SegmentMap({ reference: { segments, territories } }) {
  const { styles } = useTheme();
  const { isPhoneLandscape } = useWindowSize();
  const [selectedSegment, setSelectedSegment] = useState(segments[0]);
  const { title, supply, views } = describeSegment(selectedSegment);

  // iOS has no live regions.
  function selectSegment(segment) {
    setSelectedSegment(segment);
    AccessibilityInfo.announceForAccessibility(
      Object.values(describeSegment(segment)).join('. '),
    );
  }

  return (
    <>
      <Card
        style={tw.style(
          'gap-3 p-2',
          isPhoneLandscape && 'flex-row items-center px-4',
        )}
      >
        <Bullseye
          segments={segments}
          selectedSegment={selectedSegment}
          onSelect={selectSegment}
        />
        <View
          testID="selected-segment"
          accessible
          style={[
            styles.well,
            tw.style('gap-0.5 p-3', isPhoneLandscape && 'flex-1'),
          ]}
        >
          <AppText variant="heading">{title}</AppText>
          <AppText>{supply}</AppText>
          <AppText variant="caption" tone="muted">
            {views}
          </AppText>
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
