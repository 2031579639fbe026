import {StyleSheet} from 'react-native';
import Animated, {css} from 'react-native-reanimated';
import {durations, spacing, useColors} from '../theme/index.js';

const FADE_IN = {
  animationName: css.keyframes({from: {opacity: 0.4}}),
  animationDuration: durations.fast,
};

/** Tints a pressed control, in the shape that controlStyle gives it. */
const PressHighlight = ({controlStyle}) => {
  const colors = useColors();
  const {borderRadius = spacing.md, borderBottomLeftRadius} =
    StyleSheet.flatten(controlStyle) ?? {};
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        {borderRadius, borderBottomLeftRadius, backgroundColor: colors.pressed},
        FADE_IN,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  highlight: {pointerEvents: 'none'},
});

export default PressHighlight;
