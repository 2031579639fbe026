import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import HydrationGate from '../components/HydrationGate.js';
import {EntitlementSync} from '../features/paywall/index.js';
import {Celebrations} from '../features/progress/index.js';
import {RecoveryScreen, StorageAlerts} from '../features/recovery/index.js';
import {useAppStore, useStoreApi} from '../store/StoreContext.js';
import RootNavigator from './RootNavigator.js';

const renderRecovery = ({resetErrorBoundary}) => (
  <RecoveryScreen cause="renderError" onRetry={resetErrorBoundary} />
);

/** Hydrates the store, and shows what each hydrationStatus allows. */
const AppContent = () => {
  const hydrationStatus = useAppStore(state => state.hydrationStatus);
  const {hydrate, mergePastHandwriting} = useStoreApi().getState();
  const isLoading = hydrationStatus === 'loading';
  const isPartial = hydrationStatus === 'partial';
  const isReady = hydrationStatus === 'ready';

  useEffect(() => {
    hydrate();
  }, [hydrate]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  useEffect(() => {
    if (isReady) {
      mergePastHandwriting();
    }
  }, [isReady, mergePastHandwriting]);

  if (isLoading) {
    return null;
  }
  if (!isPartial && !isReady) {
    return <RecoveryScreen cause={hydrationStatus} onRetry={hydrate} />;
  }
  return (
    <ErrorBoundary fallbackRender={renderRecovery}>
      <RootNavigator />
      <HydrationGate>
        <EntitlementSync />
        <Celebrations />
        <StorageAlerts />
      </HydrationGate>
    </ErrorBoundary>
  );
};

export default AppContent;
