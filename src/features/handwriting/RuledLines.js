import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {spacing, useColors} from '../../theme/index.js';
import {LINE_HEIGHT, VERTICAL_PADDING} from './ruling.js';

const BASELINE_OFFSET = 52;
const X_HEIGHT = 24;

/** Fills its parent with a solid baseline and a dashed midline for each line. */
const RuledLines = ({lineCount}) => {
  const colors = useColors();
  const getLineProps = y => ({
    x1: 0,
    x2: '100%',
    y1: y,
    y2: y,
    stroke: colors.textSecondary,
    strokeOpacity: 0.45,
  });
  const baselines = Array.from(
    {length: lineCount},
    (_, index) => VERTICAL_PADDING + index * LINE_HEIGHT + BASELINE_OFFSET,
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.lines]}>
      <Svg width="100%" height="100%">
        {baselines.map(baseline => (
          <Fragment key={baseline}>
            <Line
              {...getLineProps(baseline - X_HEIGHT)}
              strokeDasharray="6 6"
            />
            <Line {...getLineProps(baseline)} strokeWidth={2} />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  lines: {marginHorizontal: spacing.lg, pointerEvents: 'none'},
});

export default RuledLines;
