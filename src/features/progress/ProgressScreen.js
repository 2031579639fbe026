import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import StatTile from '../../components/StatTile.js';
import {useIsPastFirstFrame} from '../../components/useIsPastFirstFrame.js';
import {getLesson} from '../../course/index.js';
import {
  summarizeLessons,
  summarizeWords,
} from '../../domain/progress/courseSummaries.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useStreak} from '../../store/useStreak.js';
import AchievementGrid from './AchievementGrid.js';
import GoalCalendar from './GoalCalendar.js';
import LegibilityCard from './LegibilityCard.js';

const ProgressScreen = () => {
  // The tab answers the tap with its figures; the cards and the chart library follow.
  const isPastFirstFrame = useIsPastFirstFrame();
  const streak = useStreak();
  const wordCount = useAppStore(
    state => summarizeWords(state.wordsByLessonId, getLesson).wordCount,
  );
  const lessonCount = useAppStore(
    state => summarizeLessons(state.lessonsById, getLesson).lessonCount,
  );

  return (
    <Screen
      header={
        <AppText variant="title" role="heading">
          Progress
        </AppText>
      }>
      <Row gap="sm" isWrapped>
        <StatTile
          icon="flame"
          color="accent"
          value={streak}
          label="day streak"
        />
        <StatTile
          icon="book-open"
          color="cyan"
          value={wordCount}
          label={wordCount === 1 ? 'word' : 'words'}
        />
        <StatTile
          icon="check"
          color="mint"
          value={lessonCount}
          label={lessonCount === 1 ? 'lesson' : 'lessons'}
        />
      </Row>
      {isPastFirstFrame && (
        <>
          <GoalCalendar />
          <AchievementGrid />
          <LegibilityCard />
        </>
      )}
    </Screen>
  );
};

export default ProgressScreen;
