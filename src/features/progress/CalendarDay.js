import dayjs from 'dayjs';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import {formatCount} from '../../domain/text/formatText.js';
import {createStylesHook, getTileShape, radii} from '../../theme/index.js';

// Seven columns leave no room for two digits at a larger scale.
export const MAX_DAY_FONT_SCALE = 1.3;
export const MAX_DAY_WIDTH = 48;

function getDayLabel({date, minutes, status}, isToday) {
  return [
    dayjs(date).format('MMMM D'),
    isToday && 'today',
    status === 'met' && 'goal met',
    status !== 'none' &&
      formatCount(Math.max(1, Math.floor(minutes)), 'minute'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** day is a cell of getCalendarWeeks. */
const CalendarDay = ({day, isToday}) => {
  const styles = useStyles();
  if (!day) {
    return <View style={styles.day} />;
  }
  const isMet = day.status === 'met';
  return (
    <View
      accessible
      role="img"
      aria-label={getDayLabel(day, isToday)}
      style={[styles.day, styles[day.status], isToday && styles.today]}>
      <AppText
        variant={isMet ? 'label' : 'caption'}
        color={isMet ? 'onPrimary' : 'textBody'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
        {day.dayOfMonth}
      </AppText>
      {day.status === 'partial' && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    day: {
      ...getTileShape(12),
      flex: 1,
      maxWidth: MAX_DAY_WIDTH,
      minHeight: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.transparent,
    },
    met: {backgroundColor: colors.accent},
    partial: {backgroundColor: colors.accentContainer},
    today: {borderColor: colors.primary},
    dot: {
      position: 'absolute',
      bottom: 2,
      width: 4,
      height: 4,
      borderRadius: radii.round,
      backgroundColor: colors.textBody,
    },
  }),
);

export default CalendarDay;
