import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const runTool = promisify(execFile);

export async function withTemporaryDirectory(runTask) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'deskspeak-audio-'));
  try {
    return await runTask(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}
