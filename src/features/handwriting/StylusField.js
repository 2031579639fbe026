import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton.js';
import TextField from '../../components/TextField.js';
import RuledLines from './RuledLines.js';
import {LINE_HEIGHT, VERTICAL_PADDING} from './ruling.js';

// At this size the text's baseline falls on the ruled baseline.
const FONT_SIZE = 36;

/**
 * A ruled text field that Android fills from stylus handwriting. The keyboard
 * stays closed, so that typed text is not counted as handwriting.
 */
const StylusField = ({ruling, ...fieldProps}) => {
  const {label, value, readOnly, onChangeText} = fieldProps;
  return (
    <TextField
      {...fieldProps}
      multiline
      submitBehavior="blurAndSubmit"
      showSoftInputOnFocus={false}
      allowFontScaling={false}
      placeholder="Write with your pen"
      leading={<RuledLines lineCount={ruling.lineCount} />}
      trailing={
        value !== '' &&
        !readOnly && (
          <IconButton
            icon="eraser"
            label={`Clear: ${label}`}
            onPress={() => onChangeText('')}
          />
        )
      }
      inputStyle={[styles.input, {height: ruling.height}]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    zIndex: 1,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
  },
});

export default StylusField;
