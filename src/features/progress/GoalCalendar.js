import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Tag from '../../components/Tag.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {getMonthKey} from '../../domain/localDate.js';
import {summarizeActivity} from '../../domain/progress/activitySummary.js';
import {
  addMonths,
  getCalendarWeeks,
} from '../../domain/progress/goalCalendar.js';
import {formatCount} from '../../domain/text/formatText.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTodayDate} from '../../store/useTodayDate.js';
import {spacing, useIsTextLarge} from '../../theme/index.js';
import CalendarDay, {MAX_DAY_FONT_SCALE, MAX_DAY_WIDTH} from './CalendarDay.js';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const GoalCalendar = () => {
  const activityByMonth = useAppStore(state => state.activityByMonth);
  const dailyGoalMin = useAppStore(state => state.settings.dailyGoalMin);
  const todayDate = useTodayDate();
  const currentMonth = getMonthKey(todayDate);
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? currentMonth;
  const weeks = getCalendarWeeks(month, activityByMonth[month]);
  const goalCount = weeks.flat().filter(day => day?.status === 'met').length;
  const {longestStreak} = summarizeActivity(activityByMonth);
  const titleFormat = useIsTextLarge() ? 'MMM YYYY' : 'MMMM YYYY';
  const title = dayjs(`${month}-01`).format(titleFormat);
  useAnnouncement(selectedMonth && title);

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={Object.keys(activityByMonth).every(key => key >= month)}
          onPress={() => setSelectedMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={month >= currentMonth}
          onPress={() => setSelectedMonth(addMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        <Row gap="xs" isSpread aria-hidden>
          {WEEKDAY_INITIALS.map((initial, index) => (
            <AppText
              key={index}
              variant="caption"
              isCentered
              maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
              style={styles.weekday}>
              {initial}
            </AppText>
          ))}
        </Row>
        {weeks.map((days, weekIndex) => (
          <Row key={weekIndex} gap="xs" isSpread>
            {days.map((day, index) => (
              <CalendarDay
                key={index}
                day={day}
                isToday={day?.date === todayDate}
              />
            ))}
          </Row>
        ))}
      </View>
      {longestStreak > 0 ? (
        <Row gap="sm" isSpread isWrapped>
          <Tag
            icon="trophy"
            label={`Longest streak: ${formatCount(longestStreak, 'day')}`}
          />
          <AppText variant="caption">
            {formatCount(goalCount, 'goal')} met
          </AppText>
        </Row>
      ) : (
        <AppText isCentered>
          Study for {dailyGoalMin} minutes today to start your streak.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.sm},
  // The margin leaves the longest month one line on the narrowest phone.
  header: {gap: 0, marginRight: -spacing.md},
  title: {flex: 1},
  grid: {gap: spacing.xs, paddingBottom: spacing.xs},
  weekday: {flex: 1, maxWidth: MAX_DAY_WIDTH},
});

export default GoalCalendar;
