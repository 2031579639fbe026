import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  MIN_TARGET_SIZE,
  createStylesHook,
  radii,
  spacing,
  useColors,
  useIsTextLarge,
} from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  surface: 'textPrimary',
  danger: 'error',
  link: 'link',
};

/** Use "secondary" on a card and "surface" on the screen background. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isDisabled,
  isLoading,
  isLabelCentered = true,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const hasIcon = !useIsTextLarge() && icon && !isLoading;
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {hasIcon && <Icon icon={icon} color={labelColor} size={20} />}
      <AppText
        variant={variant === 'link' ? 'bodyBold' : 'subheading'}
        color={labelColor}
        isCentered={isLabelCentered}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    primary: {
      backgroundColor: colors.primary,
      boxShadow: `0 6px 14px ${colors.primaryShadow}`,
    },
    secondary: {backgroundColor: colors.surfaceVariant},
    surface: {backgroundColor: colors.surface},
    danger: {backgroundColor: colors.errorContainer},
    link: {minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm},
    disabled: {backgroundColor: colors.border, boxShadow: 'none'},
  }),
);

export default Button;
