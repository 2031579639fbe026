import AppText from '../../../components/AppText.js';
import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';

const HangUpSheet = ({onHangUp, onClose}) => (
  <BottomSheet title="End the call?" onClose={onClose}>
    <AppText>You get a score for what you said.</AppText>
    <Button label="End the call" variant="danger" onPress={onHangUp} />
    <Button label="Keep talking" variant="secondary" onPress={onClose} />
  </BottomSheet>
);

export default HangUpSheet;
