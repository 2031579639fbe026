import {getRetryMessage} from '../getRetryMessage.js';
import ProblemNotice, {OFFLINE_PROBLEM} from '../ProblemNotice.js';

const ChatProblemNotice = ({session, problem, isOnline, onRetry}) => {
  if (!isOnline) {
    return <ProblemNotice problem={OFFLINE_PROBLEM} />;
  }
  const retryProps = session.state === 'failed' && {
    message: getRetryMessage(session, 'chat'),
  };
  return (
    <ProblemNotice
      problem={problem}
      mode="chat"
      onRetry={onRetry}
      {...retryProps}
    />
  );
};

export default ChatProblemNotice;
