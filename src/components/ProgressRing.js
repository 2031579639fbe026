import {StyleSheet, View} from 'react-native';
import {radii, useColors} from '../theme/index.js';
import RingArc from './RingArc.js';
import {useIsPastFirstFrame} from './useIsPastFirstFrame.js';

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
  // The ring starts empty, so its first frame needs neither Reanimated nor SVG.
  const hasArc = useIsPastFirstFrame();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, {width: size, height: size}]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.track,
          {borderWidth: thickness, borderColor: colors[trackColor]},
        ]}
      />
      {hasArc && (
        <RingArc
          progress={progress}
          size={size}
          thickness={thickness}
          color={colors[color]}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  track: {borderRadius: radii.round},
});

export default ProgressRing;
