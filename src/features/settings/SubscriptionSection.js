import {ActivityIndicator} from 'react-native';
import Notice from '../../components/Notice.js';
import {useColors} from '../../theme/index.js';
import {useBillingActions} from '../paywall/index.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

const SubscriptionSection = () => {
  const colors = useColors();
  const {activeAction, notice, manageSubscription, restorePurchases} =
    useBillingActions();

  const getBusyProps = actionName =>
    actionName === activeAction && {
      'aria-busy': true,
      trailing: <ActivityIndicator aria-hidden color={colors.link} />,
    };

  // Manage is shown on the free tier too: a failed payment is fixed there.
  return (
    <SettingsSection
      title="Subscription"
      notice={notice && <Notice {...notice} />}>
      <SettingsRow
        icon="credit-card"
        title="Manage subscription"
        onPress={manageSubscription}
        {...getBusyProps('manage')}
      />
      <SettingsRow
        icon="refresh-cw"
        color="cyan"
        title="Restore purchases"
        onPress={restorePurchases}
        {...getBusyProps('restore')}
      />
    </SettingsSection>
  );
};

export default SubscriptionSection;
