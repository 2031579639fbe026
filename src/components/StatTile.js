import {StyleSheet, View} from 'react-native';
import {
  createStylesHook,
  radii,
  spacing,
  useIsTextLarge,
} from '../theme/index.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

/** One figure in a wrapped Row of figures; with large text it fills a line. */
const StatTile = ({icon, color, value, label}) => {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      style={[styles.tile, isTextLarge && styles.wideTile]}>
      <IconTile icon={icon} color={color} size={36} />
      <AppText variant="heading" style={!isTextLarge && styles.value}>
        {value}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: 0,
      alignSelf: 'stretch',
      padding: spacing.md,
      borderRadius: radii.listItem,
      backgroundColor: colors.surface,
    },
    wideTile: {
      flexBasis: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    value: {marginTop: spacing.xs},
  }),
);

export default StatTile;
