import {useNavigation} from '@react-navigation/native';
import BottomSheet from '../../components/BottomSheet.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';
import {ROUTES} from '../../config/routeNames.js';
import {useAppStore} from '../../store/StoreContext.js';
import {COACH_MODE_ICONS} from '../../theme/index.js';

const FinishedLessonMenu = ({lesson, onClose}) => {
  const navigation = useNavigation();
  const isBonusDone = useAppStore(
    state => state.lessonsById[lesson.id].progress.bonusState === 'done',
  );

  const openRoute = (routeName, params) => {
    onClose();
    navigation.navigate(routeName, params);
  };

  return (
    <BottomSheet title={lesson.title} onClose={onClose}>
      <ListItem
        title="Review"
        subtitle="See the steps and your answers"
        background="surfaceVariant"
        leading={<IconTile icon="book-open" />}
        onPress={() => openRoute(ROUTES.lesson, {lessonId: lesson.id})}
      />
      <ListItem
        title={isBonusDone ? 'See bonus result' : 'Do bonus'}
        subtitle={`A ${lesson.coachMode} with your AI coach`}
        background="surfaceVariant"
        leading={
          <IconTile icon={COACH_MODE_ICONS[lesson.coachMode]} color="accent" />
        }
        onPress={() =>
          openRoute(ROUTES.caseBrief, {caseId: lesson.coachCaseId})
        }
      />
    </BottomSheet>
  );
};

export default FinishedLessonMenu;
