import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import lesson from '../../content/lessons/finance/a1-1.json' with {type: 'json'};
import {
  endSpeech,
  enterText,
  hearSpeech,
  pressButton,
  pressControl,
} from './support/pageActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

const previewBrowser = await startPreviewBrowser();
after(() => previewBrowser.close());

/** Runs in the page: collects the address of each clip that plays to its end. */
function recordEndedClips() {
  const {play} = globalThis.HTMLMediaElement.prototype;
  globalThis.endedClipUrls = [];
  globalThis.HTMLMediaElement.prototype.play = function (...parameters) {
    this.addEventListener('ended', () =>
      globalThis.endedClipUrls.push(this.src),
    );
    return play.apply(this, parameters);
  };
}

async function checkAndContinue(page, continueLabel = 'Continue') {
  await pressButton(page, 'Check');
  await pressButton(page, continueLabel);
}

async function answerWordIntros(page) {
  for (const [wordIndex, {text, synonym}] of lesson.words.entries()) {
    await page.waitForFunction(
      clipCount => globalThis.endedClipUrls.length === clipCount,
      wordIndex + 1,
    );
    await enterText(page, 'Write the word', text);
    await enterText(page, 'Write a synonym', synonym);
    await checkAndContinue(page);
  }
}

async function answerSpeakStep(page, sentence) {
  await pressButton(page, 'Tap to speak');
  await hearSpeech(page, sentence.toLowerCase());
  await endSpeech(page);
  await pressButton(page, 'Continue');
}

async function answerCopyStep(page, sentence) {
  for (const continueLabel of [
    'Next try',
    'Next try',
    'Next try',
    'Continue',
  ]) {
    await enterText(page, 'Write the sentence', sentence);
    await checkAndContinue(page, continueLabel);
  }
}

async function answerSentenceSteps(page) {
  const [budget, cost, spend, save, cheap] = lesson.words.map(
    word => word.exampleSentence,
  );
  await answerSpeakStep(page, budget);
  await answerCopyStep(page, spend);
  await answerSpeakStep(page, cost);
  await answerCopyStep(page, cheap);
  await answerSpeakStep(page, save);
}

async function answerQuiz(page, questions) {
  for (const question of questions) {
    const option = question.options[question.answerIndex];
    await pressControl(page, 'radio', option.text ?? option);
    await checkAndContinue(
      page,
      question === questions.at(-1) ? 'Continue' : 'Next question',
    );
  }
}

test('a new learner plays "Talk about a budget" from onboarding to the Summary', async () => {
  const {page, consoleErrors} = await previewBrowser.openPage({
    query: {network: 'offline'},
  });
  await page.evaluate(recordEndedClips);

  await pressControl(page, 'radio', 'Finance');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start learning');
  await pressButton(page, /Talk about a budget, /);
  await answerWordIntros(page);
  await answerSentenceSteps(page);
  for (const {modelAnswer} of lesson.questions) {
    await enterText(page, 'Your answer', modelAnswer);
    await checkAndContinue(page);
  }
  await answerQuiz(page, [lesson.context.question]);
  await answerQuiz(page, [
    ...lesson.dialogue.questions,
    lesson.dialogue.toneQuestion,
  ]);
  await enterText(page, /^To:/, lesson.email.modelAnswer.join('\n'));
  await checkAndContinue(page);

  await page.getByText('Lesson finished!').waitFor();
  await page.getByLabel('100% accuracy').waitFor();
  assert.match(
    await page.evaluate(() => globalThis.endedClipUrls[0]),
    /budget.*\.mp3/,
  );
  assert.deepEqual(consoleErrors, []);
});

test('a reload resumes the lesson with its draft', async () => {
  const {page} = await previewBrowser.openPage({
    query: {scenario: 'midLesson', stepIndex: 2},
  });
  await pressButton(page, 'Continue lesson');
  await enterText(page, 'Write the word', 'spe');

  await page.reload();
  await pressButton(page, 'Continue lesson');

  assert.equal(await page.getByLabel('Write the word').inputValue(), 'spe');
});
