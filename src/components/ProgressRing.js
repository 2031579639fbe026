import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Circle from 'react-native-progress/Circle';
import {useReducedMotion} from 'react-native-reanimated';
import {useColors} from '../theme/index.js';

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
  const isMotionReduced = useReducedMotion();
  const [drawnProgress, setDrawnProgress] = useState(0);
  // The circle animates changes only, so it mounts empty.
  useEffect(() => setDrawnProgress(Math.min(1, progress)), [progress]);
  return (
    <View accessible role="img" aria-label={label}>
      <Circle
        animated={!isMotionReduced}
        progress={drawnProgress}
        size={size}
        thickness={thickness}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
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
