import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useKeepAwake} from 'expo-keep-awake';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import LearningTimer from '../../components/LearningTimer.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {ROUTES} from '../../config/routeNames.js';
import {getCoachCase} from '../../course/index.js';
import {isCallLive} from '../../domain/coachCall.js';
import {hasLearnerTurn} from '../../domain/coachSession.js';
import CallFooter from './call/CallFooter.js';
import CallHeader from './call/CallHeader.js';
import CallProblemNotice from './call/CallProblemNotice.js';
import CallStage from './call/CallStage.js';
import HangUpSheet from './call/HangUpSheet.js';
import {useCallController} from './call/useCallController.js';
import CaseSheet from './CaseSheet.js';
import LiveTranscript from './LiveTranscript.js';
import {useCoachSession} from './useCoachSession.js';

const NO_TURNS = [];

const KeepAwake = () => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

const CallView = ({navigation, caseId}) => {
  const coachCase = getCoachCase(caseId);
  const {controller, level} = useCallController(caseId);
  const call = useStore(controller.callStore);
  const session = useCoachSession(caseId);
  const isFocused = useIsFocused();
  // 'case', 'hangUp' or null
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const turns = session?.turns ?? NO_TURNS;
  const isLive = isCallLive(call);

  usePreventRemove(isLive, () => setSheetName('hangUp'));
  // Resetting sheetName keeps the sheet from reopening after Retry.
  if (sheetName === 'hangUp' && !isLive) {
    closeSheet();
  }

  const hasResult = session && hasLearnerTurn(session);
  const wasAnswered = call.usage !== null;
  useEffect(() => {
    if (call.phase !== 'ended' || !isFocused) {
      return;
    }
    if (hasResult) {
      navigation.replace(ROUTES.coachResult, {caseId});
    } else {
      navigation.replace(ROUTES.caseBrief, {
        caseId,
        wasCallSilent: wasAnswered,
      });
    }
  }, [call.phase, caseId, hasResult, isFocused, navigation, wasAnswered]);

  return (
    <ScreenFrame
      background="surfaceInverse"
      header={
        <CallHeader
          usage={call.usage}
          onOpenCase={() => setSheetName('case')}
        />
      }>
      {isFocused && <StatusBar style="light" />}
      {call.phase !== 'failed' && <KeepAwake />}
      <CallStage coachCase={coachCase} phase={call.phase} level={level} />
      <LiveTranscript
        turns={turns}
        characterName={coachCase.characterName}
        notice={
          call.problem && (
            <CallProblemNotice
              call={call}
              session={session}
              onRetry={controller.retryCall}
            />
          )
        }
        isInverse
      />
      <CallFooter call={call} controller={controller} />
      {sheetName === 'case' && (
        <CaseSheet coachCase={coachCase} turns={turns} onClose={closeSheet} />
      )}
      {sheetName === 'hangUp' && (
        <HangUpSheet onHangUp={controller.hangUpCall} onClose={closeSheet} />
      )}
    </ScreenFrame>
  );
};

const CoachCallScreen = ({navigation, route}) => (
  <LearningTimer>
    <CallView navigation={navigation} caseId={route.params.caseId} />
  </LearningTimer>
);

export default CoachCallScreen;
