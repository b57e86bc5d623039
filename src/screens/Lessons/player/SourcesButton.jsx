import { useNavigation } from '@react-navigation/native';
import BookText from 'lucide-react-native/icons/book-text';
import { useEffect, useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { SourceList } from '../../../components/SourceList';

export function SourcesButton({ lesson }) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The sheet is modal, and would cover the source page that it opens.
  useEffect(
    () => navigation.addListener('blur', () => setIsSheetVisible(false)),
    [navigation],
  );
  return (
    <>
      <IconButton
        testID="lesson-sources"
        icon={BookText}
        accessibilityLabel="Sources for this lesson"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Sources"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <SourceList sourceIds={lesson.sourceIds} />
      </BottomSheet>
    </>
  );
}
