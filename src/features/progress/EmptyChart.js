import {StyleSheet, View} from 'react-native';
import {createStylesHook, radii, spacing} from '../../theme/index.js';
import {MAX_BAR_WIDTH} from './WeeklyBars.js';

const BAR_HEIGHTS = [24, 36, 32, 48, 56, 64];

/** A decorative outline of the chart that the first sample will start. */
const EmptyChart = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.chart}>
      {BAR_HEIGHTS.map(height => (
        <View key={height} style={[styles.bar, {height}]} />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    chart: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-around',
      gap: spacing.md,
    },
    bar: {
      flex: 1,
      maxWidth: MAX_BAR_WIDTH,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.border,
      borderRadius: radii.button / 2,
    },
  }),
);

export default EmptyChart;
