import {StyleSheet} from 'react-native';
import {
  MIN_TARGET_SIZE,
  createStylesHook,
  radii,
  spacing,
} from '../theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A pill. With isSelected (true or false) it is a radio button, otherwise a button. */
const Chip = ({
  text,
  label = text,
  isSelected,
  maxFontScale,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}>
      <AppText
        variant="label"
        color={isSelected ? 'onSelected' : 'textBody'}
        maxFontSizeMultiplier={maxFontScale}
        isCentered>
        {text}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    chip: {
      minHeight: MIN_TARGET_SIZE,
      minWidth: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.round,
      backgroundColor: colors.surface,
    },
    selected: {backgroundColor: colors.selected},
  }),
);

export default Chip;
