import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import {getLesson} from '../../course/index.js';
import {
  ACHIEVEMENTS,
  getAchievementValue,
} from '../../domain/progress/achievements.js';
import {useAppStore} from '../../store/StoreContext.js';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN, spacing} from '../../theme/index.js';
import AchievementBadge from './AchievementBadge.js';
import AchievementBar from './AchievementBar.js';
import {ACHIEVEMENT_DETAILS} from './achievementDetails.js';
import AchievementSheet from './AchievementSheet.js';
import {formatAchievementProgress} from './formatAchievementProgress.js';

const BADGE_SIZE = 64;
const MIN_COLUMN_WIDTH = 86;

function selectValues(state) {
  return ACHIEVEMENTS.map(achievement =>
    getAchievementValue(state, achievement, getLesson),
  );
}

/** Returns the achievements with their details and progress, unlocked ones first. */
function useAchievements() {
  const recordsById = useAppStore(state => state.achievements);
  const values = useAppStore(useShallow(selectValues));
  const achievements = ACHIEVEMENTS.map(({id, target}, index) => ({
    ...ACHIEVEMENT_DETAILS[id],
    id,
    target,
    value: values[index],
    unlockedAt: recordsById?.[id]?.unlockedAt,
  }));
  return [
    ...achievements.filter(({unlockedAt}) => unlockedAt),
    ...achievements.filter(({unlockedAt}) => !unlockedAt),
  ];
}

function useColumnCount() {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  return Math.max(2, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)));
}

const AchievementGrid = () => {
  const achievements = useAchievements();
  // Rounded down, so that the widths of a row never add up to more than 100%.
  const cellStyle = {width: `${Math.floor(999 / useColumnCount()) / 10}%`};
  const [selectedId, setSelectedId] = useState(null);
  const unlockedCount = achievements.filter(
    ({unlockedAt}) => unlockedAt,
  ).length;

  const renderCell = achievement => {
    const {id, title, unlockedAt} = achievement;
    const statusText = unlockedAt
      ? 'unlocked'
      : `locked, ${formatAchievementProgress(achievement)}`;
    return (
      <Touchable
        key={id}
        label={`${title}, ${statusText}`}
        onPress={() => setSelectedId(id)}
        style={[styles.cell, cellStyle]}>
        <AchievementBadge achievement={achievement} size={BADGE_SIZE} />
        <AppText variant="small" color="textBody" isCentered>
          {title}
        </AppText>
        {!unlockedAt && (
          <AchievementBar achievement={achievement} style={styles.bar} />
        )}
      </Touchable>
    );
  };

  return (
    <View style={styles.section}>
      <Row gap="xs" isSpread isWrapped>
        <AppText variant="heading" role="heading">
          Achievements
        </AppText>
        <AppText variant="caption">
          {unlockedCount} of {achievements.length}
        </AppText>
      </Row>
      <View style={styles.grid}>{achievements.map(renderCell)}</View>
      {selectedId && (
        <AchievementSheet
          achievement={achievements.find(({id}) => id === selectedId)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.lg},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg},
  cell: {alignItems: 'center', gap: 6},
  bar: {width: BADGE_SIZE - spacing.sm},
});

export default AchievementGrid;
