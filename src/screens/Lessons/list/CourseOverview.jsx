import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Radar from 'lucide-react-native/icons/radar';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import tw from 'twrnc';
import { Notice } from '../../../components/Notice';
import { StatTile } from '../../../components/StatTile';
import { LESSONS } from '../../../content/lessons';
import {
  countCompletedLessons,
  countFoundViews,
  getContinueLesson,
} from '../../../content/lessons/progress';
import { VIEWS } from '../../../content/views';
import { selectProgressEntries } from '../../../redux/features/progressSlice';
import { ContinueCard } from './ContinueCard';

export function CourseOverview({ onOpenLesson }) {
  const entries = useSelector(selectProgressEntries);
  const continueLesson = getContinueLesson(entries);
  return (
    <View style={tw`gap-3`}>
      {continueLesson ? (
        <ContinueCard
          lesson={continueLesson}
          isFirstVisit={entries.length === 0}
          onOpenLesson={onOpenLesson}
        />
      ) : (
        <Notice
          testID="course-complete"
          tone="success"
          icon={PartyPopper}
          message="You have finished the course. Every lesson stays open for review, and the Probe Lab has unknown cases to keep you sharp."
        />
      )}
      <View style={tw`flex-row gap-3`}>
        <StatTile
          icon={BookOpenCheck}
          tone="success"
          value={`${countCompletedLessons(LESSONS, entries)} of ${
            LESSONS.length
          }`}
          label="Completed"
        />
        <StatTile
          icon={Radar}
          tone="accent"
          value={`${countFoundViews(entries)} of ${VIEWS.length}`}
          label="Views found"
        />
      </View>
    </View>
  );
}
