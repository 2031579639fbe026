import {MAX_SEARCH_LENGTH} from '../config/inputLimits.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

const SearchField = ({label, value, onChangeText, ...fieldProps}) => (
  <TextField
    label={label}
    isLabelHidden
    placeholder={label}
    background="surface"
    enterKeyHint="search"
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
