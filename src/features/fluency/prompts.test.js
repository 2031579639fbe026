import {getNextPrompt} from './prompts.js';
import {TENSES} from './tenses.js';

test.each(Object.keys(TENSES))(
  '%s shows twelve prompts before one repeats',
  tense => {
    const prompts = [];
    while (prompts.length < 12) {
      prompts.push(getNextPrompt(tense, prompts.at(-1)));
    }

    expect(new Set(prompts).size).toBe(12);
  },
);
