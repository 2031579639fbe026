import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  createStylesHook,
  radii,
  spacing,
  typography,
  useColors,
} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import {useReportInput} from './LearningTimer.js';
import {useAnnouncement} from './useAnnouncement.js';

// The keyboard must not spell the answer for the learner.
const UNASSISTED_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
};

/**
 * A pill input. status is "right", "wrong" or undefined. An edit that passes
 * maxLength is refused with a message, and the earlier text stays.
 */
const TextField = ({
  label,
  isLabelHidden,
  status,
  errorMessage,
  value,
  maxLength,
  leading,
  trailing,
  background = 'surfaceVariant',
  multiline,
  inputStyle,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const reportInput = useReportInput();
  const [isFocused, setIsFocused] = useState(false);
  const [isTooLong, setIsTooLong] = useState(false);
  const limitMessage = isTooLong
    ? `That is too long. Use ${maxLength} characters or fewer.`
    : null;
  const message = limitMessage ?? errorMessage;
  useAnnouncement(limitMessage);

  const handleChangeText = text => {
    reportInput();
    // Dictated text can already be past the limit, and must stay editable.
    const exceedsLimit = text.length > Math.max(maxLength, value?.length ?? 0);
    setIsTooLong(exceedsLimit);
    if (!exceedsLimit) {
      onChangeText(text);
    }
  };

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          {backgroundColor: colors[background]},
          multiline && styles.multilineBox,
          isFocused && styles.focused,
          styles[status],
        ]}>
        {leading}
        <TextInput
          {...UNASSISTED_INPUT_PROPS}
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          onChangeText={handleChangeText}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {status === 'right' && <Icon icon="check" color="success" />}
        {status === 'wrong' && <Icon icon="x" color="error" />}
        {trailing}
      </View>
      {message ? (
        <AppText variant="caption" color="error">
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {gap: spacing.sm},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: colors.transparent,
    },
    multilineBox: {borderRadius: radii.card},
    focused: {borderColor: colors.primary, backgroundColor: colors.surface},
    right: {
      borderColor: colors.transparent,
      backgroundColor: colors.successContainer,
    },
    wrong: {
      borderColor: colors.transparent,
      backgroundColor: colors.errorContainer,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 52,
      paddingHorizontal: spacing.xs,
      fontFamily: typography.bodyLarge.fontFamily,
      fontSize: typography.bodyLarge.fontSize,
      color: colors.textPrimary,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: {
      paddingTop: 14,
      paddingBottom: 14,
      textAlignVertical: 'top',
    },
  }),
);

export default TextField;
