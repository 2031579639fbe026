import {enterText, pressButton} from '../support/pageActions.js';
import {setHandwritingSimulation, writeByHand} from '../support/penActions.js';

const WORD = 'Write the word';
const SENTENCE = 'Write the sentence';
const COPY_STEP = {stepIndex: 6};
const LONG_COPY_STEP = {...COPY_STEP, lessonId: 'technology-c2-3', tier: 'pro'};

const createScene = (name, {query, simulation = {}, prepare} = {}) => ({
  name: `handwriting-${name}`,
  devices: ['tablet', 'landscape'],
  query: {scenario: 'midLesson', stepIndex: 0, ...query},
  async prepare(page) {
    await setHandwritingSimulation(page, simulation);
    await pressButton(page, /^(Start|Continue) lesson$/);
    await prepare?.(page);
  },
});

const writeText = (label, text) => async page => {
  await writeByHand(page, label, text);
  await page.getByText('Reading…').waitFor({state: 'hidden'});
};

const checkWord = text => async page => {
  await writeText(WORD, text)(page);
  await writeText('Write a synonym', 'funds')(page);
  await pressButton(page, 'Check');
};

export const scenes = [
  createScene('word'),
  createScene('word-read', {prepare: writeText(WORD, 'budget')}),
  createScene('word-unreadable', {
    prepare: async page => {
      await writeByHand(page, WORD, '');
      await page.getByText(/^We can’t read that yet/).waitFor();
    },
  }),
  createScene('word-right', {prepare: checkWord('budget')}),
  createScene('word-wrong', {prepare: checkWord('budjet')}),
  createScene('failed', {
    simulation: {isFailing: true},
    prepare: writeText(WORD, 'budget'),
  }),
  createScene('copy', {
    query: COPY_STEP,
    prepare: writeText(SENTENCE, 'We spend too much on taxis'),
  }),
  createScene('copy-long', {query: LONG_COPY_STEP}),
  createScene('stylus-field', {
    simulation: {inputType: 'stylusField'},
    prepare: page => enterText(page, WORD, 'budget'),
  }),
];
