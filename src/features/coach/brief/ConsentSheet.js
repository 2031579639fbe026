import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import FeatureRow from './FeatureRow.js';

const ConsentSheet = ({providerName, onAgree, onClose}) => (
  <BottomSheet title="Your coach is an AI" onClose={onClose}>
    <FeatureRow
      icon="sparkles"
      color="violet"
      text={`We send your messages and your voice to ${providerName}, our AI provider, to get answers and a score.`}
    />
    <FeatureRow
      icon="shield-check"
      color="mint"
      text="Deskspeak keeps your conversations only on this device."
    />
    <FeatureRow
      icon="lock"
      color="accent"
      text="Don’t share private details or company secrets."
    />
    <Button label="Agree and start" onPress={onAgree} />
    <Button label="Not now" variant="link" onPress={onClose} />
  </BottomSheet>
);

export default ConsentSheet;
