import {
  endSpeech,
  enterText,
  hearSpeech,
  pressButton,
  pressControl,
} from '../support/pageActions.js';

import {setHandwritingSimulation} from '../support/penActions.js';

// This lesson has some of the longest texts of the course.
const LONG_LESSON = {lessonId: 'technology-c2-3', tier: 'pro'};

const EMAIL_TEXT =
  'Hi Ms. Novak,\nWe spend a lot on paper. Maybe we can save money and send our reports by email.\nThanks,\nAna';

const createScene = (name, stepIndex, prepare, query) => ({
  name: `lesson-${name}`,
  query: {scenario: 'midLesson', stepIndex, ...query},
  async prepare(page) {
    // The handwriting scenes cover a tablet with a stylus.
    await setHandwritingSimulation(page, {inputType: 'none'});
    await pressButton(page, /^(Start|Continue) lesson$/);
    await prepare?.(page);
  },
});

const checkText = (label, text) => async page => {
  await enterText(page, label, text);
  await pressButton(page, 'Check');
};

const checkWord = (text, synonym) => async page => {
  await enterText(page, 'Write the word', text);
  await checkText('Write a synonym', synonym)(page);
};

const checkOption = name => async page => {
  await pressControl(page, 'radio', name);
  await pressButton(page, 'Check');
};

const speak = (transcript, status) => async page => {
  await pressButton(page, 'Tap to speak');
  await hearSpeech(page, transcript);
  await endSpeech(page, status);
};

const copySentence = checkText(
  'Write the sentence',
  'we spend too much on taxis',
);

const finishCopyTries = tryCount => async page => {
  for (let tryIndex = 0; tryIndex < tryCount; tryIndex += 1) {
    await copySentence(page);
    await pressButton(page, 'Next try');
  }
};

async function finishLesson(page) {
  await checkText(/^To:/, EMAIL_TEXT)(page);
  await pressButton(page, 'Continue');
}

async function finishWithSkippedStep(page) {
  for (let stepCount = 0; stepCount < 5; stepCount += 1) {
    await pressButton(page, 'Previous step');
  }
  await pressButton(page, 'Repeat this step');
  for (let stepCount = 0; stepCount < 5; stepCount += 1) {
    await pressButton(page, 'Next step');
  }
  await finishLesson(page);
}

export const scenes = [
  createScene('word', 0),
  createScene('word-covered', 0, page =>
    enterText(page, 'Write the word', 'bud'),
  ),
  createScene('word-right', 0, checkWord('budget', 'funds')),
  createScene('word-wrong', 0, checkWord('budjet', 'funds')),
  createScene('word-longest', 1, undefined, {
    lessonId: 'design-c1-5',
    tier: 'pro',
  }),
  createScene('speak', 7),
  createScene('speak-listening', 7, async page => {
    await pressButton(page, 'Tap to speak');
    await hearSpeech(page, 'we need to');
  }),
  createScene('speak-right', 7, speak('we need to cut costs')),
  createScene('speak-almost', 7, speak('we need to cut coats')),
  createScene('speak-wrong', 7, speak('we need a cat')),
  createScene('speak-silent', 7, speak('')),
  createScene('speak-unavailable', 7, speak('', 'unavailable')),
  createScene('speak-denied', 7, page => pressButton(page, 'Tap to speak'), {
    permission: 'denied',
  }),
  createScene('copy', 6),
  createScene(
    'copy-wrong',
    6,
    checkText('Write the sentence', 'We spent to much on taxis'),
  ),
  createScene('copy-right', 6, copySentence),
  createScene('copy-faded', 6, finishCopyTries(1)),
  createScene('copy-no-guide', 6, finishCopyTries(3)),
  createScene('question', 10),
  createScene('question-listening', 10, async page => {
    await pressButton(page, 'Say your answer');
    await hearSpeech(page, 'we need to');
  }),
  createScene(
    'question-denied',
    10,
    page => pressButton(page, 'Say your answer'),
    {permission: 'denied'},
  ),
  createScene(
    'question-right',
    10,
    checkText('Your answer', 'We need to cut costs'),
  ),
  createScene(
    'question-wrong',
    11,
    checkText('Your answer', 'My team is nice'),
  ),
  createScene('context', 12, page => pressButton(page, /^Luis: Hi/)),
  createScene('context-email', 12, undefined, {lessonId: 'finance-a1-2'}),
  createScene('context-selected', 12, page =>
    pressControl(page, 'radio', '$100'),
  ),
  createScene('context-wrong', 12, checkOption('$300')),
  createScene('dialogue-right', 13, checkOption('Cheap chairs break.')),
  createScene('email', 14, page =>
    enterText(page, /^To:/, 'Hi Ms. Novak,\nWe spend a lot on paper.'),
  ),
  createScene('email-wrong', 14, checkText(/^To:/, 'Hi Ms. Novak,')),
  createScene('email-right', 14, checkText(/^To:/, EMAIL_TEXT)),
  createScene('summary', 14, finishLesson),
  createScene('summary-skipped', 14, finishWithSkippedStep),
  ...Object.entries({
    word: 1,
    speak: 5,
    question: 10,
    context: 12,
    dialogue: 13,
    email: 14,
  }).map(([name, stepIndex]) =>
    createScene(`long-${name}`, stepIndex, undefined, LONG_LESSON),
  ),
];
