import {StyleSheet, View} from 'react-native';
import {createStylesHook, radii, spacing} from '../theme/index.js';
import AppText from './AppText.js';
import IconTile from './IconTile.js';

/** One figure in a row of figures. */
const StatTile = ({icon, color, value, label}) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${label}`}
      style={styles.tile}>
      <IconTile icon={icon} color={color} size={36} />
      <AppText variant="heading" style={styles.value}>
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
    value: {marginTop: spacing.xs},
  }),
);

export default StatTile;
