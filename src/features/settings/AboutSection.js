import {useNavigation} from '@react-navigation/native';
import Constants from 'expo-constants';
import AppText from '../../components/AppText.js';
import {ROUTES} from '../../config/routeNames.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

const AboutSection = () => {
  const navigation = useNavigation();
  const openDocument = documentId =>
    navigation.navigate(ROUTES.legal, {documentId});

  return (
    <>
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
    </>
  );
};

export default AboutSection;
