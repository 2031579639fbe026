import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Footer from '../../components/Footer.js';
import {compareTiers} from '../../domain/access.js';
import {TIER_NAMES, formatPrice} from './planText.js';

const RENEWAL_TEXT = 'Renews until you cancel.';

/** Returns the button's label and the billing terms that go below it. */
function getPurchaseText(offer, currentTier, {isCurrent, isScheduled}) {
  if (!offer.displayPrice) {
    return {label: 'Getting prices…', terms: RENEWAL_TEXT};
  }
  if (isCurrent) {
    return {label: 'Manage subscription', terms: 'This is your current plan.'};
  }
  const price = formatPrice(offer);
  if (isScheduled) {
    return {label: 'Done', terms: `${price} from your next renewal.`};
  }
  if (offer.trialDayCount > 0) {
    return {
      label: `Start ${offer.trialDayCount}-day free trial`,
      terms: `Then ${price}. ${RENEWAL_TEXT}`,
    };
  }
  if (compareTiers(offer.tier, currentTier) > 0) {
    const verb = currentTier === 'free' ? 'Get' : 'Upgrade to';
    return {
      label: `${verb} ${TIER_NAMES[offer.tier]}`,
      terms: `${price}. ${RENEWAL_TEXT}`,
    };
  }
  return {
    label: 'Change plan',
    terms: `${price} from your next renewal. ${RENEWAL_TEXT}`,
  };
}

const PurchaseFooter = ({
  offer,
  currentTier,
  isCurrent,
  billingActions,
  children,
}) => {
  const navigation = useNavigation();
  const {activeAction, scheduledPlan, purchasePlan, manageSubscription} =
    billingActions;
  const isScheduled =
    scheduledPlan?.tier === offer.tier && scheduledPlan.period === offer.period;
  const {label, terms} = getPurchaseText(offer, currentTier, {
    isCurrent,
    isScheduled,
  });

  function handlePress() {
    if (isCurrent) {
      manageSubscription();
    } else if (isScheduled) {
      navigation.goBack();
    } else {
      purchasePlan(offer);
    }
  }

  return (
    <Footer>
      <Button
        label={activeAction === 'purchase' ? 'Waiting for the store…' : label}
        isLoading={!offer.displayPrice || activeAction === 'purchase'}
        isDisabled={activeAction === 'restore'}
        onPress={handlePress}
      />
      <AppText variant="caption" isCentered>
        {terms}
      </AppText>
      {children}
    </Footer>
  );
};

export default PurchaseFooter;
