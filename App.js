import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {RecoveryScreen, StorageAlerts} from './src/features/recovery/index.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import {ServicesContext} from './src/services/ServicesContext.js';
import {createAppStore} from './src/store/createAppStore.js';
import {StoreContext} from './src/store/StoreContext.js';

SplashScreen.preventAutoHideAsync();

const renderRecovery = ({resetErrorBoundary}) => (
  <RecoveryScreen cause="renderError" onRetry={resetErrorBoundary} />
);

const App = ({services}) => {
  const [store] = useState(() => createAppStore(services.storage));
  const hydrationStatus = useStore(store, state => state.hydrationStatus);
  const {hydrate, mergePastHandwriting} = store.getState();

  const isLoading = hydrationStatus === 'loading';

  useEffect(() => {
    hydrate();
  }, [hydrate]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  useEffect(() => {
    if (hydrationStatus === 'ready') {
      mergePastHandwriting();
    }
  }, [hydrationStatus, mergePastHandwriting]);

  const content =
    hydrationStatus === 'ready' ? (
      <ErrorBoundary fallbackRender={renderRecovery}>
        <RootNavigator />
        <StorageAlerts />
      </ErrorBoundary>
    ) : (
      <RecoveryScreen cause={hydrationStatus} onRetry={hydrate} />
    );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider preload={false}>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            <StatusBar style="auto" />
            {!isLoading && content}
          </StoreContext>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
};

export default App;
