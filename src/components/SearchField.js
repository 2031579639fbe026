import {MAX_SEARCH_LENGTH} from '../config/inputLimits.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

// The field shares a fixed header with other controls.
const MAX_FONT_SCALE = 1.3;

const SearchField = ({label, value, onChangeText, ...fieldProps}) => (
  <TextField
    label={label}
    isLabelHidden
    placeholder={label}
    background="surface"
    enterKeyHint="search"
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    maxLength={MAX_SEARCH_LENGTH}
    value={value}
    onChangeText={onChangeText}
    leading={<Icon icon="search" color="textSecondary" size={20} />}
    trailing={
      value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )
    }
    {...fieldProps}
  />
);

export default SearchField;
