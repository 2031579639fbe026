import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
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

function getCardState(lesson, record, isLocked) {
  if (isLocked) {
    return {
      stateLabel: 'Locked',
      tile: (
        <IconTile icon={Lock} color="surfaceMuted" iconColor="textSecondary" />
      ),
      trailing: <Tag label="Pro" color="textBody" />,
    };
  }
  if (record?.progress.state === 'finished') {
    const status = `Finished · ${formatPercent(getLessonAccuracy(lesson, record))}`;
    const hasBonus = record.progress.bonusState === 'pending';
    return {
      status,
      stateLabel: hasBonus ? `${status}, bonus waiting` : status,
      tile: <IconTile icon={Check} color="mint" />,
      trailing: hasBonus ? (
        <Tag
          label="Bonus"
          icon={COACH_MODE_ICONS[lesson.coachMode]}
          background="accent"
          color="onPrimary"
        />
      ) : undefined,
    };
  }
  if (record?.progress.state === 'inProgress') {
    const answerCount = getLessonAnswers(lesson, record).length;
    const status = `In progress · ${answerCount} of ${lesson.stepIds.length} steps`;
    return {status, stateLabel: status, tile: <IconTile icon={Play} />};
  }
  return {
    stateLabel: 'Available',
    tile: (
      <IconTile color="surfaceMuted">
        <AppText variant="subheading">{lesson.index}</AppText>
      </IconTile>
    ),
  };
}

const LessonCard = ({lesson, isLocked, onPress}) => {
  const record = useAppStore(state => state.lessonsById[lesson.id]);
  const {status, stateLabel, tile, trailing} = getCardState(
    lesson,
    record,
    isLocked,
  );
  return (
    <ListItem
      title={lesson.title}
      subtitle={status ?? lesson.wordTexts.join(', ')}
      label={`${lesson.title}, ${lesson.level}, ${stateLabel}`}
      subtitleLineCount={status ? undefined : 1}
      leading={tile}
      trailing={trailing}
      onPress={() => onPress(lesson)}
    />
  );
};

export default memo(LessonCard);
