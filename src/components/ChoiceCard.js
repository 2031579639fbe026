import {StyleSheet, View} from 'react-native';
import {createStylesHook, radii, spacing} from '../theme/index.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A card that acts as a radio button. */
const ChoiceCard = ({isSelected, style, children, ...touchableProps}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}>
      {children}
      {isSelected && (
        <View style={styles.badge}>
          <Icon icon="check" color="onPrimary" size={16} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 3,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
    selected: {borderColor: colors.primary},
    badge: {
      position: 'absolute',
      top: spacing.md,
      right: spacing.md,
      padding: 6,
      borderRadius: radii.round,
      backgroundColor: colors.primary,
    },
  }),
);

export default ChoiceCard;
