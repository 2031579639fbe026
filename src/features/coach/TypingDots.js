import {StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Row from '../../components/Row.js';
import {createStylesHook, radii} from '../../theme/index.js';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_ANIMATION = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.25}},
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const TypingDots = ({label, style}) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Row
      accessible
      role="img"
      aria-label={label}
      gap="xs"
      style={[styles.dots, style]}>
      {DOT_DELAYS_MS.map(animationDelay => (
        <Animated.View
          key={animationDelay}
          style={[
            styles.dot,
            !isMotionReduced && {...PULSE_ANIMATION, animationDelay},
          ]}
        />
      ))}
    </Row>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    dots: {height: 22},
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.round,
      backgroundColor: colors.textBody,
    },
  }),
);

export default TypingDots;
