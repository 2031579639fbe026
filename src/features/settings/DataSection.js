import {useState} from 'react';
import Notice from '../../components/Notice.js';
import {useAppStore} from '../../store/StoreContext.js';
import ResetSheet from './ResetSheet.js';
import SettingsRow from './SettingsRow.js';
import SettingsSection from './SettingsSection.js';

const DataSection = () => {
  const providerName = useAppStore(
    state => state.settings.consentedProviderName,
  );
  const setConsentedProvider = useAppStore(state => state.setConsentedProvider);
  const [isConsentWithdrawn, setIsConsentWithdrawn] = useState(false);
  const [isResetOpen, setIsResetOpen] = useState(false);

  const withdrawConsent = () => {
    setConsentedProvider(null);
    setIsConsentWithdrawn(true);
  };

  const notice = isConsentWithdrawn && !providerName && (
    <Notice
      tone="success"
      icon="circle-check"
      title="Sharing is off"
      message="We’ll ask you again before your next coach chat or call."
    />
  );

  return (
    <>
      <SettingsSection title="Your data" lead={notice}>
        {providerName && (
          <SettingsRow
            icon="shield-off"
            color="orange"
            title="Stop sharing with the AI coach"
            subtitle={`Your chats and calls go to ${providerName}`}
            onPress={withdrawConsent}
          />
        )}
        <SettingsRow
          icon="trash"
          color="coral"
          title="Reset progress"
          onPress={() => setIsResetOpen(true)}
        />
      </SettingsSection>
      {isResetOpen && <ResetSheet onClose={() => setIsResetOpen(false)} />}
    </>
  );
};

export default DataSection;
