import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getView } from '../../../content/views';
import { Lab } from '../Lab';
import { createLabSession } from '../session/createLabSession';
import { selectIsMatched } from '../session/labSelectors';
import { createTaskState } from './createTaskState';
import { HoldRing } from './HoldRing';
import { TaskBanner } from './TaskBanner';
import { TaskPassedPanel } from './TaskPassedPanel';
import { TaskPassedRow } from './TaskPassedRow';
import { useIsTaskOnScreen } from './useIsTaskOnScreen';
import { watchHold } from './watchHold';

/** Passes when the match stays at the step's `requiredMatch` or more for one second. */
export function ProbeTask({ step, instructions, onPass }) {
  const { kind, title, targetViewId, requiredMatch } = step;
  const [session] = useState(() =>
    createLabSession({
      activity: kind,
      hasScannerTools: Boolean(step.hasScannerTools),
      requiredMatch,
      ...createTaskState(step),
    }),
  );
  const [holdStartTimeMs, setHoldStartTimeMs] = useState(null);
  const [isPassed, setIsPassed] = useState(false);
  const isWatching = useIsTaskOnScreen() && !isPassed;
  const { name, shortName } = getView(targetViewId);
  const passMessage = `${name}: found and held.`;

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    return watchHold(session, {
      isOnTarget: selectIsMatched,
      onHoldingChange: isHolding =>
        setHoldStartTimeMs(isHolding ? performance.now() : null),
      onComplete() {
        session.setState({
          areLabelsVisible: true,
          isAdjusting: false,
          isChecklistPinned: false,
        });
        setIsPassed(true);
        AccessibilityInfo.announceForAccessibility(
          `Task passed. ${passMessage}`,
        );
        onPass();
      },
    });
  }, [session, isWatching, passMessage, onPass]);

  return (
    <Lab
      session={session}
      header={
        <TaskBanner
          title={title}
          subtitle={`${shortName} · hold at ${requiredMatch}%`}
          tone={isPassed ? 'success' : 'accent'}
        >
          <HoldRing holdStartTimeMs={holdStartTimeMs} isPassed={isPassed} />
        </TaskBanner>
      }
      instructions={instructions}
      meter={isPassed ? <TaskPassedRow /> : null}
      panel={
        isPassed && !step.hasScannerTools ? (
          <TaskPassedPanel message={passMessage} />
        ) : null
      }
    />
  );
}
