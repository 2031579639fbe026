import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import FeatureRow from './FeatureRow.js';

const ConsentSheet = ({providerName, onAgree, onClose}) => (
  <BottomSheet title="Your coach is an AI" onClose={onClose}>
    <FeatureRow
      icon={Sparkles}
      color="violet"
      text={`We send your messages and your voice to ${providerName}, our AI provider, to get answers and a score.`}
    />
    <FeatureRow
      icon={ShieldCheck}
      color="mint"
      text="Deskspeak keeps your conversations only on this device."
    />
    <FeatureRow
      icon={Lock}
      color="accent"
      text="Don’t share private details or company secrets."
    />
    <Button label="Agree and start" onPress={onAgree} />
    <Button label="Not now" variant="link" onPress={onClose} />
  </BottomSheet>
);

export default ConsentSheet;
