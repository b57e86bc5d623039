import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash-2';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { EmptyState } from '../../../../../components/EmptyState';
import { IconButton } from '../../../../../components/IconButton';
import { ListRow } from '../../../../../components/ListRow';
import { RowGroup } from '../../../../../components/RowGroup';
import { SectionHeader } from '../../../../../components/SectionHeader';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { listFaults } from '../../../../../simulator/measurement/grading';
import { listResults } from '../../../../../simulator/measurement/report';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { removeCallipers } from '../callipers/calliperActions';
import { listCalculatorOffers } from './calculatorOffers';
import { ErrorLine, RangeLine } from './ResultDetails';
import { formatOtherQuantities, formatResultValue } from './resultText';

const MAX_OFFER_COUNT = 8;

function ResultRow({ result }) {
  const session = useLabSession();
  const unitSystem = useSelector(selectUnitSystem);
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  const { definition, calliper } = result;
  const [fault] =
    calliper && !isCaseHidden ? listFaults(definition, calliper) : [];
  return (
    <ListRow
      testID={`result-row-${definition.id}`}
      title={`${definition.name} ${formatResultValue(result, unitSystem)}`}
      subtitle={
        calliper &&
        formatOtherQuantities(calliper, definition.quantityId, unitSystem)
      }
      trailing={
        calliper && (
          <IconButton
            testID={`result-delete-${definition.id}`}
            icon={Trash}
            accessibilityLabel={`Delete ${definition.name}`}
            onPress={() => removeCallipers(session, [calliper])}
          />
        )
      }
    >
      <RangeLine result={result} />
      <ErrorLine result={result} />
      {fault && (
        <AppText variant="caption" tone="caution">
          {fault.message}
        </AppText>
      )}
    </ListRow>
  );
}

const describeMissingInputs = missingInputs =>
  missingInputs.length === 0
    ? 'Ready with your measurements'
    : `Also needs: ${missingInputs.map(({ label }) => label).join(', ')}`;

/** The named measurements and the calculators that take them. `onLeave` runs before a calculator opens. */
export function Report({ onLeave }) {
  const navigation = useNavigation();
  const results = listResults(useLabSelector(state => state.callipers));
  if (results.length === 0) {
    return (
      <EmptyState
        testID="report-empty"
        icon={Ruler}
        title="No measurements yet"
        message="Measure something and name it. It will appear here with its normal range and its true value."
        style={tw`px-2 py-3`}
      />
    );
  }
  const offers = listCalculatorOffers(results).slice(0, MAX_OFFER_COUNT);

  function openCalculator(calculatorId) {
    onLeave?.();
    navigation.navigate('CalculatorDetail', { calculatorId });
  }

  return (
    <>
      <SectionHeader title="Simulated measurements" style={tw`pt-1`} />
      <RowGroup>
        {results.map(result => (
          <ResultRow key={result.definition.name} result={result} />
        ))}
      </RowGroup>
      {offers.length > 0 && (
        <>
          <SectionHeader title="Calculators" />
          <RowGroup>
            {offers.map(({ calculator, missingInputs }) => (
              <ListRow
                key={calculator.id}
                testID={`report-calculator-${calculator.id}`}
                title={calculator.name}
                subtitle={describeMissingInputs(missingInputs)}
                hasChevron
                onPress={() => openCalculator(calculator.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
