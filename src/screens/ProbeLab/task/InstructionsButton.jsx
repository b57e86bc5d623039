import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { ToolButton } from '../../../components/ToolButton';

/** Shows the lesson step's text in a sheet, because leaving the task would discard the learner's work. */
export function InstructionsButton({ title, content, style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton
        testID="task-instructions"
        icon={BookOpen}
        label="Task"
        accessibilityLabel="Task instructions"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        {content}
      </BottomSheet>
    </>
  );
}
