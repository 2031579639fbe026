import {View} from 'react-native';
import BottomSheet from '../../components/BottomSheet.js';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import {getFields, getLessons} from '../../course/index.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useTier} from '../../store/useTier.js';
import {
  FIELD_APPEARANCES,
  MAX_FIELD_NAME_FONT_SCALE,
} from '../../theme/index.js';

const FieldSheet = ({onClose}) => {
  const tier = useTier();
  const {currentFieldId, freeFieldId} = useAppStore(state => state.settings);
  const lessonsById = useAppStore(state => state.lessonsById);
  const setCurrentField = useAppStore(state => state.setCurrentField);

  const getSubtitle = fieldId => {
    if (tier === 'free') {
      return fieldId === freeFieldId ? 'Level A1 is free' : 'With Pro';
    }
    const lessons = getLessons(fieldId);
    const finishedLessons = lessons.filter(
      ({id}) => lessonsById[id]?.progress.state === 'finished',
    );
    return `${finishedLessons.length} of ${lessons.length} lessons finished`;
  };

  return (
    <BottomSheet title="Choose a field" onClose={onClose}>
      <View role="radiogroup" aria-label="Field">
        {getFields().map(({id, name}) => (
          <ListItem
            key={id}
            role="radio"
            aria-checked={id === currentFieldId}
            title={name}
            titleMaxFontScale={MAX_FIELD_NAME_FONT_SCALE}
            subtitle={getSubtitle(id)}
            background={id === currentFieldId ? 'surfaceVariant' : 'surface'}
            leading={<IconTile {...FIELD_APPEARANCES[id]} size={44} />}
            trailing={
              id === currentFieldId && <Icon icon="check" color="link" />
            }
            onPress={() => {
              setCurrentField(id);
              onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default FieldSheet;
