import {useStore} from 'zustand';
import Chip from '../../src/components/Chip.js';
import {getAppKeys} from '../../src/store/persistence/storageKeys.js';
import PanelSection from './PanelSection.js';

const SLOW_STORE_DELAY_MS = 3000;

const PLANS_BY_LABEL = {
  Free: null,
  Pro: {tier: 'pro', period: 'month'},
  'Pro + AI': {tier: 'proAI', period: 'month'},
  'Pro + AI trial': {tier: 'proAI', period: 'year', inTrial: true},
};

const OUTCOME_LABELS = {
  success: 'Succeeds',
  cancel: 'Is canceled',
  failure: 'Fails',
  pending: 'Stays pending',
};

const BillingSection = ({services: {billing, storage}, onRelaunch}) => {
  const {purchaseOutcome, isStoreReachable, delayMs} = useStore(
    billing.simulationStore,
  );
  const setSimulation = billing.simulationStore.setState;

  const reinstallApp = async () => {
    await storage.multiRemove(await getAppKeys(storage));
    await billing.requireRestore();
  };

  return (
    <>
      <PanelSection title="Set the subscription">
        {Object.entries(PLANS_BY_LABEL).map(([label, plan]) => (
          <Chip
            key={label}
            text={label}
            onPress={() => billing.setSubscription(plan)}
          />
        ))}
      </PanelSection>
      <PanelSection title="The next purchase">
        {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
          <Chip
            key={outcome}
            text={label}
            isSelected={outcome === purchaseOutcome}
            onPress={() => setSimulation({purchaseOutcome: outcome})}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store">
        <Chip
          text="Unreachable"
          isSelected={!isStoreReachable}
          onPress={() => setSimulation({isStoreReachable: !isStoreReachable})}
        />
        <Chip
          text="Slow"
          isSelected={delayMs > 0}
          onPress={() =>
            setSimulation({delayMs: delayMs > 0 ? 0 : SLOW_STORE_DELAY_MS})
          }
        />
        <Chip
          text="Approve the pending purchase"
          onPress={billing.approvePendingPurchase}
        />
        <Chip text="Expire the plan" onPress={billing.expireSubscription} />
        <Chip
          text="Reinstall the app"
          onPress={() => onRelaunch(reinstallApp)}
        />
      </PanelSection>
    </>
  );
};

export default BillingSection;
