import {createTestProject} from './fixtures/testProject.js';

const RECORDING_FILE = 'content/recordings/finance-a1-1.phrase-1.wav';

let project;

beforeEach(async () => {
  project = createTestProject();
  await project.build();
});

afterEach(() => project.dispose());

async function buildAndListClipNames() {
  const {renderedPlans} = await project.build();
  return renderedPlans.map(plan => plan.name);
}

test('renders nothing when no input changed', async () => {
  expect(await buildAndListClipNames()).toEqual([]);
});

test('renders only the edited line', async () => {
  project.editLesson(lesson => (lesson.dialogue.lines[2].text = 'About $700.'));

  expect(await buildAndListClipNames()).toEqual(['dialogue-3']);
});

test('deletes the clip of a removed line', async () => {
  project.editLesson(lesson => lesson.context.lines.pop());

  await project.build();

  expect(project.hasFile('assets/audio/finance-a1-1/context-4.mp3')).toBe(false);
});

test('a recording replaces its synthesised clip', async () => {
  project.writeFile(RECORDING_FILE, 'first take');

  const {renderedPlans} = await project.build();

  expect(renderedPlans).toMatchObject([{name: 'phrase-1', entry: {recording: {text: 'How much does it cost?'}}}]);
});

test('a new take of a recording is rendered again', async () => {
  project.writeFile(RECORDING_FILE, 'first take');
  await project.build();
  project.writeFile(RECORDING_FILE, 'second take');

  expect(await buildAndListClipNames()).toEqual(['phrase-1']);
});

test('refuses a recording whose text has since been edited', async () => {
  project.writeFile(RECORDING_FILE, 'first take');
  await project.build();
  project.editLesson(lesson => (lesson.keyPhrases[0].text = 'What is the price?'));

  const {findings} = await project.build();

  expect(findings).toMatchObject([{key: 'keyPhrases[0].text', message: expect.stringContaining('record the new text')}]);
});
