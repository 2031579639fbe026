import fs from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import {planLessonClips} from './clipPlans.js';
import {writeGeneratedFiles} from './generatedFiles.js';
import {writeManifest} from './manifests.js';
import {findOrphanOutputs} from './orphanFiles.js';
import {loadLexicon} from './pronunciation/lexicon.js';

/** Renders the clips whose inputs changed and updates the manifests. Returns the findings. */
export async function buildClips(rootDirectory, lessons, {renderClips, jobCount}) {
  const lexicon = loadLexicon(rootDirectory);
  const findingLists = await pLimit(jobCount).map(lessons, async lesson => {
    const {plans, findings} = planLessonClips(rootDirectory, lesson, lexicon);
    if (findings.length > 0) {
      return findings;
    }
    const stalePlans = plans.filter(plan => !plan.hasAudioFile || plan.entry.hash !== plan.builtEntry?.hash);
    if (stalePlans.length > 0) {
      await renderClips(rootDirectory, stalePlans);
    }
    writeManifest(rootDirectory, lesson.id, Object.fromEntries(plans.map(plan => [plan.name, plan.entry])));
    return [];
  });
  return findingLists.flat();
}

/** Regenerates the indexes, then deletes the output that they no longer name. */
export function buildIndexes(rootDirectory, lessons) {
  writeGeneratedFiles(rootDirectory, lessons);
  for (const file of findOrphanOutputs(rootDirectory, lessons)) {
    fs.rmSync(path.join(rootDirectory, file));
  }
}
