import Animated, {useReducedMotion} from 'react-native-reanimated';
import {durations} from '../theme/index.js';

const START_TRANSFORMS = {
  bottom: [{translateY: 24}],
  right: [{translateX: 24}],
  center: [{scale: 0.6}],
};

/** Fades its children in on mount, from "bottom", "right" or "center". */
const Appear = ({from = 'bottom', style, ...viewProps}) => {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: {from: {opacity: 0, transform: START_TRANSFORMS[from]}},
    animationDuration: durations.normal,
    animationTimingFunction: 'ease-out',
  };
  return (
    <Animated.View
      style={[!isMotionReduced && animation, style]}
      {...viewProps}
    />
  );
};

export default Appear;
