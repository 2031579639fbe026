import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {splitSentences} from '../../server/call/splitSentences.js';

async function getSentences(chunks) {
  const sentences = [];
  for await (const sentence of splitSentences(chunks)) {
    sentences.push(sentence);
  }
  return sentences;
}

const EXAMPLES = [
  ['I see.', 'Why now?', 'Tell me'],
  ['It costs $2.5 million.', 'Really!'],
  ['Ask Ms. Novak or Dr. Lee, e.g. today.', 'The U.S. team agrees.'],
  ['She said "no."', 'Write to help@example.com, please.'],
  ['... Well...', 'Fine.'],
];

for (const sentences of EXAMPLES) {
  const text = sentences.join(' ');

  test(`splits however it is chunked: ${text}`, async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(text.length)), async indexes => {
        const offsets = [0, ...indexes.sort((first, second) => first - second)];
        const chunks = offsets.map((offset, index) =>
          text.slice(offset, offsets[index + 1]),
        );

        assert.deepEqual(await getSentences(chunks), sentences);
      }),
      {seed: 5},
    );
  });
}

test('text with nothing to pronounce is no sentence', async () => {
  assert.deepEqual(await getSentences(['Great!\n\n', '👍']), ['Great!']);
});
