import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../dev/server/startTestServer.js';
import {findSeriousViolations} from './support/accessibility.js';
import {startPreviewBrowser} from './support/previewBrowser.js';
import {loadScenes, openScene} from './support/scenes.js';

// One state of each screen; `npm run screenshots` checks every state.
const SCENE_NAMES =
  `onboarding-field home-history search-results lesson-word-wrong lesson-speak-almost
  lesson-dialogue-right lesson-email lesson-summary handwriting-word paywall-trial coach-brief-chat
  coach-chat coach-call coach-result words-list words-practice-gap fluency-lab-history fluency-result
  progress-history settings-free`.split(/\s+/);

const scenes = await loadScenes();
const coachServer = await startTestServer();
const previewBrowser = await startPreviewBrowser();
after(() => Promise.all([previewBrowser.close(), coachServer.close()]));

for (const sceneName of SCENE_NAMES) {
  test(`axe-core finds no serious violation in ${sceneName}`, async context => {
    const scene = scenes.find(({name}) => name === sceneName);
    const {page} = await openScene(previewBrowser, scene, {
      device: scene.devices?.[0],
      coachUrl: coachServer.url,
    });
    context.after(() => page.close());

    assert.deepEqual(await findSeriousViolations(page), []);
  });
}
