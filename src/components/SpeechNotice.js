import {useServices} from '../services/ServicesContext.js';
import Notice from './Notice.js';

const NOTICES_BY_STATUS = {
  denied: {
    icon: 'mic-off',
    title: 'Deskspeak can’t hear you',
    message: 'Allow the microphone and speech recognition in your settings.',
    actionLabel: 'Open settings',
  },
  offline: {
    icon: 'wifi-off',
    title: 'Speech check needs a connection',
    message: 'Connect to the internet and try again.',
  },
  unavailable: {
    icon: 'mic-off',
    title: 'Speech check is not available',
    message: 'Turn on English voice typing in your device settings.',
  },
  silent: {
    icon: 'ear',
    title: 'We didn’t hear anything',
    message: 'Speak close to the microphone and try again.',
  },
  interrupted: {
    icon: 'mic-off',
    title: 'The recording stopped',
    message: 'Please try again.',
  },
  failed: {
    icon: 'mic-off',
    title: 'Speech check didn’t work',
    message: 'Please try again.',
  },
};

/** Explains a recognition status other than "heard". */
const SpeechNotice = ({status}) => {
  const {device} = useServices();
  return (
    <Notice
      {...NOTICES_BY_STATUS[status]}
      onAction={device.openSystemSettings}
    />
  );
};

export default SpeechNotice;
