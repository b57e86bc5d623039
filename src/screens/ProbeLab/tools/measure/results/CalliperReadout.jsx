import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Chip } from '../../../../../components/Chip';
import { IconButton } from '../../../../../components/IconButton';
import { DEFAULT_CASE_ID } from '../../../../../content/cases';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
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
import { selectActiveCalliper } from '../measureSelectors';
import { listCalculatorOffers } from './calculatorOffers';
import { ReadingText } from './ReadingText';
import { ErrorLine, RangeLine } from './ResultDetails';
import { formatReading } from './resultText';
import { ToolInstruction } from './ToolInstruction';

function ChipRow({ children }) {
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

const NameChips = memo(function NameChipsContent({ calliper }) {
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

const CalculatorChips = memo(function CalculatorChipsContent({
  callipers,
  calliper,
}) {
  const navigation = useNavigation();
  const offers = listCalculatorOffers(listResults(callipers), [
    createResult(calliper),
  ]);
  return (
    <ChipRow>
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

function NamedReading({ calliper }) {
  const session = useLabSession();
  const unitSystem = useSelector(selectUnitSystem);
  const isGuideVisible = useLabSelector(state => state.isGuideVisible);
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  const result = createResult(calliper);
  return (
    <>
      <View accessible style={tw`flex-1`}>
        <AppText testID="calliper-reading" variant="heading" isTabular>
          {formatReading(calliper, unitSystem)}
        </AppText>
        <RangeLine result={result} />
        <ErrorLine result={result} />
      </View>
      {!isCaseHidden && (
        <IconButton
          testID="calliper-guide-toggle"
          icon={Eye}
          accessibilityLabel="Show where the callipers belong"
          isSelected={isGuideVisible}
          onPress={() => session.setState({ isGuideVisible: !isGuideVisible })}
        />
      )}
      <IconButton
        testID="calliper-rename"
        icon={Pencil}
        accessibilityLabel="Rename"
        onPress={() => nameActiveCalliper(session, null)}
      />
    </>
  );
}

/** The active calliper's reading; then the names that fit it or, once it is named, the calculators that take it. */
export function CalliperReadout() {
  const calliper = useLabSelector(selectActiveCalliper);
  const callipers = useLabSelector(state => state.callipers);
  if (!calliper) {
    return <ToolInstruction />;
  }
  // The chips follow the stored calliper, so that a drag does not rebuild them.
  const stored = callipers.find(({ id }) => id === calliper.id);
  return (
    <>
      <View style={tw`min-h-16 flex-row items-center pl-4 pr-1`}>
        {calliper.measurementId ? (
          <NamedReading calliper={calliper} />
        ) : (
          <ReadingText calliper={calliper} />
        )}
      </View>
      {!stored && <ChipRow />}
      {stored &&
        (stored.measurementId ? (
          <CalculatorChips callipers={callipers} calliper={stored} />
        ) : (
          <NameChips calliper={stored} />
        ))}
    </>
  );
}
