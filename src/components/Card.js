import {StyleSheet, View} from 'react-native';
import {
  createStylesHook,
  radii,
  spacing,
  useIsTextLarge,
} from '../theme/index.js';

const Card = ({style, ...viewProps}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[styles.card, isTextLarge && styles.narrowPadding, style]}
      {...viewProps}
    />
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 14px ${colors.shadow}`,
    },
    narrowPadding: {paddingHorizontal: spacing.md},
  }),
);

export default Card;
