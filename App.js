import * as SplashScreen from 'expo-splash-screen';
import {useState} from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import AppContent from './src/navigation/AppContent.js';
import {ServicesContext} from './src/services/ServicesContext.js';
import {createAppStore} from './src/store/createAppStore.js';
import {StoreContext} from './src/store/StoreContext.js';
import {ThemeProvider} from './src/theme/index.js';

SplashScreen.preventAutoHideAsync();

const App = ({services}) => {
  const [store] = useState(() => createAppStore(services.storage));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            <AppContent />
          </StoreContext>
        </ServicesContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};

export default App;
