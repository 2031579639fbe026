import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, radii, useColors} from '../theme/index.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A round button; background and color are colour tokens. */
const IconButton = ({
  icon,
  background = 'surface',
  color = 'textBody',
  size = MIN_TARGET_SIZE,
  isDisabled,
  ...touchableProps
}) => {
  const colors = useColors();
  return (
    <Touchable
      isDisabled={isDisabled}
      style={[
        styles.button,
        {width: size, height: size, backgroundColor: colors[background]},
        isDisabled && styles.disabled,
      ]}
      {...touchableProps}>
      <Icon icon={icon} color={color} size={Math.max(22, size * 0.44)} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: {opacity: 0.4},
});

export default IconButton;
