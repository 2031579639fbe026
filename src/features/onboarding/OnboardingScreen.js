import {useEffect, useState} from 'react';
import {BackHandler, Platform, StyleSheet} from 'react-native';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Footer from '../../components/Footer.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import {useAppStore} from '../../store/StoreContext.js';
import {MIN_TARGET_SIZE, spacing} from '../../theme/index.js';
import FieldPicker from './FieldPicker.js';
import GoalPicker from './GoalPicker.js';

const OnboardingScreen = () => {
  const completeOnboarding = useAppStore(state => state.completeOnboarding);
  const defaultGoalMin = useAppStore(state => state.settings.dailyGoalMin);
  const [fieldId, setFieldId] = useState(null);
  const [dailyGoalMin, setDailyGoalMin] = useState(defaultGoalMin);
  const [isGoalPage, setIsGoalPage] = useState(false);

  useEffect(() => {
    if (isGoalPage && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsGoalPage(false);
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isGoalPage]);

  const header = (
    <Row gap="sm" style={styles.header}>
      {isGoalPage ? (
        <IconButton
          icon="arrow-left"
          label="Back"
          onPress={() => setIsGoalPage(false)}
        />
      ) : (
        <>
          <IconTile color="accent" size={24} />
          <AppText variant="heading">Deskspeak</AppText>
        </>
      )}
    </Row>
  );

  const footer = (
    <Footer>
      {isGoalPage ? (
        <Button
          label="Start learning"
          onPress={() => completeOnboarding({fieldId, dailyGoalMin})}
        />
      ) : (
        <Button
          label="Continue"
          isDisabled={fieldId === null}
          onPress={() => setIsGoalPage(true)}
        />
      )}
    </Footer>
  );

  return (
    <Screen key={isGoalPage} header={header} footer={footer}>
      <Appear from="right" style={styles.page}>
        {isGoalPage ? (
          <GoalPicker dailyGoalMin={dailyGoalMin} onChange={setDailyGoalMin} />
        ) : (
          <FieldPicker fieldId={fieldId} onChange={setFieldId} />
        )}
      </Appear>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {minHeight: MIN_TARGET_SIZE, marginBottom: -spacing.sm},
  page: {gap: spacing.sm},
});

export default OnboardingScreen;
