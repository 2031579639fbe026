import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {durations} from '../theme/index.js';

const createAnimation = startTransform => ({
  animationName: css.keyframes({
    from: {opacity: 0, transform: [startTransform]},
  }),
  animationDuration: durations.normal,
  animationTimingFunction: 'ease-out',
});

// Created once, because inline keyframes are processed again at every render.
const ANIMATIONS = {
  bottom: createAnimation({translateY: 24}),
  right: createAnimation({translateX: 24}),
  center: createAnimation({scale: 0.6}),
};

/** Fades its children in on mount, from "bottom", "right" or "center". */
const Appear = ({from = 'bottom', style, ...viewProps}) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[!isMotionReduced && ANIMATIONS[from], style]}
      {...viewProps}
    />
  );
};

export default Appear;
