import BottomSheet from '../../../components/BottomSheet.js';
import Button from '../../../components/Button.js';
import ChatBubble from '../../../components/ChatBubble.js';

const UnsentMessageSheet = ({text, onSendAndEnd, onClose}) => (
  <BottomSheet title="You didn’t send this message" onClose={onClose}>
    <ChatBubble isOwn text={text} />
    <Button label="Send it and end" onPress={onSendAndEnd} />
    <Button label="Keep writing" variant="secondary" onPress={onClose} />
  </BottomSheet>
);

export default UnsentMessageSheet;
