import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useWindowSize } from '../../../hooks/useWindowSize';

const PASSED_PROPS = {
  icon: CircleCheck,
  tone: 'success',
  title: 'Task passed',
};

/**
 * Replaces the probe controls once a task is passed.
 * Beneath the image, `isCompact` leaves the measured image its size.
 */
export function TaskPassedPanel({ message, isCompact }) {
  const navigation = useNavigation();
  const { isLandscape } = useWindowSize();
  const renderButton = style => (
    <Button
      testID="task-continue"
      label="Back to lesson"
      onPress={navigation.goBack}
      style={style}
    />
  );
  return (
    <Card testID="task-passed" style={tw`shrink grow overflow-hidden`}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`grow`}>
        {isCompact && !isLandscape ? (
          <>
            <ListRow accessible subtitle={message} {...PASSED_PROPS} />
            {renderButton(tw`mx-3 mb-3`)}
          </>
        ) : (
          <EmptyState message={message} style={tw`py-4`} {...PASSED_PROPS}>
            {renderButton()}
          </EmptyState>
        )}
      </ScrollView>
    </Card>
  );
}
