import {StyleSheet, Switch, View} from 'react-native';
import SegmentedControl from '../../components/SegmentedControl.js';
import {DAILY_GOAL_MINUTES} from '../../domain/minutes.js';
import {useServices} from '../../services/ServicesContext.js';
import {useAppStore} from '../../store/StoreContext.js';
import {spacing, useColors} from '../../theme/index.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

const GOAL_OPTIONS = DAILY_GOAL_MINUTES.map(minutes => ({
  value: minutes,
  text: `${minutes} min`,
  label: `${minutes} minutes a day`,
}));

const LearningSection = () => {
  const colors = useColors();
  const {device, handwritingRecognizer} = useServices();
  const isHandwritingSupported =
    device.isTablet && handwritingRecognizer.getInputType() !== 'none';
  const {dailyGoalMin, handwritingOn} = useAppStore(state => state.settings);
  const setDailyGoal = useAppStore(state => state.setDailyGoal);
  const setHandwritingOn = useAppStore(state => state.setHandwritingOn);

  return (
    <SettingsSection title="Learning">
      <SettingsRow
        icon="target"
        color="mint"
        title="Daily goal"
        subtitle="Meet it each day to build a streak"
      />
      <View style={styles.goals}>
        <SegmentedControl
          label="Daily goal"
          background="surfaceVariant"
          options={GOAL_OPTIONS}
          value={dailyGoalMin}
          onChange={setDailyGoal}
        />
      </View>
      {isHandwritingSupported && (
        <SettingsRow
          icon="pen-line"
          color="violet"
          title="Handwriting"
          subtitle="Write new words with a stylus"
          trailing={
            <Switch
              accessibilityLabel="Handwriting"
              value={handwritingOn}
              onValueChange={setHandwritingOn}
              trackColor={{false: colors.track, true: colors.primary}}
              thumbColor={colors.onInverse}
              hitSlop={spacing.sm}
            />
          }
        />
      )}
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  goals: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});

export default LearningSection;
