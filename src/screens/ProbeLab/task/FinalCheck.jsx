import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { getView } from '../../../content/views';
import { Lab } from '../Lab';
import { createLabSession } from '../session/createLabSession';
import { useLabSelector } from '../session/LabSessionContext';
import { CheckDebrief } from './CheckDebrief';
import { createRoundState, gradeRound } from './finalCheckRounds';
import { TaskBanner } from './TaskBanner';
import { useIsTaskOnScreen } from './useIsTaskOnScreen';
import { useStopwatch } from './useStopwatch';

/** Disabled until the probe moves, so that a double tap cannot also submit the next round. */
function DoneRow({ isFinished, onDone }) {
  const hasMoved = useLabSelector(state => state.pose !== state.startPose);
  return (
    <View style={tw`flex-row items-center gap-2 py-1 pl-3 pr-1`}>
      <AppText variant="label" tone="muted" style={tw`flex-1`}>
        Find the view, then press Done
      </AppText>
      <Button
        testID="check-done"
        label="Done"
        isCompact
        disabled={!hasMoved || isFinished}
        onPress={onDone}
        style={tw`min-w-20`}
      />
    </View>
  );
}

/** Asks for each of the step's `rounds` with no meter, hints or labels. Passes once every view has been found. */
export function FinalCheck({ step, instructions, onPass }) {
  const { kind, rounds, requiredMatch } = step;
  const [session] = useState(() =>
    createLabSession({
      activity: kind,
      hasScannerTools: false,
      requiredMatch,
      ...createRoundState(step, rounds[0]),
    }),
  );
  // One entry per round: null until the round has been graded.
  const [results, setResults] = useState(() => rounds.map(() => null));
  const roundIndex = results.indexOf(null);
  const isFinished = roundIndex === -1;
  const takeElapsedSeconds = useStopwatch(useIsTaskOnScreen() && !isFinished);

  function applyResults(nextResults) {
    const nextRound = rounds[nextResults.indexOf(null)];
    setResults(nextResults);
    if (nextRound) {
      session.setState(createRoundState(step, nextRound));
      AccessibilityInfo.announceForAccessibility(
        `Next view: ${getView(nextRound.targetViewId).name}`,
      );
    } else if (nextResults.every(({ isPassed }) => isPassed)) {
      onPass();
    }
  }

  function finishRound() {
    const result = gradeRound(session.getState(), takeElapsedSeconds());
    applyResults(
      results.map((other, index) => (index === roundIndex ? result : other)),
    );
  }

  const retryMissedRounds = () =>
    applyResults(results.map(result => (result.isPassed ? result : null)));

  return (
    <Lab
      session={session}
      header={
        isFinished ? (
          <>
            <TaskBanner title={step.title} subtitle="Finished" />
            <CheckDebrief results={results} onRetry={retryMissedRounds} />
          </>
        ) : (
          <TaskBanner
            title={getView(rounds[roundIndex].targetViewId).name}
            subtitle={`View ${roundIndex + 1} of ${rounds.length}`}
          />
        )
      }
      instructions={instructions}
      meter={<DoneRow isFinished={isFinished} onDone={finishRound} />}
    />
  );
}
