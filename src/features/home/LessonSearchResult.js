import {memo} from 'react';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import {getFields} from '../../course/index.js';
import {FIELD_APPEARANCES} from '../../theme/index.js';

const LessonSearchResult = ({lesson, isLocked, onPress}) => {
  const {title, level, fieldId, wordTexts} = lesson;
  const {name} = getFields().find(field => field.id === fieldId);
  const subtitle = `${name} · ${level}\n${wordTexts.join(', ')}`;
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}${isLocked ? ', Locked' : ''}`}
      leading={<IconTile {...FIELD_APPEARANCES[fieldId]} />}
      trailing={
        isLocked ? (
          <Icon icon="lock" color="textSecondary" size={20} />
        ) : undefined
      }
      onPress={() => onPress(lesson)}
    />
  );
};

export default memo(LessonSearchResult);
