import fs from 'node:fs';
import path from 'node:path';

const SCENES_DIRECTORY = path.join(import.meta.dirname, '../scenes');
const SETTLE_DELAY_MS = 700;

/**
 * Returns every scene of test/e2e/scenes. A scene is {name, query, prepare(page, {coachUrl}),
 * devices?}, and prepare brings the app into one state.
 */
export async function loadScenes() {
  const sceneModules = await Promise.all(
    fs
      .readdirSync(SCENES_DIRECTORY)
      .map(fileName => import(`../scenes/${fileName}`)),
  );
  return sceneModules.flatMap(sceneModule => sceneModule.scenes);
}

/** Opens scene and resolves when its entry animations have ended. */
export async function openScene(
  previewBrowser,
  scene,
  {coachUrl, fontScale, ...pageOptions},
) {
  const openedPage = await previewBrowser.openPage({
    query: {coachUrl, ...(fontScale && {fontScale}), ...scene.query},
    ...pageOptions,
  });
  const {page} = openedPage;
  await page.getByRole('button').first().waitFor();
  await scene.prepare?.(page, {coachUrl});
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return openedPage;
}
