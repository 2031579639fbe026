import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import SegmentedBar from '../../components/SegmentedBar.js';
import {getLessons} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {contentColumn, spacing} from '../../theme/index.js';
import LessonCard from './LessonCard.js';
import {useLessonAccess} from './useLessonAccess.js';

const LEVEL_NAMES = {
  A1: 'Beginner',
  A2: 'Elementary',
  B1: 'Intermediate',
  B2: 'Upper intermediate',
  C1: 'Advanced',
  C2: 'Expert',
};

const LevelSection = ({fieldId, level, onLessonPress}) => {
  const isAccessible = useLessonAccess();
  const lessons = getLessons(fieldId).filter(lesson => lesson.level === level);
  const finishedCount = useAppStore(
    state =>
      lessons.filter(
        ({id}) => state.lessonsById[id]?.progress.state === 'finished',
      ).length,
  );
  return (
    <View style={styles.section}>
      <Row isSpread isWrapped style={styles.heading}>
        <AppText variant="heading" role="heading">
          {level} · {LEVEL_NAMES[level]}
        </AppText>
        <SegmentedBar
          segmentCount={lessons.length}
          filledCount={finishedCount}
          label={`${finishedCount} of ${lessons.length} lessons finished`}
          style={styles.bar}
        />
      </Row>
      {lessons.map(lesson => (
        <LessonCard
          key={lesson.index}
          lesson={lesson}
          isLocked={!isAccessible(lesson)}
          onPress={onLessonPress}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {...contentColumn, gap: spacing.sm, paddingBottom: spacing.xl},
  heading: {paddingVertical: spacing.xs},
  bar: {width: 104},
});

export default memo(LevelSection);
