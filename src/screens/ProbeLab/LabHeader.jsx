import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import tw from 'twrnc';
import { IconButton } from '../../components/IconButton';
import { LabelsButton } from './parts/LabelsButton';
import { useLabSelector, useLabSession } from './session/LabSessionContext';
import { CreditsButton } from './sheets/CreditsButton';
import { ViewPicker } from './sheets/ViewPicker';
import { CasePicker } from './tools/cases/CasePicker';

export function LabHeader() {
  const session = useLabSession();
  const isComparing = useLabSelector(state => state.isComparing);
  return (
    <View style={tw`flex-row items-center px-1`}>
      {isComparing && (
        <IconButton
          testID="compare-button"
          icon={ChevronLeft}
          accessibilityLabel="Close Compare"
          onPress={() => session.setState({ isComparing: false })}
          style={tw`-mr-2`}
        />
      )}
      <ViewPicker />
      <View style={tw`flex-1`} />
      {isComparing ? (
        <LabelsButton label="Live labels" style={tw`min-w-13`} />
      ) : (
        <CasePicker />
      )}
      <CreditsButton />
    </View>
  );
}
