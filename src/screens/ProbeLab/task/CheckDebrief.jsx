import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { StatTile } from '../../../components/StatTile';
import { getView } from '../../../content/views';
import { sumValues } from '../../../utils/arrays';
import { formatDuration } from './finalCheckRounds';

function ResultRow({ result }) {
  const { viewId, score, isPassed, durationSeconds, errors, advice } = result;
  const verdict = isPassed ? 'Found' : 'Missed';
  return (
    <ListRow
      testID={`check-result-${viewId}`}
      accessible
      icon={isPassed ? CircleCheck : CircleX}
      tone={isPassed ? 'success' : 'error'}
      title={getView(viewId).shortName}
      subtitle={[
        `${verdict}: ${score}% in ${formatDuration(durationSeconds)}`,
        ...errors,
      ].join(' · ')}
    >
      {advice && (
        <AppText variant="caption" tone="accent">
          {`Next move: ${advice}`}
        </AppText>
      )}
    </ListRow>
  );
}

/** The final check's time and errors, view by view. */
export function CheckDebrief({ results, onRetry }) {
  const navigation = useNavigation();
  const passedCount = results.filter(({ isPassed }) => isPassed).length;
  const isPassed = passedCount === results.length;
  const countText = `${passedCount} of ${results.length}`;
  const title = isPassed ? 'Check passed' : 'Not there yet';
  const totalSeconds = sumValues(
    results.map(({ durationSeconds }) => durationSeconds),
  );
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(
        `${title}. ${countText} views found.`,
      ),
    [title, countText],
  );

  return (
    <BottomSheet
      isVisible
      testID="check-debrief"
      title={title}
      // After a miss, closing by accident would discard the views that were found.
      onClose={isPassed ? navigation.goBack : undefined}
      footer={
        <>
          {!isPassed && (
            <Button
              testID="check-retry"
              label="Try the missed views again"
              onPress={onRetry}
            />
          )}
          <Button
            testID="task-continue"
            label="Back to lesson"
            variant={isPassed ? 'primary' : 'plain'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View style={tw`flex-row gap-3 pb-3`}>
        <StatTile
          icon={Target}
          tone={isPassed ? 'success' : 'caution'}
          value={countText}
          label="Views found"
        />
        <StatTile
          icon={Timer}
          value={formatDuration(totalSeconds)}
          label="Time"
        />
      </View>
      <RowGroup>
        {results.map((result, roundIndex) => (
          <ResultRow key={roundIndex} result={result} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
