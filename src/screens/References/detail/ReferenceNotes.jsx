import { View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CalculatorRow } from '../../../components/catalogue/CalculatorRow';
import { useOpenItem } from '../../../components/catalogue/useOpenItem';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SourceList } from '../../../components/SourceList';
import { getCalculator } from '../../../content/calculators';
import { useDisplayUnits } from './useDisplayUnits';

const TEXT_SECTIONS = [
  { field: 'method', title: 'Method' },
  { field: 'limits', title: 'Limits of the method' },
  { field: 'superseded', title: 'Older values' },
  { field: 'otherGuidelines', title: 'Other guidelines' },
];

function RelatedCalculators({ calculatorIds }) {
  const openCalculator = useOpenItem('calculator');
  return (
    <>
      <SectionHeader title="Related calculators" />
      <RowGroup>
        {calculatorIds.map(id => (
          <CalculatorRow
            key={id}
            calculator={getCalculator(id)}
            onPress={openCalculator}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The sections that follow the figures, which are the same for every kind of entry. */
export function ReferenceNotes({ reference }) {
  const { convertText } = useDisplayUnits();
  const { calculatorIds, sourceIds } = reference;
  return (
    <>
      {TEXT_SECTIONS.filter(({ field }) => reference[field]).map(
        ({ field, title }) => (
          <View key={field}>
            <SectionHeader title={title} />
            <Card style={tw`p-4`}>
              <AppText>{convertText(reference[field])}</AppText>
            </Card>
          </View>
        ),
      )}
      {calculatorIds.length > 0 && (
        <RelatedCalculators calculatorIds={calculatorIds} />
      )}
      <SectionHeader title="Sources" />
      <SourceList sourceIds={sourceIds} />
    </>
  );
}
