import {StyleSheet} from 'react-native';
import {MAX_TURN_LENGTH} from '../../../../protocol/limits.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import TextField from '../../../components/TextField.js';

const ChatComposer = ({text, canSend, onChangeText, onSend}) => (
  <Row gap="sm" style={styles.composer}>
    <TextField
      multiline
      label="Write your reply"
      isLabelHidden
      placeholder="Write your reply"
      background="surface"
      autoCapitalize="sentences"
      maxLength={MAX_TURN_LENGTH}
      value={text}
      onChangeText={onChangeText}
      style={styles.field}
      inputStyle={[styles.input, text === '' && styles.emptyInput]}
    />
    <IconButton
      icon="arrow-up"
      label="Send"
      size={56}
      background="primary"
      color="onPrimary"
      isDisabled={!canSend || text.trim() === ''}
      onPress={onSend}
    />
  </Row>
);

const styles = StyleSheet.create({
  composer: {alignItems: 'flex-end'},
  field: {flex: 1},
  input: {maxHeight: 124},
  // A multiline input that is cleared by its value keeps its last height.
  emptyInput: {maxHeight: 52},
});

export default ChatComposer;
