import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {durations} from '../theme/index.js';
import {useGuardedPress} from './useGuardedPress.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: durations.fast,
};

/** The base of every control: a role, a label and press feedback. */
const Touchable = ({
  role = 'button',
  label,
  isDisabled = false,
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...pressableProps
}) => {
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useGuardedPress(onPress, label);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={event => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={event => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[
        PRESS_TRANSITION,
        style,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.shrunk,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.8},
  shrunk: {transform: [{scale: 0.97}]},
});

export default Touchable;
