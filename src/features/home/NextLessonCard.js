import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ProgressRing from '../../components/ProgressRing.js';
import Row from '../../components/Row.js';
import {getLessons} from '../../course/index.js';
import {getResumeStepIndex} from '../../domain/lessonProgress.js';
import {getNextLesson} from '../../domain/nextLesson.js';
import {selectDailyActivity} from '../../store/slices/activitySlice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTodayDate} from '../../store/useTodayDate.js';
import {
  contentColumn,
  createStylesHook,
  spacing,
  useIsTextLarge,
} from '../../theme/index.js';
import {useLessonAccess} from './useLessonAccess.js';

function getCardTexts(lesson, record, isLocked) {
  if (!lesson) {
    return {
      caption: 'Well done',
      title: 'You finished this field',
      action: 'Choose another field',
    };
  }
  const {title, level, stepIds} = lesson;
  if (isLocked) {
    return {caption: `Up next · ${level}`, title, action: 'Unlock with Pro'};
  }
  if (record?.progress.state === 'inProgress') {
    const stepNumber = getResumeStepIndex(lesson, record) + 1;
    return {
      caption: `Up next · Step ${stepNumber} of ${stepIds.length}`,
      title,
      action: 'Continue lesson',
    };
  }
  return {caption: `Up next · ${level}`, title, action: 'Start lesson'};
}

const NextLessonCard = ({fieldId, onLessonPress, onFieldPress}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const isAccessible = useLessonAccess();
  const todayDate = useTodayDate();
  const activity = useAppStore(state => selectDailyActivity(state, todayDate));
  const goalMinutes = useAppStore(state => state.settings.dailyGoalMin);
  const lessonsById = useAppStore(state => state.lessonsById);

  const lesson = getNextLesson(getLessons(fieldId), lessonsById, isAccessible);
  const {caption, title, action} = getCardTexts(
    lesson,
    lessonsById[lesson?.id],
    lesson && !isAccessible(lesson),
  );
  const minutes = Math.floor(activity?.minutes ?? 0);

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <Row isWrapped={isTextLarge}>
          <View style={isTextLarge ? styles.wideTexts : styles.texts}>
            <AppText variant="caption" color="onInverseSecondary">
              {caption}
            </AppText>
            <AppText variant="cardTitle" color="onInverse">
              {title}
            </AppText>
            <AppText variant="caption" color="onInverseSecondary">
              {activity?.goalMet
                ? 'You met today’s goal'
                : `${goalMinutes - minutes} min to today’s goal`}
            </AppText>
          </View>
          <ProgressRing
            progress={
              activity?.goalMet ? 1 : (activity?.minutes ?? 0) / goalMinutes
            }
            label={`Today: ${minutes} of ${goalMinutes} minutes`}
            color="accent"
            trackColor="inverseOverlay">
            <AppText
              variant="heading"
              color="onInverse"
              allowFontScaling={false}>
              {minutes}
            </AppText>
            <AppText
              variant="small"
              color="onInverseSecondary"
              allowFontScaling={false}>
              of {goalMinutes}
            </AppText>
          </ProgressRing>
        </Row>
        <Button
          label={action}
          onPress={() => (lesson ? onLessonPress(lesson) : onFieldPress())}
          style={styles.button}
        />
      </Card>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {...contentColumn, paddingBottom: spacing.lg},
    card: {gap: spacing.lg, backgroundColor: colors.surfaceInverse},
    texts: {flex: 1, gap: spacing.xs},
    wideTexts: {width: '100%', gap: spacing.xs},
    button: {boxShadow: 'none'},
  }),
);

export default NextLessonCard;
