import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../context/ToastContext';
import { resetProgress } from '../../redux/features/progressSlice';

export function ResetProgressRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function confirmReset() {
    dispatch(resetProgress());
    closeSheet();
    showToast({ message: 'Lesson progress has been reset.' });
  }

  return (
    <>
      <ListRow
        testID="settings-reset-progress"
        icon={RotateCcw}
        tone="error"
        title="Reset progress"
        subtitle="Start the course again"
        onPress={() => setIsConfirming(true)}
      />
      <BottomSheet
        isVisible={isConfirming}
        onClose={closeSheet}
        title="Reset lesson progress?"
        footer={
          <>
            <Button
              testID="reset-progress-confirm"
              label="Reset progress"
              variant="destructive"
              onPress={confirmReset}
            />
            <Button
              testID="reset-progress-cancel"
              label="Cancel"
              variant="plain"
              onPress={closeSheet}
            />
          </>
        }
      >
        <AppText tone="muted">
          Every lesson goes back to not started. This cannot be undone. Your
          favourites and preferences stay as they are.
        </AppText>
      </BottomSheet>
    </>
  );
}
