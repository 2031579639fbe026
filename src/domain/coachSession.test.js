import fc from 'fast-check';
import {
  addTurn,
  createSession,
  failSession,
  finishSession,
  getReopenStatus,
  getUsedWords,
  pauseSession,
  startSession,
  submitDraft,
} from './coachSession.js';

const TIME = '2027-03-01T09:00:00.000Z';

const addAiTurn = (session, text = 'Hello.') =>
  addTurn(session, {role: 'ai', text, at: TIME});
const addLearnerTurn = session =>
  addTurn(session, {role: 'user', text: 'Hi.', at: TIME});
const endSession = session => ({...session, endReason: 'hangUp'});
const scoreSession = session =>
  finishSession(session, {score: 0, corrections: [], goalReached: false}, TIME);
const applyActions = actions =>
  actions.reduce(
    (session, action) => action(session),
    createSession('id', 'caseId'),
  );

test.each([
  ['briefed', 'before the start', []],
  [
    'briefed',
    'when left before the first message',
    [startSession, pauseSession],
  ],
  [
    'briefed',
    'when ended without a learner turn',
    [startSession, addAiTurn, endSession],
  ],
  ['paused', 'when left', [startSession, addAiTurn, pauseSession]],
  ['failed', 'after a kill', [startSession, addAiTurn]],
  [
    'failed',
    'when left after a failure',
    [startSession, addAiTurn, failSession, pauseSession],
  ],
  [
    'unscored',
    'when ended',
    [startSession, addLearnerTurn, endSession, pauseSession],
  ],
  [
    'finished',
    'with a score of 0',
    [startSession, addLearnerTurn, endSession, scoreSession],
  ],
])('a session reopens as %s %s', (expectedStatus, _, actions) => {
  expect(getReopenStatus(applyActions(actions))).toBe(expectedStatus);
});

test.each([
  [0, 'a pause', [startSession, addAiTurn, pauseSession]],
  [0, 'a failure before the first message', [startSession, failSession]],
  [1, 'a failure', [startSession, addAiTurn, failSession]],
  [
    2,
    'two failures',
    [startSession, addAiTurn, failSession, startSession, failSession],
  ],
])('retryCount is %i when resumed after %s', (expectedCount, _, actions) => {
  expect(applyActions([...actions, startSession]).retryCount).toBe(
    expectedCount,
  );
});

test('an unused session starts again with its id and without its turns', () => {
  const session = applyActions([
    startSession,
    addAiTurn,
    endSession,
    startSession,
  ]);

  expect(session).toMatchObject({id: 'id', turns: [], endReason: null});
});

test('the segments of a reply join into one turn', () => {
  const session = addAiTurn(applyActions([addAiTurn]), 'How are you?');

  expect(session.turns.map(turn => turn.text)).toEqual(['Hello. How are you?']);
});

test('only the learner’s turns count toward the used words', () => {
  const turns = [
    {role: 'ai', text: 'What is the budget?'},
    {role: 'user', text: 'We SPENT it.'},
  ];

  expect(getUsedWords(turns, ['budget', 'spend'])).toEqual(['spend']);
});

test('no action sequence loses a typed message', () => {
  const action = fc.constantFrom(
    startSession,
    pauseSession,
    failSession,
    endSession,
    session => addAiTurn(session),
    session => submitDraft(session, TIME),
  );
  const typeMessage = session => ({...session, draftText: 'My message'});

  fc.assert(
    fc.property(fc.array(action), actions => {
      const {draftText, turns} = applyActions([
        startSession,
        typeMessage,
        ...actions,
      ]);
      expect([draftText, ...turns.map(turn => turn.text)]).toContain(
        'My message',
      );
    }),
    {seed: 5},
  );
});
