import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../src/components/AppText.js';
import Button from '../../src/components/Button.js';
import Chip from '../../src/components/Chip.js';
import Icon from '../../src/components/Icon.js';
import Touchable from '../../src/components/Touchable.js';
import {
  contentColumn,
  createStylesHook,
  spacing,
} from '../../src/theme/index.js';
import {relaunchApp, useDevStore} from '../devStore.js';
import {SCENARIOS, applyScenario} from '../seeds/scenarios.js';
import BillingSection from './BillingSection.js';
import CoachSection from './CoachSection.js';
import HandwritingSection from './HandwritingSection.js';
import PanelSection from './PanelSection.js';

const SWITCH_LABELS = {
  isOffline: 'Offline',
  isPermissionDenied: 'Microphone denied',
};

const DevPanel = ({services}) => {
  const styles = useStyles();
  const devState = useDevStore();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable
        label="Open dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}>
        <Icon icon="wrench" color="textSecondary" size={12} />
      </Touchable>
    );
  }

  const closeAndRelaunch = changeStorage => {
    setIsOpen(false);
    relaunchApp(changeStorage);
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title">Dev panel</AppText>
        <PanelSection title="Replace the learner’s data">
          {Object.entries(SCENARIOS).map(([scenario, {label}]) => (
            <Chip
              key={scenario}
              text={label}
              onPress={() =>
                closeAndRelaunch(() => applyScenario(services, {scenario}))
              }
            />
          ))}
        </PanelSection>
        <PanelSection title="Device">
          {Object.entries(SWITCH_LABELS).map(([key, label]) => (
            <Chip
              key={key}
              text={label}
              isSelected={devState[key]}
              onPress={() => useDevStore.setState({[key]: !devState[key]})}
            />
          ))}
          <Chip text="Restart the app" onPress={() => closeAndRelaunch()} />
        </PanelSection>
        <BillingSection services={services} onRelaunch={closeAndRelaunch} />
        <CoachSection services={services} />
        <HandwritingSection services={services} />
        <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
      </ScrollView>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    handle: {
      position: 'absolute',
      top: '45%',
      right: 0,
      paddingVertical: spacing.lg,
      paddingHorizontal: 2,
      borderTopLeftRadius: spacing.sm,
      borderBottomLeftRadius: spacing.sm,
      backgroundColor: colors.track,
    },
    panel: {backgroundColor: colors.background},
    content: {...contentColumn, gap: spacing.lg, paddingVertical: 60},
  }),
);

export default DevPanel;
