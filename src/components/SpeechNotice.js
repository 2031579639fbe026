import Ear from 'lucide-react-native/icons/ear';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useServices} from '../services/ServicesContext.js';
import Notice from './Notice.js';

const NOTICES_BY_STATUS = {
  denied: {
    icon: MicOff,
    title: 'Deskspeak can’t hear you',
    message: 'Allow the microphone and speech recognition in your settings.',
    actionLabel: 'Open settings',
  },
  offline: {
    icon: WifiOff,
    title: 'Speech check needs a connection',
    message: 'Connect to the internet and try again.',
  },
  unavailable: {
    icon: MicOff,
    title: 'Speech check is not available',
    message: 'Turn on English voice typing in your device settings.',
  },
  silent: {
    icon: Ear,
    title: 'We didn’t hear anything',
    message: 'Speak close to the microphone and try again.',
  },
  interrupted: {
    icon: MicOff,
    title: 'The recording stopped',
    message: 'Please try again.',
  },
  failed: {
    icon: MicOff,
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
