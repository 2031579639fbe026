import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {createStylesHook, radii, useColors} from '../../theme/index.js';
import {getPathData} from './getPathData.js';
import RuledLines from './RuledLines.js';
import {useStrokeGesture} from './useStrokeGesture.js';

const STROKE_WIDTH = 3.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const StrokePath = memo(({points}) => <Path d={getPathData(points)} />);

/** A ruled drawing area. status is "right", "wrong" or undefined. */
const InkCanvas = ({label, ruling, status, strokes, ...gestureOptions}) => {
  const styles = useStyles();
  const colors = useColors();
  const {gesture, liveStroke} = useStrokeGesture({strokes, ...gestureOptions});
  const livePathProps = useAnimatedProps(() => ({
    d: getPathData(liveStroke.get()?.points ?? []),
  }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={gesture.withTestId(label)}>
        <View
          accessible
          role="img"
          aria-label={`${label}, writing area`}
          style={[styles.canvas, styles[status], {height: ruling.height}]}>
          <RuledLines lineCount={ruling.lineCount} />
          <Svg width="100%" height="100%" style={styles.ink}>
            <G
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round">
              {strokes.map((points, index) => (
                <StrokePath key={index} points={points} />
              ))}
              <AnimatedPath animatedProps={livePathProps} />
            </G>
          </Svg>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    // Replaces the root view's default of flex: 1.
    root: {flexGrow: 0},
    canvas: {
      overflow: 'hidden',
      borderRadius: radii.listItem,
      backgroundColor: colors.surfaceVariant,
    },
    right: {backgroundColor: colors.successContainer},
    wrong: {backgroundColor: colors.errorContainer},
    ink: {position: 'absolute', pointerEvents: 'none'},
  }),
);

export default InkCanvas;
