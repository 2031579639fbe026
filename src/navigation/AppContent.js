import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useIsPastFirstFrame} from '../components/useIsPastFirstFrame.js';
import {EntitlementSync} from '../features/paywall/index.js';
import {Celebrations} from '../features/progress/index.js';
import {RecoveryScreen, StorageAlerts} from '../features/recovery/index.js';
import {useAppStore, useStoreApi} from '../store/StoreContext.js';
import RootNavigator from './RootNavigator.js';

const renderRecovery = ({resetErrorBoundary}) => (
  <RecoveryScreen cause="renderError" onRetry={resetErrorBoundary} />
);

/** What runs beside every screen. Home's first frame needs none of it. */
const AppMonitors = () =>
  useIsPastFirstFrame() && (
    <>
      <EntitlementSync />
      <Celebrations />
      <StorageAlerts />
    </>
  );

const DeferredStatusBar = () =>
  useIsPastFirstFrame() && <StatusBar style="auto" />;

/** Hydrates the store, and shows what each hydrationStatus allows. */
const AppContent = () => {
  const hydrationStatus = useAppStore(state => state.hydrationStatus);
  const {hydrate, mergePastHandwriting} = useStoreApi().getState();
  const isLoading = hydrationStatus === 'loading';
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
  return (
    <>
      <DeferredStatusBar />
      {isReady ? (
        <ErrorBoundary fallbackRender={renderRecovery}>
          <RootNavigator />
          <AppMonitors />
        </ErrorBoundary>
      ) : (
        <RecoveryScreen cause={hydrationStatus} onRetry={hydrate} />
      )}
    </>
  );
};

export default AppContent;
