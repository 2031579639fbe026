import {useScrollToTop} from '@react-navigation/native';
import Constants from 'expo-constants';
import {useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {ROUTES} from '../../config/routeNames.js';
import {contentColumn, spacing} from '../../theme/index.js';
import DataSection from './DataSection.js';
import LearningSection from './LearningSection.js';
import PlanSummaryCard from './PlanSummaryCard.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';
import SubscriptionSection from './SubscriptionSection.js';

const SettingsScreen = ({navigation}) => {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const openDocument = documentId =>
    navigation.navigate(ROUTES.legal, {documentId});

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
        <DataSection />
        <SettingsSection title="About">
          <SettingsRow
            icon="file-text"
            title="Terms"
            onPress={() => openDocument('terms')}
          />
          <SettingsRow
            icon="shield-check"
            color="mint"
            title="Privacy"
            onPress={() => openDocument('privacy')}
          />
          <SettingsRow
            icon="heart"
            color="violet"
            title="Credits"
            onPress={() => navigation.navigate(ROUTES.credits)}
          />
        </SettingsSection>
        <AppText variant="caption" isCentered>
          Deskspeak {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {...contentColumn, gap: spacing.xl, paddingBottom: spacing.xl},
});

export default SettingsScreen;
