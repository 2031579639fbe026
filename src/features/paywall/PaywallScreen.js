import {useEffect, useRef, useState} from 'react';
import {PRODUCTS} from '../../../protocol/products.js';
import AppText from '../../components/AppText.js';
import BackHeader from '../../components/BackHeader.js';
import Button from '../../components/Button.js';
import Illustration from '../../components/Illustration.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import {compareTiers} from '../../domain/access.js';
import {useServices} from '../../services/ServicesContext.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTier} from '../../store/useTier.js';
import {useIsTextLarge} from '../../theme/index.js';
import LegalLinks from './LegalLinks.js';
import OffersUnavailable from './OffersUnavailable.js';
import PlanPicker from './PlanPicker.js';
import PurchaseFooter from './PurchaseFooter.js';
import PurchaseSuccess from './PurchaseSuccess.js';
import {useBillingActions} from './useBillingActions.js';
import {useEntitlementCheck} from './useEntitlementCheck.js';
import {useOffers} from './useOffers.js';

const UNPRICED_OFFERS = Object.values(PRODUCTS);

const HEADLINES = {
  pro: 'Get ready for every conversation at work',
  proAI: 'Practice real situations with an AI coach',
};

function findOffer(offers, {tier, period}) {
  return offers.find(offer => offer.tier === tier && offer.period === period);
}

// A store can withhold a product, for example in one country.
function findClosestOffer(offers, plan) {
  return (
    findOffer(offers, plan) ??
    offers.find(({period}) => period === plan.period) ??
    offers[0]
  );
}

const PaywallScreen = ({route}) => {
  const {requiredTier = 'pro', destination} = route.params ?? {};
  const {isTablet} = useServices().device;
  const isTextLarge = useIsTextLarge();
  const tier = useTier();
  const period = useAppStore(state => state.entitlement?.period);
  const [lowestTier, setLowestTier] = useState(tier);
  const [selectedPlan, setSelectedPlan] = useState({
    tier: 'proAI',
    period: period ?? 'year',
  });
  const {status, offers, reloadOffers} = useOffers();
  const billingActions = useBillingActions();
  const {activeAction, notice, restorePurchases} = billingActions;
  const scrollRef = useRef(null);
  // The coach server can know of an expiry before the cache does.
  useEntitlementCheck();

  useEffect(() => {
    if (notice) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [notice]);

  if (compareTiers(tier, lowestTier) < 0) {
    setLowestTier(tier);
  }

  // A purchase, a restore and an approved payment all raise the tier.
  if (compareTiers(tier, lowestTier) > 0) {
    const isDestinationUnlocked = compareTiers(tier, requiredTier) >= 0;
    return (
      <PurchaseSuccess
        plan={{tier, period}}
        destination={isDestinationUnlocked ? destination : null}
      />
    );
  }

  const header = (
    <BackHeader isClose>
      <Button
        variant="link"
        label="Restore"
        isLoading={activeAction === 'restore'}
        isDisabled={status === 'offline' || activeAction === 'purchase'}
        onPress={restorePurchases}
      />
    </BackHeader>
  );

  if (status === 'offline' || status === 'failed') {
    return (
      <Screen header={header} isCentered>
        {notice && <Notice {...notice} />}
        <OffersUnavailable
          isOffline={status === 'offline'}
          onRetry={reloadOffers}
        />
      </Screen>
    );
  }

  const shownOffers = status === 'ready' ? offers : UNPRICED_OFFERS;
  const selectedOffer = findClosestOffer(shownOffers, selectedPlan);
  const currentOffer = findOffer(shownOffers, {tier, period});
  const footer = (
    <PurchaseFooter
      offer={selectedOffer}
      currentTier={tier}
      isCurrent={selectedOffer === currentOffer}
      billingActions={billingActions}>
      {!isTextLarge && <LegalLinks />}
    </PurchaseFooter>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      isCentered={isTablet}>
      {isTablet && <Illustration icon="sparkles" />}
      {notice ? (
        <Notice {...notice} />
      ) : (
        <AppText
          variant={isTextLarge ? 'heading' : 'title'}
          role="heading"
          isCentered={isTablet}>
          {HEADLINES[requiredTier]}
        </AppText>
      )}
      <PlanPicker
        offers={shownOffers}
        selectedOffer={selectedOffer}
        currentOffer={currentOffer}
        isDisabled={activeAction !== null}
        onChange={setSelectedPlan}
      />
      {isTextLarge && <LegalLinks />}
    </Screen>
  );
};

export default PaywallScreen;
