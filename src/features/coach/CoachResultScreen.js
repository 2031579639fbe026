import {useEffect} from 'react';
import ScreenFrame from '../../components/ScreenFrame.js';
import {ROUTES} from '../../config/routeNames.js';
import {getCoachCase} from '../../course/index.js';
import {getReopenStatus} from '../../domain/coachSession.js';
import SessionResult from './result/SessionResult.js';
import {useCoachSession} from './useCoachSession.js';

/** Follows a chat or a call. One without a learner turn returns to its brief. */
const CoachResultScreen = ({navigation, route}) => {
  const {caseId} = route.params;
  const session = useCoachSession(caseId);
  const isUnused = getReopenStatus(session) === 'briefed';

  useEffect(() => {
    if (isUnused) {
      navigation.replace(ROUTES.caseBrief, {caseId});
    }
  }, [caseId, isUnused, navigation]);

  return isUnused ? (
    <ScreenFrame />
  ) : (
    <SessionResult coachCase={getCoachCase(caseId)} session={session} isNew />
  );
};

export default CoachResultScreen;
