import {createWordSet, MODALS} from '../lexicon/wordClasses.js';

const MAX_REPEAT_LENGTH = 4;
const MAX_REPAIR_WORD_COUNT = 2;
const HESITATION_PATTERN = /^(u+[hm]+|e+r+m*|e+h+m*|a+h+|h+m+|m+h*m+|oh)$/;
const REPAIR_WORDS = createWordSet('sorry no wait');
const SINGULAR_PRONOUNS = createWordSet('he she it');

/** After these, "you know" and "I mean" are meant literally. */
const LITERAL_PHRASE_CUES = createWordSet('do did not if as what let that');

function getFillerLength(tokens, index) {
  const {word} = tokens[index];
  if (HESITATION_PATTERN.test(word)) {
    return 1;
  }
  const previousWord = tokens[index - 1]?.word;
  const next = tokens[index + 1];
  const phrase = `${word} ${next?.word}`;
  const isLiteral =
    LITERAL_PHRASE_CUES.has(previousWord) || MODALS.has(previousWord);
  if ((phrase === 'you know' || phrase === 'i mean') && !isLiteral) {
    return 2;
  }
  return word === 'like' && tokens[index].pause && next?.pause ? 1 : 0;
}

/** Removes "um", "you know" and the like, with the commas around them. */
export function removeFillers(tokens) {
  const keptTokens = [];
  let fillerPause;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const fillerLength = getFillerLength(tokens, index);
    if (fillerLength > 0) {
      fillerPause =
        token.pause === 'sentence' ? 'sentence' : (fillerPause ?? null);
      index += fillerLength - 1;
    } else {
      const keepsPause =
        fillerPause === undefined || token.pause === 'sentence';
      keptTokens.push(keepsPause ? token : {...token, pause: fillerPause});
      fillerPause = undefined;
    }
  }
  return keptTokens;
}

function isSameLemma(left, right) {
  return (
    left.word === right.word ||
    (left.verb !== null && left.verb.lemma === right.verb?.lemma)
  );
}

/** Two forms of one verb are no repeat in "have had", "is being" or "we test tests". */
function isWordRepeat(previous, first, second) {
  if (first.word === second.word) {
    const isPerfect =
      first.word === 'had' || (first.word === 'have' && first.isClitic);
    return !isPerfect;
  }
  const {lemma, forms} = second.verb;
  if (lemma === 'have' || lemma === 'do') {
    return forms.has('thirdPerson');
  }
  if (forms.has('thirdPerson') && lemma !== 'be') {
    return SINGULAR_PRONOUNS.has(previous?.word);
  }
  return !forms.has('gerund') && second.word !== 'been';
}

function isRepeat(tokens, index, length, repairCount) {
  const retryIndex = index + length + repairCount;
  if (retryIndex + length > tokens.length) {
    return false;
  }
  for (let offset = 0; offset < length; offset += 1) {
    if (!isSameLemma(tokens[index + offset], tokens[retryIndex + offset])) {
      return false;
    }
  }
  const between = tokens.slice(index + 1, retryIndex + length);
  const repairs = tokens.slice(index + length, retryIndex);
  return (
    between.every(token => token.pause !== 'sentence') &&
    repairs.every(token => REPAIR_WORDS.has(token.word)) &&
    (length > 1 ||
      repairCount > 0 ||
      isWordRepeat(tokens[index - 1], tokens[index], tokens[retryIndex]))
  );
}

function getFirstAttemptLength(tokens, index) {
  for (let length = 1; length <= MAX_REPEAT_LENGTH; length += 1) {
    for (let count = 0; count <= MAX_REPAIR_WORD_COUNT; count += 1) {
      if (isRepeat(tokens, index, length, count)) {
        return length + count;
      }
    }
  }
  return 0;
}

/** Keeps the last attempt of "we we went" and "she work sorry she works". */
export function removeRepeats(tokens) {
  const keptTokens = [];
  let attemptStart = null;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const attemptLength = getFirstAttemptLength(tokens, index);
    if (attemptLength > 0) {
      attemptStart ??= token;
      index += attemptLength - 1;
    } else {
      keptTokens.push(
        attemptStart ? {...token, pause: attemptStart.pause} : token,
      );
      attemptStart = null;
    }
  }
  return keptTokens;
}
