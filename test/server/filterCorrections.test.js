import assert from 'node:assert/strict';
import {test} from 'node:test';
import {filterCorrections} from '../../server/conversation/filterCorrections.js';

const TURNS = [
  {role: 'ai', text: 'Is the budget okay?'},
  {role: 'user', text: 'No, it  don’t fit. i think so'},
];

const EXAMPLES = [
  [
    'keeps a quotation with other spacing and apostrophes',
    'chat',
    "it don't fit",
    "it doesn't fit",
    1,
  ],
  [
    'drops text that the learner never wrote',
    'chat',
    'it not fit',
    "it doesn't fit",
    0,
  ],
  [
    'drops a quotation of the character',
    'chat',
    'Is the budget okay?',
    'Is it okay?',
    0,
  ],
  ['drops an empty original', 'chat', ' ', 'Hello', 0],
  [
    'drops a correction that changes nothing',
    'chat',
    'it don’t fit',
    "it don't fit ",
    0,
  ],
  [
    'keeps a change of capitals in a chat',
    'chat',
    'i think so',
    'I think so.',
    1,
  ],
  [
    'drops a change of capitals and punctuation in a call',
    'call',
    'i think so',
    'I think so.',
    0,
  ],
];

for (const [
  description,
  mode,
  original,
  corrected,
  expectedCount,
] of EXAMPLES) {
  test(description, () => {
    const corrections = filterCorrections([{original, corrected, note: ''}], {
      turns: TURNS,
      mode,
    });

    assert.equal(corrections.length, expectedCount);
  });
}

test('keeps a repeated correction once', () => {
  const correction = {original: 'don’t', corrected: "doesn't", note: ''};

  assert.deepEqual(
    filterCorrections([correction, correction], {turns: TURNS, mode: 'chat'}),
    [correction],
  );
});
