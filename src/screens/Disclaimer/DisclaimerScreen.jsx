import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DisclaimerPoints } from '../../components/DisclaimerPoints';
import { updatePreferences } from '../../redux/features/preferencesSlice';
import { Welcome } from './Welcome';

export function DisclaimerScreen() {
  const dispatch = useDispatch();
  return (
    <BottomSheet
      isVisible
      title="Before you start"
      backdrop={<Welcome />}
      footer={
        <Button
          testID="disclaimer-accept"
          label="I understand"
          onPress={() =>
            dispatch(updatePreferences({ disclaimerAccepted: true }))
          }
        />
      }
    >
      <DisclaimerPoints />
    </BottomSheet>
  );
}
