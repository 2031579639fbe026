import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ROUTES} from '../config/routeNames.js';
import FocusedStoreProvider from './FocusedStoreProvider.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false, freezeOnBlur: true};

const TAB_SCREENS = [
  {
    name: ROUTES.home,
    options: {title: 'Home', icon: 'house'},
    getComponent: () => require('../features/home/index.js').HomeScreen,
  },
  {
    name: ROUTES.words,
    options: {title: 'My Words', icon: 'book-open'},
    getComponent: () => require('../features/words/index.js').WordsScreen,
  },
  {
    name: ROUTES.fluencyLab,
    options: {title: 'Fluency Lab', icon: 'mic'},
    getComponent: () =>
      require('../features/fluency/index.js').FluencyLabScreen,
  },
  {
    name: ROUTES.progress,
    options: {title: 'Progress', icon: 'chart-column'},
    getComponent: () => require('../features/progress/index.js').ProgressScreen,
  },
  {
    name: ROUTES.settings,
    options: {title: 'Settings', icon: 'settings'},
    getComponent: () => require('../features/settings/index.js').SettingsScreen,
  },
];

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const renderTabLayout = ({navigation, children}) => (
  <FocusedStoreProvider navigation={navigation}>
    {children}
  </FocusedStoreProvider>
);

const TabNavigator = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderTabLayout}
    screenOptions={SCREEN_OPTIONS}>
    {TAB_SCREENS.map(screenProps => (
      <Tabs.Screen key={screenProps.name} {...screenProps} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
