import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { ToolButton } from '../../../../../components/ToolButton';
import { selectUnitSystem } from '../../../../../redux/features/preferencesSlice';
import { createResult } from '../../../../../simulator/measurement/report';
import { Lab } from '../../../Lab';
import { createLabSession } from '../../../session/createLabSession';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { TaskBanner } from '../../../task/TaskBanner';
import { TaskPassedPanel } from '../../../task/TaskPassedPanel';
import { nameActiveCalliper } from '../callipers/calliperActions';
import { selectActiveCalliper } from '../measureSelectors';
import {
  compareResult,
  formatError,
  formatOtherQuantities,
  formatReading,
} from '../results/resultText';
import { createMeasurementTaskState, showSolution } from './taskActions';
import { selectNextAction } from './taskFeedback';
import { TaskReadout } from './TaskReadout';

function MeasurementBanner({ step, isPassed }) {
  const session = useLabSession();
  const nextAction = useLabSelector(selectNextAction);
  return (
    <TaskBanner
      title={step.title}
      subtitle={isPassed ? 'Measured' : nextAction}
      tone={isPassed ? 'success' : 'accent'}
    >
      {!isPassed && (
        <ToolButton
          testID="task-show-me"
          icon={Eye}
          label="Show me"
          accessibilityHint="Shows where the callipers belong"
          onPress={() => showSolution(session)}
        />
      )}
    </TaskBanner>
  );
}

function describePass(calliper, unitSystem) {
  const result = createResult(calliper);
  return [
    formatReading(calliper, unitSystem),
    formatError(result, unitSystem),
    compareResult(result, unitSystem)?.rangeText,
    formatOtherQuantities(calliper, result.definition.quantityId, unitSystem),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Passes when Check finds no fault in the view, the cursor, the phase, the callipers' positions or the value. */
export function MeasurementTask({ step, instructions, onPass }) {
  const [session] = useState(() =>
    createLabSession(createMeasurementTaskState(step)),
  );
  const [passedCalliper, setPassedCalliper] = useState(null);
  const unitSystem = useSelector(selectUnitSystem);

  function passTask() {
    // Naming the calliper offers its value to the calculators.
    nameActiveCalliper(session, step.measurementId);
    session.setState({ isMeasuring: false, hasScannerTools: false });
    const calliper = selectActiveCalliper(session.getState());
    setPassedCalliper(calliper);
    AccessibilityInfo.announceForAccessibility(
      `Task passed. ${describePass(calliper, unitSystem)}`,
    );
    onPass();
  }

  return (
    <Lab
      session={session}
      header={
        <MeasurementBanner step={step} isPassed={passedCalliper !== null} />
      }
      instructions={instructions}
      readout={<TaskReadout onPass={passTask} />}
      panel={
        passedCalliper && (
          <TaskPassedPanel
            message={describePass(passedCalliper, unitSystem)}
            isCompact
          />
        )
      }
    />
  );
}
