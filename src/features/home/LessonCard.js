import {memo} from 'react';
import AppText from '../../components/AppText.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import Tag from '../../components/Tag.js';
import {
  getLessonAccuracy,
  getLessonAnswers,
} from '../../domain/lessonProgress.js';
import {formatPercent} from '../../domain/text/formatText.js';
import {useAppStore} from '../../store/StoreContext.js';
import {COACH_MODE_ICONS} from '../../theme/index.js';

/** Returns what a card shows; stateName is for the states that only an icon tells apart. */
function getCardContent(lesson, record, isLocked) {
  const wordList = lesson.wordTexts.join(', ');
  if (isLocked) {
    return {
      subtitle: wordList,
      stateName: 'Locked',
      tile: {icon: 'lock', color: 'surfaceMuted', iconColor: 'textSecondary'},
      tag: {label: 'Pro', color: 'textBody'},
    };
  }
  if (record?.progress.state === 'finished') {
    const bonusTag = {
      label: 'Bonus',
      icon: COACH_MODE_ICONS[lesson.coachMode],
      background: 'accent',
      color: 'onPrimary',
    };
    return {
      subtitle: `Finished · ${formatPercent(getLessonAccuracy(lesson, record))}`,
      tile: {icon: 'check', color: 'mint'},
      tag: record.progress.bonusState === 'pending' ? bonusTag : undefined,
    };
  }
  if (record?.progress.state === 'inProgress') {
    const answerCount = getLessonAnswers(lesson, record).length;
    return {
      subtitle: `In progress · ${answerCount} of ${lesson.stepIds.length} steps`,
      tile: {icon: 'play'},
    };
  }
  return {
    number: lesson.index,
    subtitle: wordList,
    stateName: 'Available',
    tile: {color: 'surfaceMuted'},
  };
}

const LessonCard = ({lesson, isLocked, onPress}) => {
  const record = useAppStore(state => state.lessonsById[lesson.id]);
  const {number, subtitle, stateName, tile, tag} = getCardContent(
    lesson,
    record,
    isLocked,
  );
  // The visible text comes first, in order, so that voice control finds the card.
  const labelParts = [
    number,
    lesson.title,
    subtitle,
    tag?.label,
    lesson.level,
    stateName,
  ];
  return (
    <ListItem
      title={lesson.title}
      subtitle={subtitle}
      subtitleLineCount={stateName ? 1 : undefined}
      label={labelParts.filter(Boolean).join(', ')}
      leading={
        <IconTile {...tile}>
          <AppText variant="subheading">{number}</AppText>
        </IconTile>
      }
      trailing={tag && <Tag {...tag} />}
      onPress={() => onPress(lesson)}
    />
  );
};

export default memo(LessonCard);
