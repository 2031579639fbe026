import {StyleSheet, View} from 'react-native';
import {radii, spacing, useColors} from '../theme/index.js';

const SegmentedBar = ({
  segmentCount,
  filledCount,
  label,
  color = 'mint',
  style,
}) => {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={label} style={[styles.bar, style]}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[index < filledCount ? color : 'track']},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.xs},
  segment: {flex: 1, height: 8, borderRadius: radii.round},
});

export default SegmentedBar;
