import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressCircle} from 'react-native-progress/Circle';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations, useColors} from '../theme/index.js';

/** A ring that fills to progress (0 to 1), with its children in the centre. */
const ProgressRing = ({
  progress,
  label,
  size = 76,
  thickness = 8,
  color = 'mint',
  trackColor = 'track',
  children,
}) => {
  const colors = useColors();
  const animatedProgress = useSharedValue(0);
  const [drawnProgress, setDrawnProgress] = useState(0);

  useEffect(() => {
    animatedProgress.set(
      withTiming(Math.min(1, progress), {duration: durations.slow}),
    );
  }, [animatedProgress, progress]);

  useAnimatedReaction(
    () => animatedProgress.get(),
    value => scheduleOnRN(setDrawnProgress, value),
  );

  return (
    <View accessible role="img" aria-label={label}>
      <ProgressCircle
        progress={drawnProgress}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={drawnProgress > 0 ? 'round' : 'butt'}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center'},
});

export default ProgressRing;
