import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations, radii, spacing, useColors} from '../theme/index.js';

const BAR_WEIGHTS = [
  0.2, 0.4, 0.3, 0.6, 0.5, 0.8, 0.6, 1, 0.7, 1, 0.6, 0.8, 0.5, 0.6, 0.3, 0.4,
  0.2,
];
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 40;

const Bar = ({level, weight, backgroundColor}) => {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(
      MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * weight * level.get(),
      {duration: durations.fast},
    ),
  }));
  return <Animated.View style={[styles.bar, {backgroundColor}, heightStyle]} />;
};

/** Draws level, a shared value from 0 to 1, without re-rendering. */
const LevelMeter = ({level, color = 'primary'}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight, index) => (
        <Bar
          key={index}
          level={level}
          weight={weight}
          backgroundColor={colors[color]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  bar: {width: 5, borderRadius: radii.round},
});

export default LevelMeter;
