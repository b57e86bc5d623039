import Tag from 'lucide-react-native/icons/tag';
import { ToolButton } from '../../../components/ToolButton';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';

export function LabelsButton({ label = 'Labels', style }) {
  const session = useLabSession();
  const areLabelsVisible = useLabSelector(state => state.areLabelsVisible);
  return (
    <ToolButton
      testID="labels-toggle"
      icon={Tag}
      label={label}
      isSelected={areLabelsVisible}
      onPress={() => session.setState({ areLabelsVisible: !areLabelsVisible })}
      style={style}
    />
  );
}
