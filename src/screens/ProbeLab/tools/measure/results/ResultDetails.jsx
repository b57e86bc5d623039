import { useSelector } from 'react-redux';
import { AppText } from '../../../../../components/AppText';
import { FLAG_LABELS } from '../../../../../content/references/patientRange';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { isAccurate } from '../../../../../simulator/measurement/grading';
import { useLabSelector } from '../../../session/LabSessionContext';
import { compareResult, formatError } from './resultText';

/** How far the result is from the ground truth. It would reveal an unknown case, so it is hidden until the answer. */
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
  const { definition, caseId, value } = result;
  return (
    <AppText
      testID="result-error"
      variant="caption"
      tone={isAccurate(definition, caseId, value) ? 'success' : 'caution'}
      isTabular
    >
      {formatError(result, unitSystem)}
    </AppText>
  );
}

/** The patient's reference range, flagged if the result is outside it. */
export function RangeLine({ result }) {
  const comparison = compareResult(result, useSelector(selectUnitSystem));
  if (!comparison) {
    return null;
  }
  const { rangeText, flag } = comparison;
  return (
    <AppText testID="result-range" variant="caption" tone="muted" isTabular>
      {flag && (
        <AppText variant="caption" tone="error">
          {FLAG_LABELS[flag]} ·{' '}
        </AppText>
      )}
      {rangeText}
    </AppText>
  );
}
