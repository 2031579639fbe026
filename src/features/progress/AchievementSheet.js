import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import BottomSheet from '../../components/BottomSheet.js';
import Confetti from '../../components/Confetti.js';
import Tag from '../../components/Tag.js';
import {spacing} from '../../theme/index.js';
import AchievementBadge from './AchievementBadge.js';
import AchievementBar from './AchievementBar.js';
import {formatAchievementProgress} from './formatAchievementProgress.js';

const AchievementSheet = ({achievement, onClose}) => {
  const {title, description, unlockedAt} = achievement;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <View>
          <AchievementBadge achievement={achievement} size={96} />
          {unlockedAt && <Confetti />}
        </View>
        <AppText variant="bodyLarge" isCentered>
          {description}
        </AppText>
        {unlockedAt ? (
          <Tag
            icon="check"
            label={`Unlocked on ${dayjs(unlockedAt).format('MMMM D, YYYY')}`}
            background="successContainer"
            color="success"
          />
        ) : (
          <View style={styles.progress}>
            <AchievementBar achievement={achievement} style={styles.bar} />
            <AppText variant="bodyBold" isCentered>
              {formatAchievementProgress(achievement)}
            </AppText>
          </View>
        )}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm},
  progress: {alignSelf: 'stretch', gap: spacing.sm},
  bar: {height: 10},
});

export default AchievementSheet;
