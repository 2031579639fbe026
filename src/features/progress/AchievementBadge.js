import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import {createStylesHook, radii, spacing} from '../../theme/index.js';

const AchievementBadge = ({achievement: {icon, color, unlockedAt}, size}) => {
  const styles = useStyles();
  return unlockedAt ? (
    <IconTile icon={icon} color={color} size={size} />
  ) : (
    <View>
      <IconTile
        icon={icon}
        color="border"
        iconColor="textSecondary"
        size={size}
      />
      <View style={styles.lock}>
        <Icon icon="lock" color="textSecondary" size={size * 0.2} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    lock: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      padding: 5,
      borderRadius: radii.round,
      backgroundColor: colors.surfaceVariant,
    },
  }),
);

export default AchievementBadge;
