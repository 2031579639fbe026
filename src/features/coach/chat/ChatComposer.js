import {StyleSheet, useWindowDimensions} from 'react-native';
import {MAX_TURN_LENGTH} from '../../../../protocol/limits.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import TextField from '../../../components/TextField.js';
import {useIsTextLarge} from '../../../theme/index.js';

const INPUT_LABEL = 'Write your reply';
const INPUT_LINE_HEIGHT = 24;
const INPUT_VERTICAL_PADDING = 28;
const MAX_INPUT_HEIGHT = 124;

const ChatComposer = ({text, canSend, onChangeText, onSend}) => {
  const {fontScale} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  // A multiline input that is cleared by its value keeps its last height.
  const maxHeight =
    text === ''
      ? INPUT_LINE_HEIGHT * Math.max(1, fontScale) + INPUT_VERTICAL_PADDING
      : MAX_INPUT_HEIGHT;
  return (
    <Row gap="sm" style={styles.composer}>
      <TextField
        multiline
        label={INPUT_LABEL}
        isLabelHidden
        placeholder={isTextLarge ? 'Reply' : INPUT_LABEL}
        background="surface"
        autoCapitalize="sentences"
        maxLength={MAX_TURN_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={styles.field}
        inputStyle={{maxHeight}}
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
};

const styles = StyleSheet.create({
  composer: {alignItems: 'flex-end'},
  field: {flex: 1},
});

export default ChatComposer;
