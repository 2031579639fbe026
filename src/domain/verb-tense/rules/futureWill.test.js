import {reannotate} from '../../../../test/verb-tense/annotations.js';

test.each([
  'tomorrow I {call>will call} the client',
  "tomorrow I {don't go>won't go}",
  'next week we {visited>will visit} the factory',
])('corrects an unscheduled future action: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});

test.each([
  'the course starts tomorrow',
  "I'm going to hire someone",
  "we're meeting them next week",
  'I have a call tomorrow',
])('leaves other ways to speak of the future: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});

test.each([
  'Will sent me the file.',
  'I asked if Will wanted it.',
  'she signed the will',
])('does not take a name or a noun for will: %s', expected => {
  expect(reannotate(expected, 'futureWill')).toBe(expected);
});
