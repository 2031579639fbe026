import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {waitUntil} from './waitUntil.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs a script of the project for one test, with only `environment` set. */
export function startScript(context, scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: PROJECT_DIRECTORY,
    env: environment,
  });
  context.after(() => child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', data => {
      output += data;
    });
  }
  return {
    child,
    exited: once(child, 'close').then(([exitCode]) => ({exitCode, output})),
    waitForUrl: () =>
      waitUntil(() => /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0]),
  };
}
