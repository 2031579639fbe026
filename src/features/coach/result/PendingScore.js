import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '../../../components/EmptyState.js';
import {useAnnouncement} from '../../../components/useAnnouncement.js';
import {isSessionFailure} from '../../../domain/coachProblem.js';
import {useServices} from '../../../services/ServicesContext.js';
import {useIsOnline} from '../../../services/useIsOnline.js';
import {useStoreApi} from '../../../store/StoreContext.js';
import {spacing} from '../../../theme/index.js';
import ProblemNotice, {OFFLINE_PROBLEM} from '../ProblemNotice.js';
import TypingDots from '../TypingDots.js';
import {useCoachRequest} from '../useCoachRequest.js';

const STATES = {
  scoring: {
    icon: 'spell-check',
    color: 'cyan',
    title: 'Checking your English…',
    message: 'Your coach is reading the conversation.',
  },
  failed: {
    icon: 'cloud-off',
    color: 'coral',
    title: 'No score yet',
    message: 'Your conversation is saved. Asking again is free.',
  },
  exhausted: {
    icon: 'cloud-off',
    color: 'coral',
    title: 'We can’t score this conversation',
    message: 'You can start the case again. This deletes the conversation.',
    actionLabel: 'Start again',
  },
};

function getStateName(problem) {
  if (!problem || problem.kind === 'slow') {
    return 'scoring';
  }
  return problem.kind === 'sessionLimit' ? 'exhausted' : 'failed';
}

/** Requests the score of a session that has ended, and shows the request's progress. */
const PendingScore = ({coachCase}) => {
  const {id: caseId, mode} = coachCase;
  const {coachClient} = useServices();
  const store = useStoreApi();
  const isOnline = useIsOnline();
  const {problem: requestProblem, sendRequest} = useCoachRequest();
  const problem = isOnline ? requestProblem : OFFLINE_PROBLEM;
  const stateName = getStateName(problem);
  useAnnouncement(STATES[stateName].title);

  const requestScore = useCallback(() => {
    const {coachSessionsByCaseId, finishCoachSession} = store.getState();
    sendRequest(
      options =>
        coachClient.requestResult(coachSessionsByCaseId[caseId], options),
      {onResponse: result => finishCoachSession(caseId, result)},
    );
  }, [caseId, coachClient, sendRequest, store]);

  useFocusEffect(
    useCallback(() => {
      if (isOnline) {
        requestScore();
      }
    }, [isOnline, requestScore]),
  );

  if (stateName === 'exhausted') {
    return (
      <EmptyState
        {...STATES.exhausted}
        onAction={() => store.getState().replaceCoachSession(caseId)}
      />
    );
  }
  const isFailure = problem && isSessionFailure(problem);
  return (
    <View style={styles.status}>
      <EmptyState
        {...STATES[stateName]}
        actionLabel={isFailure ? 'Get my score' : undefined}
        onAction={requestScore}
      />
      {!problem && <TypingDots label="Scoring" style={styles.dots} />}
      {problem && !isFailure && (
        <ProblemNotice problem={problem} mode={mode} onRetry={requestScore} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  status: {paddingVertical: spacing.xl},
  dots: {alignSelf: 'center'},
});

export default PendingScore;
