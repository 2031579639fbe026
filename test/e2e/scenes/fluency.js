import {SAMPLE_TRANSCRIPTS} from '../../../dev/sampleTranscripts.js';
import {
  endSpeech,
  hearSpeech,
  pressButton,
  pressControl,
} from '../support/pageActions.js';

const NEW_LEARNER = {scenario: 'newLearner'};

const getSample = label =>
  SAMPLE_TRANSCRIPTS.find(sample => sample.label === label).text;

const openLab = page => pressControl(page, 'tab', 'Fluency Lab');

async function startSession(page, tenseName = 'Past simple') {
  await openLab(page);
  await pressControl(page, 'radio', tenseName);
  await pressButton(page, 'Start speaking');
}

async function finishSession(page, {tenseName, transcript, status}) {
  await startSession(page, tenseName);
  await hearSpeech(page, transcript);
  await endSpeech(page, status);
  await page.getByRole('button', {name: /again$/}).waitFor();
}

const createEndedScene = (name, sessionOptions) => ({
  name,
  query: NEW_LEARNER,
  async prepare(page) {
    await finishSession(page, sessionOptions);
    // The banner of the first session's achievement covers the header.
    await page.getByText(/^New achievement/).waitFor({state: 'hidden'});
  },
});

export const scenes = [
  {name: 'fluency-lab-empty', query: NEW_LEARNER, prepare: openLab},
  {name: 'fluency-lab-history', query: {scenario: 'history'}, prepare: openLab},
  {
    name: 'fluency-session-start',
    query: NEW_LEARNER,
    prepare: page => startSession(page),
  },
  {
    name: 'fluency-session-speaking',
    query: NEW_LEARNER,
    async prepare(page) {
      await startSession(page);
      await hearSpeech(page, getSample('Past simple'));
    },
  },
  {
    name: 'fluency-session-last-seconds',
    query: NEW_LEARNER,
    async prepare(page) {
      const startTime = Date.now();
      await page.clock.setFixedTime(startTime);
      await startSession(page);
      await hearSpeech(page, getSample('Past simple'));
      await page.clock.setFixedTime(startTime + 52 * 1000);
      await page.getByLabel('8 seconds left').waitFor();
    },
  },
  {
    name: 'fluency-session-denied',
    query: {...NEW_LEARNER, permission: 'denied'},
    prepare: page => startSession(page),
  },
  createEndedScene('fluency-session-offline', {
    transcript: '',
    status: 'offline',
  }),
  createEndedScene('fluency-session-silent', {transcript: ''}),
  createEndedScene('fluency-result', {transcript: getSample('Past simple')}),
  {
    name: 'fluency-result-achievement',
    query: NEW_LEARNER,
    prepare: page =>
      finishSession(page, {transcript: getSample('Past simple')}),
  },
  createEndedScene('fluency-result-all-right', {
    tenseName: 'Future “will”',
    transcript: getSample('Future “will”'),
  }),
  createEndedScene('fluency-result-interrupted', {
    transcript: 'last Monday I arrived early and I goed to',
    status: 'interrupted',
  }),
  createEndedScene('fluency-result-no-verbs', {
    transcript: getSample('No verbs'),
  }),
];
