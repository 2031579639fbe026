import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ProgressCircle} from 'react-native-progress/Circle';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations} from '../theme/index.js';

/** The filled part of a ProgressRing; it grows from 0 to progress. */
const RingArc = ({progress, size, thickness, color}) => {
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
    <ProgressCircle
      progress={drawnProgress}
      size={size}
      thickness={thickness}
      borderWidth={0}
      strokeCap={drawnProgress > 0 ? 'round' : 'butt'}
      color={color}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default RingArc;
