import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {useIsPastFirstFrame} from '../../components/useIsPastFirstFrame.js';
import {contentColumn, spacing} from '../../theme/index.js';
import AboutSection from './AboutSection.js';
import DataSection from './DataSection.js';
import LearningSection from './LearningSection.js';
import PlanSummaryCard from './PlanSummaryCard.js';
import SubscriptionSection from './SubscriptionSection.js';

const SettingsScreen = () => {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  // The sections below the fold follow the top of the screen.
  const isPastFirstFrame = useIsPastFirstFrame();

  return (
    <ScreenFrame
      header={
        <AppText variant="title" role="heading">
          Settings
        </AppText>
      }>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <PlanSummaryCard />
        <SubscriptionSection />
        <LearningSection />
        {isPastFirstFrame && (
          <>
            <DataSection />
            <AboutSection />
          </>
        )}
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {...contentColumn, gap: spacing.xl, paddingBottom: spacing.xl},
});

export default SettingsScreen;
