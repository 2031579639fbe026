import dayjs from 'dayjs';
import {useMemo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import {getWeeklyLegibility} from '../../domain/progress/weeklyLegibility.js';
import {formatPercent} from '../../domain/text/formatText.js';
import {useServices} from '../../services/ServicesContext.js';
import {useAppStore} from '../../store/StoreContext.js';
import {
  MAX_CONTENT_WIDTH,
  SCREEN_MARGIN,
  spacing,
  useIsTextLarge,
} from '../../theme/index.js';
import EmptyChart from './EmptyChart.js';
import WeeklyBars, {MAX_LABEL_FONT_SCALE} from './WeeklyBars.js';

const MIN_WEEK_WIDTH = 48;
const HORIZONTAL_PADDING = 2 * (SCREEN_MARGIN + spacing.xl);

const DETAILS_BY_METHOD = {
  pencil: {
    icon: 'pencil-line',
    title: 'Handwriting',
    subtitle: 'How easy it is to read, by week',
    emptyMessage: 'Write a word by hand in a lesson to start this chart.',
  },
  typed: {
    icon: 'spell-check',
    title: 'Spelling accuracy',
    subtitle: 'The words you type, by week',
    emptyMessage: 'Write a word in a lesson to start this chart.',
  },
};

function describeWeek({startDate, legibility}) {
  return `Week of ${dayjs(startDate).format('MMMM D')}: ${formatPercent(legibility)}.`;
}

const LegibilityCard = () => {
  const {device, handwritingRecognizer} = useServices();
  const {width, fontScale} = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const handwritingByPeriod = useAppStore(state => state.handwritingByPeriod);
  const isHandwritingOn = useAppStore(state => state.settings.handwritingOn);
  const weekWidth = MIN_WEEK_WIDTH * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const weekCount = Math.floor(
    (Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_PADDING) / weekWidth,
  );
  const {method, weeks} = useMemo(
    () => getWeeklyLegibility(handwritingByPeriod, weekCount),
    [handwritingByPeriod, weekCount],
  );
  const isEmpty = weeks.length === 0;
  const expectsPencil =
    isEmpty &&
    device.isTablet &&
    isHandwritingOn &&
    handwritingRecognizer.getInputType() !== 'none';
  const {icon, title, subtitle, emptyMessage} =
    DETAILS_BY_METHOD[expectsPencil ? 'pencil' : method];
  const description = isEmpty
    ? emptyMessage
    : weeks.map(describeWeek).join(' ');

  return (
    <Card accessible role="img" aria-label={`${title}. ${description}`}>
      <Row style={isTextLarge && styles.stackedHeader}>
        <IconTile icon={icon} color="violet" size={44} />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">
            {isEmpty ? emptyMessage : subtitle}
          </AppText>
        </View>
      </Row>
      {isEmpty ? (
        <EmptyChart />
      ) : (
        <WeeklyBars weeks={weeks} columnCount={weekCount} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  stackedHeader: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
  },
  texts: {flexShrink: 1},
});

export default LegibilityCard;
