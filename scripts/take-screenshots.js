// Captures every scene, and fails if axe-core finds a serious violation in one.
// Usage: take-screenshots.js [--devices small,phone] [--themes light,dark] [--font-scale 2] [namePattern]
import path from 'node:path';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {startTestServer} from '../dev/server/startTestServer.js';
import {findSeriousViolations} from '../test/e2e/support/accessibility.js';
import {startPreviewBrowser} from '../test/e2e/support/previewBrowser.js';
import {loadScenes, openScene} from '../test/e2e/support/scenes.js';

const OUTPUT_DIRECTORY = 'screenshots';
const THEME_CHANGE_DELAY_MS = 400;

const {values: options, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    devices: {type: 'string', default: 'small,phone,tablet'},
    themes: {type: 'string', default: 'light,dark'},
    'font-scale': {type: 'string'},
    jobs: {type: 'string', default: '2'},
  },
});

const fontScale = options['font-scale'];
const directorySuffix = fontScale ? `-${fontScale}x` : '';
const namePattern = new RegExp(positionals[0] ?? '');
const scenes = (await loadScenes()).filter(scene =>
  namePattern.test(scene.name),
);
const coachServer = await startTestServer();
const previewBrowser = await startPreviewBrowser();

async function captureScene(scene, device) {
  const {page, consoleErrors} = await openScene(previewBrowser, scene, {
    device,
    coachUrl: coachServer.url,
    fontScale,
  });
  for (const colorScheme of options.themes.split(',')) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${device}-${colorScheme}${directorySuffix}`,
        `${scene.name}.png`,
      ),
    });
    for (const violation of await findSeriousViolations(page)) {
      console.error(`${scene.name} on ${device}, ${colorScheme}: ${violation}`);
      process.exitCode = 1;
    }
  }
  consoleErrors.forEach(message =>
    console.log(`${scene.name} logged: ${message.slice(0, 300)}`),
  );
  await page.close();
}

const captures = scenes.flatMap(scene =>
  options.devices
    .split(',')
    .filter(device => scene.devices?.includes(device) ?? true)
    .map(device => ({scene, device})),
);

await pLimit(Number(options.jobs)).map(captures, ({scene, device}) =>
  captureScene(scene, device).catch(error => {
    console.error(`${scene.name} failed on ${device}: ${error.message}`);
    process.exitCode = 1;
  }),
);
await previewBrowser.close();
await coachServer.close();
console.log(`Captured ${scenes.length} scenes into ${OUTPUT_DIRECTORY}/`);
