import {useCallback, useMemo, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {MAX_CHAT_TURN_COUNT} from '../../../protocol/limits.js';
import ChatBubble from '../../components/ChatBubble.js';
import LearningTimer from '../../components/LearningTimer.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';
import {useStopOnLeave} from '../../components/useStopOnLeave.js';
import {ROUTES} from '../../config/routeNames.js';
import {getCoachCase} from '../../course/index.js';
import {getLearnerTurns, hasLearnerTurn} from '../../domain/coachSession.js';
import {useServices} from '../../services/ServicesContext.js';
import {useIsOnline} from '../../services/useIsOnline.js';
import CaseSheet from './CaseSheet.js';
import ChatFooter from './chat/ChatFooter.js';
import ChatHeader from './chat/ChatHeader.js';
import ChatIntro from './chat/ChatIntro.js';
import ChatProblemNotice from './chat/ChatProblemNotice.js';
import {isLearnerTurn} from './chat/createChatController.js';
import UnsentMessageSheet from './chat/UnsentMessageSheet.js';
import {useChatController} from './chat/useChatController.js';
import LiveTranscript from './LiveTranscript.js';
import ReportSheet from './ReportSheet.js';
import TypingDots from './TypingDots.js';
import {useCoachSession} from './useCoachSession.js';

function getStatusText(session, {isPending, problem}) {
  if (session.endReason !== null && !hasLearnerTurn(session)) {
    return 'Ending…';
  }
  if (session.turns.length === 0) {
    return problem && !isPending ? 'Not connected' : 'connecting…';
  }
  const turnNumber =
    getLearnerTurns(session.turns).length + (isLearnerTurn(session) ? 1 : 0);
  return `Turn ${Math.max(1, turnNumber)} of ${MAX_CHAT_TURN_COUNT}`;
}

const ChatView = ({navigation, session, controller}) => {
  const {caseId, turns, draftText, endReason} = session;
  const coachCase = getCoachCase(caseId);
  const {characterName} = coachCase;
  const {bottom} = useSafeAreaInsets();
  const status = useStore(controller.statusStore);
  const isOnline = useIsOnline();
  // {name: 'case' | 'unsentMessage' | 'report', text?}
  const [sheet, setSheet] = useState(null);
  const lastTurn = turns.at(-1);
  useAnnouncement(
    lastTurn?.role === 'ai' ? `${characterName}: ${lastTurn.text}` : null,
  );
  useStopOnLeave(useServices().audioPlayer.stop);

  // Stable elements keep the transcript from rendering on each keystroke.
  const intro = useMemo(() => <ChatIntro coachCase={coachCase} />, [coachCase]);
  const isTyping = status.isPending && endReason === null;
  const typingLabel = `${characterName} is ${lastTurn ? 'typing' : 'connecting'}`;
  const typingBubble = useMemo(
    () => (
      <ChatBubble>
        <TypingDots label={typingLabel} />
      </ChatBubble>
    ),
    [typingLabel],
  );

  const hasProblem = endReason === null && (!isOnline || status.problem);
  const notice = hasProblem ? (
    <ChatProblemNotice
      session={session}
      problem={status.problem}
      isOnline={isOnline}
      onRetry={controller.retryRequest}
    />
  ) : null;

  const openSheet = useCallback(nextSheet => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }, []);
  const openReport = useCallback(
    text => openSheet({name: 'report', text}),
    [openSheet],
  );
  const closeSheet = () => setSheet(null);

  const openRoute = routeName =>
    navigation.isFocused() && navigation.replace(routeName, {caseId});

  function endChat() {
    closeSheet();
    controller.endChat(({hasResult}) =>
      openRoute(hasResult ? ROUTES.coachResult : ROUTES.caseBrief),
    );
  }

  function handleEnd() {
    if (lastTurn && draftText.trim() !== '') {
      openSheet({name: 'unsentMessage'});
    } else {
      endChat();
    }
  }

  return (
    <ScreenFrame
      header={
        <ChatHeader
          coachCase={coachCase}
          turns={turns}
          statusText={getStatusText(session, status)}
          onOpenCase={() => openSheet({name: 'case'})}
          onEnd={endReason === null ? handleEnd : undefined}
        />
      }>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.body}>
        <LiveTranscript
          turns={turns}
          characterName={characterName}
          header={intro}
          typingBubble={isTyping ? typingBubble : null}
          notice={notice}
          onReport={openReport}
        />
        <ChatFooter
          session={session}
          controller={controller}
          onOpenResult={() => openRoute(ROUTES.coachResult)}
        />
      </KeyboardAvoidingView>
      {sheet?.name === 'case' && (
        <CaseSheet coachCase={coachCase} turns={turns} onClose={closeSheet} />
      )}
      {sheet?.name === 'report' && (
        <ReportSheet session={session} text={sheet.text} onClose={closeSheet} />
      )}
      {sheet?.name === 'unsentMessage' && (
        <UnsentMessageSheet
          text={draftText.trim()}
          onSendAndEnd={endChat}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
};

const CoachChatScreen = ({navigation, route}) => {
  const {caseId} = route.params;
  const controller = useChatController(caseId);
  const session = useCoachSession(caseId);
  return (
    <LearningTimer>
      {session && (
        <ChatView
          navigation={navigation}
          session={session}
          controller={controller}
        />
      )}
    </LearningTimer>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1},
});

export default CoachChatScreen;
