import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import {formatPercent} from '../../domain/text/formatText.js';
import {spacing, useColors} from '../../theme/index.js';

export const MAX_BAR_WIDTH = 36;
export const MAX_LABEL_FONT_SCALE = 1.5;

const PLOT_HEIGHT = 132;
const BAR_RADIUS = 10;
// The scale runs past 1, so that the label above a full bar fits.
const MAX_SCALE_VALUE = 1.2;

// The columns have a fixed width; the card's label gives the same values.
const ChartLabel = textProps => (
  <AppText
    variant="small"
    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
    isCentered
    {...textProps}
  />
);

function getBarItem({legibility}, frontColor, columnWidth) {
  return {
    value: legibility,
    frontColor,
    topLabelComponent: () => (
      <ChartLabel style={{width: columnWidth}}>
        {formatPercent(legibility)}
      </ChartLabel>
    ),
  };
}

/** Draws weeks into the first of columnCount columns. */
const WeeklyBars = ({weeks, columnCount}) => {
  // Required here, so that the library loads with the first chart and never at launch.
  const {BarChart} = require('react-native-gifted-charts');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / columnCount;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth - spacing.sm);
  const barSpacing = columnWidth - barWidth;

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View style={{marginLeft: barSpacing / 2}}>
          <BarChart
            data={weeks.map((week, index) =>
              getBarItem(
                week,
                index === weeks.length - 1 ? colors.primary : colors.track,
                columnWidth,
              ),
            )}
            width={width - barSpacing / 2}
            height={PLOT_HEIGHT}
            maxValue={MAX_SCALE_VALUE}
            barWidth={barWidth}
            spacing={barSpacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        </View>
      )}
      <View style={styles.dates}>
        {weeks.map(({startDate}) => (
          <ChartLabel
            key={startDate}
            color="textSecondary"
            style={{width: columnWidth}}>
            {dayjs(startDate).format('MMM D')}
          </ChartLabel>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {minHeight: PLOT_HEIGHT, pointerEvents: 'none'},
  dates: {flexDirection: 'row'},
});

export default WeeklyBars;
