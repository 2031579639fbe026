import LearningTimer from '../../components/LearningTimer.js';
import {getCoachCase} from '../../course/index.js';
import {canUseCoach} from '../../domain/access.js';
import {getReopenStatus} from '../../domain/coachSession.js';
import {useTier} from '../../store/useTier.js';
import CaseBrief from './brief/CaseBrief.js';
import CoachUpsell from './brief/CoachUpsell.js';
import SessionResult from './result/SessionResult.js';
import {useCoachSession} from './useCoachSession.js';

/** A lesson's bonus step: its Result once used, otherwise its brief or the upsell. */
const CaseBriefScreen = ({route}) => {
  const coachCase = getCoachCase(route.params.caseId);
  const session = useCoachSession(coachCase.id);
  const tier = useTier();

  if (['finished', 'unscored'].includes(getReopenStatus(session))) {
    return <SessionResult coachCase={coachCase} session={session} />;
  }
  if (!canUseCoach(tier)) {
    return <CoachUpsell coachCase={coachCase} />;
  }
  return (
    <LearningTimer>
      <CaseBrief
        coachCase={coachCase}
        session={session}
        wasCallSilent={route.params.wasCallSilent}
      />
    </LearningTimer>
  );
};

export default CaseBriefScreen;
