import {listStems} from './inflections.js';

const DETERMINER_PATTERN = /^(a|an|the|my|our|your|their|his|its|every|any|no|another|each|whose|of|for|in|on|with|per)$/;
const VERB_CUE_PATTERN =
  /^(i|we|they|he|she|please|let's|can|can't|cannot|could|will|won't|would|shall|should|must|might|(do|does|did|could|would|should)n't|\w+'ll|\w+'d)$/;
const OBJECT_CUE_PATTERN = /^(a|an|the|my|our|your|their|its|it|me|us|him|them|mine|what|what's)$/;
const LINKING_VERB_PATTERN = /^(be|is|are|was|were|been|isn't|aren't|go|goes|going|gone|went)$/;
const PERFECT_OR_PASSIVE_PATTERN = /^(have|has|had|having|is|are|was|were|be|been|being|\w+'ve|(have|has|had|is|was)n't)$/;
const BASE_FORM_CUE_PATTERN = /^(to|do|does|did|please|let's|can|can't|cannot|could|will|won't|would|shall|should|may|must|might|rather|(do|does|did|could|would|should)n't|\w+'ll)$/;
const SKIPPED_TAGS = ['ADV', 'PRON'];
const VARIANTS_BY_CLASS = {
  noun: ['noun', 'adjective'],
  adjective: ['adjective', 'noun'],
  adverb: ['adjective'],
  verb: ['verb'],
};
const CLASS_BY_TAG = {NOUN: 'noun', PROPN: 'noun', ADJ: 'adjective', ADV: 'adverb', VERB: 'verb'};

/** Finds the heteronym that `word` is, or is a regular inflection of. */
export function findHeteronym(heteronyms, word) {
  const form = [{stem: word, inflect: phonemes => phonemes}, ...listStems(word)].find(({stem}) => heteronyms.has(stem));
  return form && {...form, variants: heteronyms.get(form.stem)};
}

function getWordClass(tokens, index) {
  const {tag, endsClause, endsCompound} = tokens[index];
  const previousToken = tokens[index - 1];
  const previousWord = previousToken?.endsClause === false ? previousToken.word : '';
  const nextWord = endsClause ? '' : tokens[index + 1].word;
  if (endsCompound || nextWord === 'of') {
    return 'noun';
  }
  if (DETERMINER_PATTERN.test(previousWord)) {
    return endsClause || CLASS_BY_TAG[tag] === 'noun' ? 'noun' : 'adjective';
  }
  if (LINKING_VERB_PATTERN.test(previousWord)) {
    return 'adjective';
  }
  if (VERB_CUE_PATTERN.test(previousWord) || OBJECT_CUE_PATTERN.test(nextWord)) {
    return 'verb';
  }
  return CLASS_BY_TAG[tag];
}

// "I read it" has no cue for its tense, so it stays unresolved.
function getTense(tokens, index) {
  const cue = tokens.slice(0, index).findLast(({word, tag}) => word !== 'not' && (word.includes("'") || !SKIPPED_TAGS.includes(tag)));
  if (index === 0 || BASE_FORM_CUE_PATTERN.test(cue?.word) || DETERMINER_PATTERN.test(tokens[index - 1].word)) {
    return 'present';
  }
  return PERFECT_OR_PASSIVE_PATTERN.test(cue?.word) ? 'past' : undefined;
}

/** Returns the name of the variant that the token at `index` has, or undefined if the rules cannot tell. */
export function chooseVariant({stem, variants}, tokens, index, taughtWord) {
  const {word} = tokens[index];
  if (variants.past) {
    return word === stem && taughtWord?.text !== stem ? getTense(tokens, index) : 'present';
  }
  if (word !== stem && /(ed|ing)$/.test(word)) {
    return 'verb';
  }
  const isTaughtWord = [word, stem].includes(taughtWord?.text.toLowerCase());
  const wordClass = isTaughtWord ? taughtWord.partOfSpeech : getWordClass(tokens, index);
  const hasSuffix = word !== stem;
  if (hasSuffix && !variants.noun) {
    return 'verb';
  }
  return VARIANTS_BY_CLASS[word.endsWith("'s") ? 'noun' : wordClass]?.find(name => variants[name]);
}
