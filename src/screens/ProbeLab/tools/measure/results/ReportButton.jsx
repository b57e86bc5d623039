import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { BottomSheet } from '../../../../../components/BottomSheet';
import { ToolButton } from '../../../../../components/ToolButton';
import { useLabSelector } from '../../../session/LabSessionContext';
import { selectNamedCount } from '../measureSelectors';
import { Report } from './Report';

export function ReportButton() {
  const [isOpen, setIsOpen] = useState(false);
  const namedCount = useLabSelector(selectNamedCount);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ToolButton
        testID="report-button"
        icon={FileText}
        label="Report"
        accessibilityLabel={`Report, ${namedCount} named`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        testID="report-sheet"
        title="Report"
        isVisible={isOpen}
        onClose={closeSheet}
      >
        <Report onLeave={closeSheet} />
      </BottomSheet>
    </>
  );
}
