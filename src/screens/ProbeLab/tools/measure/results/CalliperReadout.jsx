import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { IconButton } from '../../../../../components/IconButton';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { createResult } from '../../../../../simulator/measurement/report';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { nameActiveCalliper } from '../callipers/calliperActions';
import { selectActiveCalliper } from '../measureSelectors';
import { CalculatorChips } from './CalculatorChips';
import { ChipRow } from './ChipRow';
import { NameChips } from './NameChips';
import { ReadingText } from './ReadingText';
import { ErrorLine, RangeLine } from './ResultDetails';
import { formatReading } from './resultText';
import { ToolInstruction } from './ToolInstruction';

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
