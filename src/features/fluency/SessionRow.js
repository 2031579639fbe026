import dayjs from 'dayjs';
import {memo} from 'react';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import Tag from '../../components/Tag.js';
import {getDayNumber, getLocalDate} from '../../domain/localDate.js';
import {formatVerbScore} from './sessionDisplay.js';
import {TENSES} from './tenses.js';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];
const DAYS_PER_YEAR = 365;

function formatDay(time, todayDate) {
  const daysAgo = getDayNumber(todayDate) - getDayNumber(getLocalDate(time));
  return (
    RECENT_DAY_NAMES[daysAgo] ??
    dayjs(time).format(daysAgo < DAYS_PER_YEAR ? 'MMM D' : 'MMM D, YYYY')
  );
}

const SessionRow = ({session, todayDate, onPress}) => {
  const {name, icon, color} = TENSES[session.tense];
  const {verbsCorrect, verbsTotal} = session;
  const title = `${name} · ${formatDay(session.at, todayDate)}`;
  const score = verbsTotal === 0 ? '–' : `${verbsCorrect}/${verbsTotal}`;
  const scoreLabel =
    verbsTotal === 0 ? formatVerbScore(session) : `${score} verbs right`;
  const isPerfect = verbsTotal > 0 && verbsCorrect === verbsTotal;
  return (
    <ListItem
      title={title}
      subtitle={session.prompt}
      subtitleLineCount={1}
      // Without a label, the row is named by its own text.
      label={null}
      leading={<IconTile icon={icon} color={color} size={44} />}
      trailing={
        <Tag
          label={score}
          aria-label={scoreLabel}
          role="img"
          background={isPerfect ? 'successContainer' : 'surfaceVariant'}
          color={isPerfect ? 'success' : 'textPrimary'}
        />
      }
      onPress={() => onPress(session.id)}
    />
  );
};

export default memo(SessionRow);
