import {createTestProject, LESSON_FILE} from '../fixtures/testProject.js';

let project;

beforeEach(async () => {
  project = createTestProject();
  await project.build();
});

afterEach(() => project.dispose());

const matchFinding = (file, key, message) => ({file, key, message: expect.stringContaining(message)});

test('a built, valid lesson has no finding', () => {
  expect(project.check()).toEqual([]);
});

test.each([
  ['an answer index out of range', lesson => (lesson.context.question.answerIndex = 3), 'context.question.answerIndex', 'Too big'],
  ['an unknown key', lesson => (lesson.email.subject = 'Paper'), 'email', 'subject'],
  ['a synonym that is not accepted', lesson => (lesson.words[0].synonym = 'wallet'), 'words[0].synonym', 'acceptedSynonyms'],
  ['an unspeakable symbol', lesson => (lesson.dialogue.lines[1].text = 'Buy and/or rent.'), 'dialogue.lines[1].text', 'Spoken text'],
  ['a speaker that does not exist', lesson => (lesson.context.lines[0].speakerIndex = 2), 'context.lines[0].speakerIndex', 'Too big'],
  ['a word missing from its example', lesson => (lesson.words[0].exampleSentence = 'Our plan for the trip is small.'), 'words[0].exampleSentence', 'does not contain "budget"'],
  ['a word missing from the context and dialogue', lesson => (lesson.context.lines[1].text = 'Oh no. That is a lot.'), 'words[1].text', 'neither the context nor the dialogue'],
  ['a circular definition', lesson => (lesson.words[2].definition = 'Spending money.'), 'words[2].definition', 'defined word'],
  ['a short speak sentence', lesson => (lesson.words[0].exampleSentence = 'Our budget is small.'), 'words[0].exampleSentence', 'at least 5'],
  ['a long fading-copy sentence', lesson => (lesson.words[2].exampleSentence = 'We spend far too much on taxis to and from the airport.'), 'words[2].exampleSentence', 'at most 10'],
  ['a failing model answer', lesson => (lesson.questions[0].modelAnswer = 'We must find a cheaper hotel.'), 'questions[0].modelAnswer', 'rejects'],
  ['a failing accepted example', lesson => (lesson.questions[0].acceptedExamples[1] = 'Ask for a discount'), 'questions[0].acceptedExamples[1]', 'rejects'],
  ['a passing rejected example', lesson => (lesson.questions[0].rejectedExamples[0] = 'We need to go home'), 'questions[0].rejectedExamples[0]', 'accepts'],
  ['a model email that is too short', lesson => (lesson.email.minWordCount = 500), 'email.modelAnswer', 'not met'],
  ['an accepted email without a greeting', lesson => (lesson.email.acceptedExamples = [lesson.email.modelAnswer.slice(1).join('\n')]), 'email.acceptedExamples[0]', 'greeting'],
])('names the file and key of %s', (_, mutateLesson, key, message) => {
  project.editLesson(mutateLesson);

  expect(project.check({isTextOnly: true})).toEqual([matchFinding(LESSON_FILE, key, message)]);
});

test('reports a file that is not JSON', () => {
  project.writeFile(LESSON_FILE, '{');

  expect(project.check()).toEqual([matchFinding(LESSON_FILE, undefined, 'invalid JSON')]);
});

test('reports a lesson file outside the course layout', () => {
  project.writeFile('content/lessons/finance/a1-6.json', '{}');

  expect(project.check({isTextOnly: true, idPrefixes: []})).toEqual([
    matchFinding('content/lessons/finance/a1-6.json', undefined, 'expected the path'),
  ]);
});

test('reports a missing lesson', () => {
  expect(project.check({idPrefixes: ['finance-a1-2']})).toEqual([
    {file: 'content/lessons/finance/a1-2.json', message: 'missing lesson'},
  ]);
});

test.each(['title', 'words[0].text'])('reports a %s that another field repeats', key => {
  project.writeJson('content/lessons/design/a1-1.json', project.readJson(LESSON_FILE));

  expect(project.check({isTextOnly: true})).toContainEqual(matchFinding(LESSON_FILE, key, 'content/lessons/design/a1-1.json'));
});

test('reports the clip of an edited line as stale', () => {
  project.editLesson(lesson => (lesson.keyPhrases[1].text = 'That is too much.'));

  expect(project.check()).toEqual([matchFinding(LESSON_FILE, 'keyPhrases[1].text', 'stale clip')]);
});

test('reports a clip as stale after its pronunciation changes', () => {
  project.writeJson('content/lexicon/names.json', {Aiko: 'EY1 K OW0'});

  expect(project.check()).toEqual([matchFinding(LESSON_FILE, 'context.lines[0].text', 'stale clip')]);
});

test('isTextOnly ignores a stale clip', () => {
  project.editLesson(lesson => (lesson.keyPhrases[1].text = 'That is too much.'));

  expect(project.check({isTextOnly: true})).toEqual([]);
});

test('reports a missing clip', () => {
  project.deleteFile('assets/audio/finance-a1-1/word-cost.mp3');

  expect(project.check()).toEqual([matchFinding(LESSON_FILE, 'words[1].text', 'missing clip')]);
});

test('reports missing IPA', () => {
  const manifestFile = 'content/manifests/finance-a1-1.json';
  const manifest = project.readJson(manifestFile);
  manifest['word-cost'].ipa = '';
  project.writeJson(manifestFile, manifest);

  expect(project.check()).toContainEqual(matchFinding(LESSON_FILE, 'words[1].text', 'missing IPA'));
});

test('reports a word without a pronunciation', () => {
  project.editLesson(lesson => (lesson.keyPhrases[0].text = 'Ask Zorvik.'));

  expect(project.check()).toEqual([matchFinding(LESSON_FILE, 'keyPhrases[0].text', 'unknown word "zorvik"')]);
});

test('reports a stale catalog', () => {
  project.editLesson(lesson => (lesson.objective = 'Spend less.'));

  expect(project.check()).toEqual([matchFinding('content/generated/catalogs/finance.js', undefined, 'stale generated file')]);
});

test.each([
  'assets/audio/finance-a1-1/word-loan.mp3',
  'content/recordings/finance-a1-1.word-loan.wav',
  'content/pronunciations/finance-a1-9.json',
])('reports the orphan file %s', file => {
  project.writeFile(file, '{}');

  expect(project.check()).toEqual([matchFinding(file, undefined, 'orphan file')]);
});

test('reports an override for a clip that does not exist', () => {
  const overridesFile = 'content/pronunciations/finance-a1-1.json';
  project.writeJson(overridesFile, {'dialogue-99': {read: 'past'}});

  expect(project.check()).toEqual([matchFinding(overridesFile, 'dialogue-99', 'no clip')]);
});

test('refuses an id prefix that matches no lesson', () => {
  expect(() => project.check({idPrefixes: ['financ3']})).toThrow('No lesson id starts with "financ3"');
});
