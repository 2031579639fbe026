import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import ChoiceCard from '../../components/ChoiceCard.js';
import IconTile from '../../components/IconTile.js';
import Illustration from '../../components/Illustration.js';
import {DAILY_GOAL_MINUTES} from '../../domain/minutes.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';

const GOAL_DETAILS = {
  5: {icon: 'coffee', color: 'cyan', description: 'A coffee break'},
  10: {icon: 'target', color: 'mint', description: 'A steady habit'},
  20: {icon: 'zap', color: 'coral', description: 'Fast progress'},
};

const GoalPicker = ({dailyGoalMin, onChange}) => {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <AppText variant="title" role="heading">
        Set your daily goal
      </AppText>
      <AppText>
        Meet it each day to build a streak. You can change it in Settings.
      </AppText>
      <View role="radiogroup" aria-label="Daily goal" style={styles.goals}>
        {DAILY_GOAL_MINUTES.map(minutes => {
          const {icon, color, description} = GOAL_DETAILS[minutes];
          const title = `${minutes} minutes a day`;
          return (
            <ChoiceCard
              key={minutes}
              label={title}
              isSelected={minutes === dailyGoalMin}
              onPress={() => onChange(minutes)}
              style={isTextLarge ? styles.stackedCard : styles.card}>
              <IconTile icon={icon} color={color} />
              <View style={!isTextLarge && styles.texts}>
                <AppText variant="subheading">{title}</AppText>
                <AppText variant="caption">{description}</AppText>
              </View>
            </ChoiceCard>
          );
        })}
      </View>
      <Illustration icon="flame" />
    </>
  );
};

const styles = StyleSheet.create({
  goals: {gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.xl},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stackedCard: {gap: spacing.sm},
  texts: {flex: 1, paddingRight: spacing.xxl},
});

export default GoalPicker;
