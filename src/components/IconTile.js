import {StyleSheet, View} from 'react-native';
import {getTileShape, useColors} from '../theme/index.js';
import Icon from './Icon.js';

/** The speech-bubble tile, holding an icon or its children. */
const IconTile = ({
  icon,
  color = 'primary',
  iconColor = 'onPrimary',
  size = 52,
  children,
}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        getTileShape(size * 0.35),
        {width: size, height: size, backgroundColor: colors[color]},
      ]}>
      {icon ? (
        <Icon icon={icon} color={iconColor} size={Math.max(16, size * 0.48)} />
      ) : (
        children
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
