import {getLearnerTurns} from '../../server/conversation/turns.js';
import {createModelError} from '../../server/models/modelRequests.js';
import {COMPLETION_PATH} from '../../server/models/streamCompletion.js';

const SCORE = 82;

const REPLY_TEMPLATES = [
  word => `I see. Can you tell me more, and use the word "${word}"?`,
  word => `Thanks, that helps. What do you mean by "${word}" here?`,
  () => 'Okay. What do you think we should do next?',
  () => 'That sounds like a good plan. Is there anything else I should know?',
];

// The server keeps only those whose original is in a learner turn.
const CORRECTIONS = [
  {
    original: 'We need save money',
    corrected: 'We need to save money',
    note: 'Use "to" between "need" and a verb.',
  },
  {
    original: 'I want discuss about the plan',
    corrected: 'I want to discuss the plan',
    note: 'Use "to" after "want", and no "about" after "discuss".',
  },
  {
    original: 'It depend of the team',
    corrected: 'It depends on the team',
    note: 'Add -s after "it", and say "depend on".',
  },
  {
    original: 'I am agree',
    corrected: 'I agree',
    note: '"Agree" is a verb, so it needs no "am".',
  },
  {
    original: 'too much expensive',
    corrected: 'too expensive',
    note: 'Use "too" alone before an adjective.',
  },
];

const POLITE_PATTERN = /\b(please|thanks?)\b/i;

// Gives any conversation a correction, and a polite one the empty state.
function createPolitenessCorrections(learnerTurns) {
  if (learnerTurns.some(turn => POLITE_PATTERN.test(turn.text))) {
    return [];
  }
  const {text} = learnerTurns[0];
  return [
    {
      original: text,
      corrected: `Thanks for asking. ${text}`,
      note: 'A short thank-you makes your answer sound warmer.',
    },
  ];
}

export class ScriptedCoachModel {
  #isEvaluationFailing;

  providerName = 'Scripted Coach';

  /** `isEvaluationFailing` receives the session id. */
  constructor({isEvaluationFailing = () => false} = {}) {
    this.#isEvaluationFailing = isEvaluationFailing;
  }

  async *streamReply({coachCase, turns}) {
    const turnIndex = getLearnerTurns(turns).length - 1;
    const {targetWords} = coachCase;
    const createReply = REPLY_TEMPLATES[turnIndex % REPLY_TEMPLATES.length];
    yield createReply(targetWords[turnIndex % targetWords.length]);
  }

  async evaluateConversation({turns}, {sessionId}) {
    if (this.#isEvaluationFailing(sessionId)) {
      throw createModelError(COMPLETION_PATH, 'failed by simulation');
    }
    return {
      score: SCORE,
      corrections: [
        ...CORRECTIONS,
        ...createPolitenessCorrections(getLearnerTurns(turns)),
      ],
      goalReached: true,
    };
  }
}
