import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {MAX_CHAT_TURN_COUNT} from '../../../../protocol/limits.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import KeyPhraseList from '../../../components/KeyPhraseList.js';
import Notice from '../../../components/Notice.js';
import {useStopOnLeave} from '../../../components/useStopOnLeave.js';
import {ROUTES} from '../../../config/routeNames.js';
import {getRemainingAllowance} from '../../../domain/coachAllowance.js';
import {getReopenStatus, hasLearnerTurn} from '../../../domain/coachSession.js';
import {useServices} from '../../../services/ServicesContext.js';
import {useStoreApi} from '../../../store/StoreContext.js';
import {COACH_MODE_ICONS} from '../../../theme/index.js';
import AllowanceTag from '../AllowanceTag.js';
import {getRetryMessage} from '../getRetryMessage.js';
import ProblemNotice from '../ProblemNotice.js';
import BriefLayout from './BriefLayout.js';
import ConsentSheet from './ConsentSheet.js';
import {useCoachUsage} from './useCoachUsage.js';
import {useMicrophonePermission} from './useMicrophonePermission.js';

const SESSION_ROUTES = {chat: ROUTES.coachChat, call: ROUTES.coachCall};
const START_LABELS = {
  briefed: 'Start',
  paused: 'Continue',
  failed: 'Try again',
};
const MICROPHONE_PROBLEM = {kind: 'microphoneDenied'};
const SILENT_CALL_NOTICE = {
  title: 'No score this time',
  message: 'We didn’t hear you in that call. You can start again.',
};

function getStartHint({mode, characterName}) {
  return mode === 'chat'
    ? `You can send up to ${MAX_CHAT_TURN_COUNT} messages.`
    : `Your minutes start when ${characterName} answers.`;
}

function getStatusNotice(session, mode, wasCallSilent) {
  const status = getReopenStatus(session);
  if (status === 'paused') {
    return {
      icon: 'clock',
      title: `Your ${mode} is paused`,
      message: 'Your conversation is saved.',
    };
  }
  if (status === 'failed') {
    return {
      title: `Your ${mode} stopped`,
      message: getRetryMessage(session, mode),
    };
  }
  return wasCallSilent ? SILENT_CALL_NOTICE : null;
}

/** The brief of a case that is briefed, paused or failed. */
const CaseBrief = ({coachCase, session, wasCallSilent}) => {
  const {id: caseId, mode} = coachCase;
  const navigation = useNavigation();
  const store = useStoreApi();
  const {usage, problem: usageProblem, fetchUsage} = useCoachUsage();
  const microphone = useMicrophonePermission();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  useStopOnLeave(useServices().audioPlayer.stop);

  const status = getReopenStatus(session);
  const statusNotice = getStatusNotice(session, mode, wasCallSilent);
  const remainingCount = usage && getRemainingAllowance(usage, mode);
  // A stored session may be paid for already or get a refund, so the server decides.
  const limitProblem =
    !session && remainingCount === 0
      ? {kind: 'cycleLimit', nextCycleStart: usage.nextCycleStart}
      : null;
  const blockingProblem = usageProblem ?? limitProblem;
  const problem =
    blockingProblem ?? (microphone.isDenied ? MICROPHONE_PROBLEM : null);
  // An unsent message is sent or deleted in the chat first.
  const canEnd =
    status !== 'briefed' &&
    hasLearnerTurn(session) &&
    session.draftText.trim() === '';

  async function openSession() {
    const isAllowed = mode === 'chat' || (await microphone.requestPermission());
    if (isAllowed && navigation.isFocused()) {
      navigation.replace(SESSION_ROUTES[mode], {caseId});
    }
  }

  function handleStart() {
    const {consentedProviderName} = store.getState().settings;
    if (consentedProviderName === usage.providerName) {
      openSession();
    } else {
      setIsConsentOpen(true);
    }
  }

  function handleAgree() {
    store.getState().setConsentedProvider(usage.providerName);
    setIsConsentOpen(false);
    openSession();
  }

  function endSession() {
    store.getState().endCoachSession(caseId);
    navigation.replace(ROUTES.coachResult, {caseId});
  }

  return (
    <BriefLayout
      coachCase={coachCase}
      turns={session?.turns}
      tag={usage && <AllowanceTag mode={mode} count={remainingCount} />}
      lead={statusNotice && <Notice {...statusNotice} />}
      notice={
        problem && (
          <ProblemNotice problem={problem} mode={mode} onRetry={fetchUsage} />
        )
      }
      footnote={
        <>
          {!problem && !canEnd && (
            <AppText variant="caption" isCentered>
              {getStartHint(coachCase)}
            </AppText>
          )}
          {!blockingProblem && canEnd && (
            <Button
              label="End and get my score"
              variant="link"
              onPress={endSession}
            />
          )}
        </>
      }
      action={
        <Button
          label={START_LABELS[status]}
          icon={COACH_MODE_ICONS[mode]}
          isDisabled={blockingProblem !== null}
          isLoading={!usage && !blockingProblem}
          onPress={handleStart}
        />
      }>
      <Card>
        <AppText variant="subheading" role="heading">
          Useful phrases
        </AppText>
        <KeyPhraseList keyPhrases={coachCase.keyPhrases} />
      </Card>
      {isConsentOpen && (
        <ConsentSheet
          providerName={usage.providerName}
          onAgree={handleAgree}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </BriefLayout>
  );
};

export default CaseBrief;
