import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo} from 'react';
import {ROUTES} from '../config/routeNames.js';
import {OnboardingScreen} from '../features/onboarding/index.js';
import {useServices} from '../services/ServicesContext.js';
import {useAppStore} from '../store/StoreContext.js';
import {useColors} from '../theme/index.js';
import {STACK_SCREENS} from './stackScreens.js';
import TabNavigator from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, freezeOnBlur: true};

// In landscape, a phone's keyboard leaves no room for a step.
const PHONE_SCREEN_OPTIONS = {...SCREEN_OPTIONS, orientation: 'portrait_up'};

const RootNavigator = () => {
  const {isTablet} = useServices().device;
  const colors = useColors();
  const isOnboarded = useAppStore(state => state.settings.freeFieldId !== null);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={isTablet ? SCREEN_OPTIONS : PHONE_SCREEN_OPTIONS}>
        {isOnboarded ? (
          <>
            <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
            {STACK_SCREENS.map(screenProps => (
              <Stack.Screen key={screenProps.name} {...screenProps} />
            ))}
          </>
        ) : (
          <Stack.Screen name={ROUTES.onboarding} component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootNavigator);
