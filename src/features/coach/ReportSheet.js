import {useState} from 'react';
import AppText from '../../components/AppText.js';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import ChatBubble from '../../components/ChatBubble.js';
import Notice from '../../components/Notice.js';
import {useServices} from '../../services/ServicesContext.js';
import {useCoachRequest} from './useCoachRequest.js';

const ReportSheet = ({session, text, onClose}) => {
  const {coachClient} = useServices();
  const {isPending, problem, sendRequest} = useCoachRequest();
  const [isSent, setIsSent] = useState(false);
  const hasFailed = problem && !isPending;

  const sendReport = () =>
    sendRequest(options => coachClient.reportMessage(session, text, options), {
      onResponse: () => setIsSent(true),
    });

  return (
    <BottomSheet title="Report this message" onClose={onClose}>
      <ChatBubble text={text} background="surfaceVariant" />
      {isSent ? (
        <>
          <Notice
            tone="success"
            icon="check"
            title="Thanks. We got your report."
          />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          {hasFailed ? (
            <Notice
              tone="error"
              icon="triangle-alert"
              title="The report was not sent"
              message="Please try again later."
            />
          ) : (
            <AppText>
              Is it rude, unsafe or wrong? We get only this message, not your
              other messages.
            </AppText>
          )}
          <Button
            label="Send report"
            isLoading={isPending}
            onPress={sendReport}
          />
        </>
      )}
    </BottomSheet>
  );
};

export default ReportSheet;
