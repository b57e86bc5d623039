import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { BandSwatch } from '../../../../../components/BandSwatch';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { isWithinTolerance } from '../../../../../simulator/measurement/grading';
import { useLabSelector } from '../../../session/LabSessionContext';
import { describeRange, formatError } from './resultText';

/** How far the result is from the ground truth. It would give away an unknown case, so it waits for the answer. */
export function ErrorLine({ result }) {
  const unitSystem = useSelector(selectUnitSystem);
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  if (isCaseHidden) {
    return (
      <AppText variant="caption" tone="muted">
        Name the case to see the true value
      </AppText>
    );
  }
  const isAccurate = isWithinTolerance(
    result.definition,
    result.value,
    result.trueValue,
  );
  return (
    <AppText
      testID="result-error"
      variant="caption"
      tone={isAccurate ? 'success' : 'caution'}
      isTabular
    >
      {formatError(result, unitSystem)}
    </AppText>
  );
}

/** The reference range and, outside it, the value's grade. */
export function RangeLine({ result }) {
  const range = describeRange(result, useSelector(selectUnitSystem));
  if (!range) {
    return null;
  }
  const { text, band } = range;
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      {band && <BandSwatch tone={band.tone} />}
      <AppText
        testID="result-range"
        variant="caption"
        tone="muted"
        style={tw`shrink`}
      >
        {band && band.tone !== 'normal' ? `${band.label} · ${text}` : text}
      </AppText>
    </View>
  );
}
