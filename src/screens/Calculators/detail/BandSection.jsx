import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { BandBar } from '../../../components/catalogue/BandBar';
import { Chip } from '../../../components/Chip';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  getBandSetAttribution,
  getBandSetLabel,
  getBandSetChoice,
} from './bandSetText';

/** `bandSet` is undefined until the user chooses a sex or context. */
export function BandSection({ calculator, bandSet, value, onSelect }) {
  const { bandSets, resultUnit, resultDecimals } = calculator;
  const choices = bandSets.filter(getBandSetLabel);
  return (
    <>
      <SectionHeader title="Ranges" />
      <Card testID="band-section" style={tw`gap-2 px-4 py-3`}>
        {choices.length > 0 && (
          <View style={tw`flex-row flex-wrap gap-x-2`}>
            {choices.map((choice, index) => (
              <Chip
                key={index}
                isOnCard
                testID={`band-set-${index}`}
                label={getBandSetLabel(choice)}
                isSelected={choice === bandSet}
                onPress={() =>
                  onSelect(choice === bandSet ? undefined : choice)
                }
              />
            ))}
          </View>
        )}
        {bandSet && (
          <BandBar
            bands={bandSet.bands}
            unit={resultUnit}
            decimals={resultDecimals}
            value={value}
          />
        )}
        <AppText variant="caption" tone="muted">
          {bandSet
            ? `${getBandSetAttribution(bandSet)}. A range is not a diagnosis.`
            : `Choose ${getBandSetChoice(bandSets)} to see the ranges.`}
        </AppText>
      </Card>
    </>
  );
}
