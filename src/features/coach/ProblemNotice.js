import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import Notice from '../../components/Notice.js';
import {ROUTES} from '../../config/routeNames.js';
import {useServices} from '../../services/ServicesContext.js';

export const OFFLINE_PROBLEM = {kind: 'offline'};

const NOTICES_BY_KIND = {
  offline: {
    icon: 'wifi-off',
    title: 'Connect to the internet to talk to your coach',
  },
  slow: {icon: 'hourglass', title: 'Still connecting…', action: 'retry'},
  unreachable: {
    icon: 'cloud-off',
    tone: 'error',
    title: 'We can’t reach your coach',
    message: 'Check your connection and try again.',
    action: 'retry',
  },
  refused: {
    icon: 'cloud-off',
    tone: 'error',
    title: 'Your coach can’t answer now',
    message: 'Please try again in a moment.',
    action: 'retry',
  },
  interrupted: {
    icon: 'phone-off',
    tone: 'error',
    title: 'The call stopped',
    action: 'retry',
  },
  throttled: {
    icon: 'hourglass',
    title: 'Please wait a minute',
    message: 'Your coach needs a short break.',
    action: 'retry',
  },
  callInProgress: {
    icon: 'phone-off',
    title: 'You are in another call',
    message: 'End it on your other device, then try again.',
    action: 'retry',
  },
  sessionLimit: {
    title: 'This conversation can’t go on',
    message: 'Tap End to get your score.',
  },
  planInactive: {
    icon: 'lock',
    title: 'We can’t find your Pro + AI plan',
    message: 'Restore your purchase or choose a plan.',
    action: 'openPlans',
  },
  microphoneDenied: {
    icon: 'mic-off',
    title: 'Deskspeak can’t hear you',
    message: 'Allow the microphone in your settings to make a call.',
    action: 'openSettings',
  },
};

function getCycleLimitNotice({nextCycleStart}, mode) {
  const unit = mode === 'chat' ? 'chats' : 'minutes';
  const renewal = nextCycleStart
    ? `on ${dayjs(nextCycleStart).format('MMMM D')}`
    : 'when your plan renews';
  return {
    icon: 'calendar-clock',
    title: `You used all your ${unit}`,
    message: `You get new ${unit} ${renewal}.`,
    action: 'openPlans',
  };
}

/** Explains problem with its next action. noticeProps replace the default texts. */
const ProblemNotice = ({problem, mode, onRetry, ...noticeProps}) => {
  const navigation = useNavigation();
  const {device} = useServices();
  const {action, ...notice} =
    problem.kind === 'cycleLimit'
      ? getCycleLimitNotice(problem, mode)
      : NOTICES_BY_KIND[problem.kind];
  const actionProps = {
    retry: onRetry && {actionLabel: 'Retry', onAction: onRetry},
    openPlans: {
      actionLabel: 'See plans',
      onAction: () =>
        navigation.navigate(ROUTES.paywall, {requiredTier: 'proAI'}),
    },
    openSettings: {
      actionLabel: 'Open settings',
      onAction: device.openSystemSettings,
    },
  };
  return <Notice {...notice} {...actionProps[action]} {...noticeProps} />;
};

export default ProblemNotice;
