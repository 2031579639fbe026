import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ROUTES} from '../config/routeNames.js';

const FROM_BOTTOM = {animation: 'slide_from_bottom'};
// A stray swipe must not end a live recording or call.
const NO_BACK_SWIPE = {gestureEnabled: false};

// At the app's root the provider would load Reanimated before Home. No route with
// this layout opens above another one, so there is one provider at a time.
const renderKeyboardLayout = ({children}) => (
  <KeyboardProvider preload={false}>{children}</KeyboardProvider>
);

/** The screens above the tabs. Each loads on its first visit, not at launch. */
export const STACK_SCREENS = [
  {
    name: ROUTES.lessonSearch,
    getComponent: () => require('../features/home/index.js').LessonSearchScreen,
  },
  {
    name: ROUTES.lesson,
    getComponent: () => require('../features/lesson/index.js').LessonScreen,
    layout: renderKeyboardLayout,
  },
  {
    name: ROUTES.summary,
    getComponent: () => require('../features/lesson/index.js').SummaryScreen,
  },
  {
    name: ROUTES.paywall,
    getComponent: () => require('../features/paywall/index.js').PaywallScreen,
    options: FROM_BOTTOM,
  },
  {
    name: ROUTES.legal,
    getComponent: () => require('../features/settings/index.js').LegalScreen,
  },
  {
    name: ROUTES.credits,
    getComponent: () => require('../features/settings/index.js').CreditsScreen,
  },
  {
    name: ROUTES.practice,
    getComponent: () => require('../features/words/index.js').PracticeScreen,
    layout: renderKeyboardLayout,
  },
  {
    name: ROUTES.fluencySession,
    getComponent: () =>
      require('../features/fluency/index.js').FluencySessionScreen,
    options: NO_BACK_SWIPE,
  },
  {
    name: ROUTES.fluencyResult,
    getComponent: () =>
      require('../features/fluency/index.js').FluencyResultScreen,
  },
  {
    name: ROUTES.caseBrief,
    getComponent: () => require('../features/coach/index.js').CaseBriefScreen,
  },
  {
    name: ROUTES.coachChat,
    getComponent: () => require('../features/coach/index.js').CoachChatScreen,
    layout: renderKeyboardLayout,
  },
  {
    name: ROUTES.coachCall,
    getComponent: () => require('../features/coach/index.js').CoachCallScreen,
    options: NO_BACK_SWIPE,
  },
  {
    name: ROUTES.coachResult,
    getComponent: () => require('../features/coach/index.js').CoachResultScreen,
  },
];
