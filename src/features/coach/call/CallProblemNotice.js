import {useIsOnline} from '../../../services/useIsOnline.js';
import {getRetryMessage} from '../getRetryMessage.js';
import ProblemNotice, {OFFLINE_PROBLEM} from '../ProblemNotice.js';

/** Explains call.problem. A failed call has its Retry in CallFooter. */
const CallProblemNotice = ({call, session, onRetry}) => {
  const isOnline = useIsOnline();
  if (call.phase !== 'failed') {
    return <ProblemNotice problem={call.problem} onRetry={onRetry} />;
  }
  const retryProps = session.state === 'failed' && {
    message: getRetryMessage(session, 'call'),
  };
  return (
    <ProblemNotice
      problem={isOnline ? call.problem : OFFLINE_PROBLEM}
      mode="call"
      {...retryProps}
    />
  );
};

export default CallProblemNotice;
