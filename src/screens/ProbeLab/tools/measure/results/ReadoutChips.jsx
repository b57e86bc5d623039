import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Chip } from '../../../../../components/Chip';
import { DEFAULT_CASE_ID } from '../../../../../content/cases';
import { suggestDefinitions } from '../../../../../simulator/measurement/grading';
import {
  createResult,
  listResults,
} from '../../../../../simulator/measurement/report';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { nameActiveCalliper } from '../callipers/calliperActions';
import { listCalculatorOffers } from './calculatorOffers';

export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0`}
      contentContainerStyle={tw`min-h-11 items-center gap-1.5 px-4`}
    >
      {children}
    </ScrollView>
  );
}

export const NameChips = memo(function NameChipsContent({ calliper }) {
  const session = useLabSession();
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  // A name that only a diseased heart has, such as "Effusion", would give an unknown case away.
  const definitions = suggestDefinitions(calliper).filter(
    ({ getTrueValue }) =>
      !isCaseHidden || getTrueValue(DEFAULT_CASE_ID) !== null,
  );
  if (definitions.length === 0) {
    return (
      <AppText
        testID="calliper-no-names"
        variant="caption"
        tone="muted"
        style={tw`min-h-11 px-4 py-1`}
      >
        No standard measurement fits here. To name one, check the view and the
        point in the beat.
      </AppText>
    );
  }
  return (
    <ChipRow>
      <AppText variant="label" tone="muted" style={tw`pr-1`}>
        Name it
      </AppText>
      {definitions.map(({ id, name }) => (
        <Chip
          key={id}
          testID={`measurement-name-${id}`}
          label={name}
          onPress={() => nameActiveCalliper(session, id)}
        />
      ))}
    </ChipRow>
  );
});

/** An LV trace also shows the biplane EF, or how to get one. */
export const CalculatorChips = memo(function CalculatorChipsContent({
  callipers,
  calliper,
}) {
  const navigation = useNavigation();
  const results = listResults(callipers);
  const result = createResult(calliper);
  const isLvVolume = result.definition.quantityId === 'volume';
  const biplaneResults = isLvVolume
    ? results.filter(other => !other.calliper)
    : [];
  const ejectionFraction = biplaneResults.find(
    ({ definition }) => definition.id === 'ejectionFraction',
  );
  const offers = listCalculatorOffers(results, [result, ...biplaneResults]);
  return (
    <ChipRow>
      {ejectionFraction && (
        <AppText
          testID="biplane-ejection-fraction"
          variant="label"
          style={tw`pr-1`}
        >
          Biplane EF {ejectionFraction.value}%
        </AppText>
      )}
      {isLvVolume && offers.length === 0 && (
        <AppText variant="caption" tone="muted">
          For EF, trace both phases in A4C and A2C.
        </AppText>
      )}
      {offers.map(({ calculator: { id, name }, missingInputs }) => (
        <Chip
          key={id}
          testID={`measurement-calculator-${id}`}
          accessibilityLabel={`Open the calculator ${name}`}
          icon={Calculator}
          label={name}
          isSelected={missingInputs.length === 0}
          aria-selected={undefined}
          onPress={() =>
            navigation.navigate('CalculatorDetail', { calculatorId: id })
          }
        />
      ))}
    </ChipRow>
  );
});
