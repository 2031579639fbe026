import {getRetryMessage} from './getRetryMessage.js';

const buildFailedCall = minutes => ({
  turns: [{role: 'ai', text: 'Hello.'}],
  retryCount: 0,
  secondsUsed: minutes * 60,
});

test('the first retry of a call within the refund limit is called free', () => {
  expect(getRetryMessage(buildFailedCall(15), 'call')).toContain('free');
});

test('the first retry of a longer call names the refund limit', () => {
  expect(getRetryMessage(buildFailedCall(20), 'call')).toContain(
    'up to 15 minutes',
  );
});
