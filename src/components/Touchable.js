import {Pressable} from 'react-native';
import PressHighlight from './PressHighlight.js';
import {useGuardedPress} from './useGuardedPress.js';

/**
 * The base of every control: a role, a label and press feedback. Only a pressed
 * control has an animated view, because a list of them is slow to mount.
 */
const Touchable = ({
  role = 'button',
  label,
  isDisabled = false,
  style,
  onPress,
  children,
  ...pressableProps
}) => {
  const handlePress = useGuardedPress(onPress, label);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={style}
      {...pressableProps}>
      {({pressed}) => (
        <>
          {children}
          {pressed && <PressHighlight controlStyle={style} />}
        </>
      )}
    </Pressable>
  );
};

export default Touchable;
