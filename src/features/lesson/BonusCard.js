import {useNavigation} from '@react-navigation/native';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import ListItem from '../../components/ListItem.js';

import {ROUTES} from '../../config/routeNames.js';
import {getCoachCase} from '../../course/index.js';
import {canUseCoach} from '../../domain/access.js';
import {useTier} from '../../store/useTier.js';
import {COACH_MODE_ICONS} from '../../theme/index.js';

/** The way into the bonus step, whose screen is the Case brief. */
const BonusCard = ({lesson, isDone}) => {
  const navigation = useNavigation();
  const isUpsell = !canUseCoach(useTier()) && !isDone;
  const {
    id: caseId,
    mode,
    characterName,
    aiRole,
  } = getCoachCase(lesson.coachCaseId);
  const invitation = isUpsell
    ? 'Practice it live with Pro + AI'
    : `The AI coach plays your ${aiRole}`;
  return (
    <ListItem
      title={`Bonus: ${mode} with ${characterName}`}
      subtitle={isDone ? 'See your result' : invitation}
      leading={<IconTile icon={COACH_MODE_ICONS[mode]} color="accent" />}
      trailing={
        isUpsell ? (
          <Icon icon="lock" color="textSecondary" size={20} />
        ) : undefined
      }
      onPress={() => navigation.navigate(ROUTES.caseBrief, {caseId})}
    />
  );
};

export default BonusCard;
