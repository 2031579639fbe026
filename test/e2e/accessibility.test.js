import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import axe from 'axe-core';
import {startTestServer} from '../../dev/server/startTestServer.js';
import {startPreviewBrowser} from './support/previewBrowser.js';
import {loadScenes, openScene} from './support/scenes.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const scenes = await loadScenes();
const coachServer = await startTestServer();
const previewBrowser = await startPreviewBrowser();
after(() => Promise.all([previewBrowser.close(), coachServer.close()]));

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    globalThis.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

describe('axe-core finds no serious violation', {concurrency: 2}, () => {
  for (const scene of scenes) {
    test(scene.name, async context => {
      const {page} = await openScene(previewBrowser, scene, {
        device: scene.devices?.[0],
        coachUrl: coachServer.url,
        colorScheme: process.env.COLOR_SCHEME,
      });
      context.after(() => page.close());

      assert.deepEqual(await findSeriousViolations(page), []);
    });
  }
});
