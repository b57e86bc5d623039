import MonitorX from 'lucide-react-native/icons/monitor-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ScrollView } from 'react-native';
import tw from 'twrnc';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../context/ThemeContext';

export function LabFailure({ onRetry }) {
  const { styles } = useTheme();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={tw`grow`}>
      <EmptyState
        testID="lab-error"
        icon={MonitorX}
        tone="error"
        title="The scanner couldn’t start"
        message="The Probe Lab needs this device’s 3D graphics. Close other apps and try again. The other tabs still work."
      >
        <Button
          testID="lab-retry"
          label="Retry"
          icon={RotateCcw}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}
