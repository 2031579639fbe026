// Exports the iOS and Android Hermes bundles, reports their sizes, and fails if one
// contains a file that must not ship.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server|bench|scripts)\//;

const readJson = relativePath =>
  JSON.parse(
    fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'),
  );

function formatTotalSize(relativePaths) {
  const byteCount = [...new Set(relativePaths)].reduce(
    (sum, relativePath) =>
      sum + fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform, {bundle, assets}) {
  const {sources} = readJson(`${bundle}.map`);
  if (!sources.some(source => /^\/?App\.js$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list App.js relative to the project root`,
    );
  }
  const getAssetPaths = isAudio =>
    assets
      .filter(({ext}) => (ext === 'mp3') === isAudio)
      .map(asset => asset.path);
  console.log(
    `${platform}: bytecode ${formatTotalSize([bundle])}, audio ${formatTotalSize(getAssetPaths(true))}, other assets ${formatTotalSize(getAssetPaths(false))}`,
  );
  for (const source of sources.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  )) {
    console.error(`The ${platform} bundle contains ${source}`);
    process.exitCode = 1;
  }
}

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [expoCliPath, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    env: {...process.env, EXPO_OFFLINE: '1'},
    // The standard output lists each of several thousand audio files.
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const [platform, metadata] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  checkBundle(platform, metadata);
}
