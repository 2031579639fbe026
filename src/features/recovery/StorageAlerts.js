import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Appear from '../../components/Appear.js';
import Notice from '../../components/Notice.js';
import {useAppStore} from '../../store/StoreContext.js';
import {contentColumn, spacing} from '../../theme/index.js';

const StorageAlert = noticeProps => {
  const {top} = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <Appear role="alert" style={[styles.alert, {top: top + spacing.sm}]}>
      <Notice
        tone="error"
        icon="triangle-alert"
        actionLabel="OK"
        onAction={() => setIsDismissed(true)}
        {...noticeProps}
      />
    </Appear>
  );
};

/** Reports a failing write, and records that were set aside as invalid. */
const StorageAlerts = () => {
  const hasWriteFailed = useAppStore(state => state.hasWriteFailed);
  const invalidRecordCount = useAppStore(state => state.invalidRecordCount);
  return (
    <>
      {invalidRecordCount > 0 && (
        <StorageAlert
          title="We couldn’t read some of your progress"
          message="We kept a copy of it. Everything else is safe."
        />
      )}
      {hasWriteFailed && (
        <StorageAlert
          title="Your progress is not saved yet"
          message="We’ll keep trying. Keep the app open and free some space on your device."
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  alert: {...contentColumn, position: 'absolute'},
});

export default StorageAlerts;
