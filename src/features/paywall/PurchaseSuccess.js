import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {View} from 'react-native';
import Appear from '../../components/Appear.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Confetti from '../../components/Confetti.js';
import Footer from '../../components/Footer.js';
import Illustration from '../../components/Illustration.js';
import Screen from '../../components/Screen.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {playResultHaptic} from '../../services/haptics.js';
import BenefitList from './BenefitList.js';
import {TIER_NAMES} from './planText.js';

/** Confirms the new plan, then opens destination or, without one, goes back. */
const PurchaseSuccess = ({plan, destination}) => {
  const navigation = useNavigation();
  const title = `Welcome to ${TIER_NAMES[plan.tier]}`;
  useAnnouncement(title);
  useEffect(() => {
    playResultHaptic(true);
  }, []);

  const leavePaywall = () => {
    navigation.goBack();
    // Unlike replace, this opens no second copy of the screen below the Paywall.
    if (destination) {
      navigation.navigate(destination.name, destination.params);
    }
  };

  return (
    <Screen
      isCentered
      footer={
        <Footer>
          <Button label="Continue" onPress={leavePaywall} />
        </Footer>
      }>
      <View>
        <Appear from="center">
          <Illustration icon="sparkles" />
        </Appear>
        <Confetti />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <Card>
        <AppText variant="subheading">You now have</AppText>
        <BenefitList plan={plan} />
      </Card>
    </Screen>
  );
};

export default PurchaseSuccess;
