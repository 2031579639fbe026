import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Footer from '../../../components/Footer.js';
import {
  getRemainingTurnCount,
  hasLearnerTurn,
} from '../../../domain/coachSession.js';
import {useIsOnline} from '../../../services/useIsOnline.js';
import {useAppStore} from '../../../store/StoreContext.js';
import ChatComposer from './ChatComposer.js';
import {isLearnerTurn} from './createChatController.js';

const ChatFooter = ({session, controller, onOpenResult}) => {
  const isOnline = useIsOnline();
  const setCoachDraft = useAppStore(state => state.setCoachDraft);

  if (session.endReason !== null && hasLearnerTurn(session)) {
    return (
      <Footer>
        <AppText variant="caption" isCentered>
          That was your last message.
        </AppText>
        <Button label="See my result" onPress={onOpenResult} />
      </Footer>
    );
  }

  return (
    <Footer>
      {getRemainingTurnCount(session.turns) > 0 && (
        <ChatComposer
          text={session.draftText}
          canSend={isOnline && isLearnerTurn(session)}
          onChangeText={text => setCoachDraft(session.caseId, text)}
          onSend={controller.sendDraft}
        />
      )}
    </Footer>
  );
};

export default ChatFooter;
