import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { LessonMarkdown } from '../../Lessons/steps/LessonMarkdown';

/** Shows the lesson step's text in a sheet, because leaving the task would discard the learner's work. */
export function InstructionsButton({ title, body }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        testID="task-instructions"
        icon={BookOpen}
        accessibilityLabel="Read the instructions"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        <LessonMarkdown body={body} />
      </BottomSheet>
    </>
  );
}
