import {AMBIGUOUS_WEAK_FORMS} from './ambiguousWords.js';
import {applyCitationStress, applyCompoundStress, markCompounds} from './compounds.js';
import {lookUpDictionary, lookUpInflection} from './dictionary.js';
import {getSemiModalForm, getWeakForm, hasWeakForm, isUnstressedFunctionWord} from './functionWords.js';
import {chooseVariant, findHeteronym} from './heteronyms.js';
import {hasRisingIntonation} from './intonation.js';
import {spellInitialism} from './letters.js';
import {tagTokens} from './partOfSpeech.js';
import {parsePhonemes} from './phonemes.js';
import {parseSentences} from './sentences.js';

function lookUpLexicon(entries, spelling) {
  return entries.get(spelling) ?? lookUpInflection(spelling, stem => entries.get(stem));
}

function lookUpWord(lexicon, {word}) {
  const phonemes = lookUpLexicon(lexicon.words, word) ?? lookUpDictionary(word) ?? lookUpInflection(word, lookUpDictionary);
  if (!phonemes) {
    throw new Error(`unknown word "${word}"; add it to content/lexicon/`);
  }
  return phonemes;
}

function pronounceOverride(lexicon, token, override) {
  const heteronym = findHeteronym(lexicon.heteronyms, token.word);
  if (heteronym?.variants[override]) {
    return {phonemes: heteronym.inflect(heteronym.variants[override]), variant: override};
  }
  if (override === 'strong' || override === 'stressed') {
    return {phonemes: lookUpWord(lexicon, token), isUnstressed: override === 'strong', isStrongForm: true};
  }
  if (override === 'unstressed') {
    return {phonemes: lookUpWord(lexicon, token), isUnstressed: true};
  }
  if (override === 'weak' && AMBIGUOUS_WEAK_FORMS.has(token.word)) {
    return {phonemes: parsePhonemes(AMBIGUOUS_WEAK_FORMS.get(token.word)), isUnstressed: true};
  }
  return {phonemes: parsePhonemes(override)};
}

function pronounceHeteronym(heteronym, tokens, index, taughtWord) {
  const variant = chooseVariant(heteronym, tokens, index, taughtWord);
  if (!heteronym.variants[variant]) {
    const variantNames = Object.keys(heteronym.variants).join(' or ');
    throw new Error(`unresolved heteronym "${tokens[index].word}"; choose ${variantNames} in content/pronunciations/`);
  }
  return {phonemes: heteronym.inflect(heteronym.variants[variant]), variant};
}

function pronounceToken({lexicon, taughtWord}, tokens, index, nextPhonemes) {
  const token = tokens[index];
  if (token.override) {
    return pronounceOverride(lexicon, token, token.override);
  }
  const fixedPhonemes =
    lookUpLexicon(lexicon.names, token.text) ??
    spellInitialism(tokens, index) ??
    getSemiModalForm(tokens, index) ??
    (isUnstressedFunctionWord(tokens, index) ? undefined : lexicon.words.get(token.word));
  if (fixedPhonemes) {
    return {phonemes: fixedPhonemes};
  }
  if (/^[A-Z]{2}/.test(token.text)) {
    throw new Error(`unknown acronym "${token.text}"; add it to content/lexicon/names.json`);
  }
  if (isUnstressedFunctionWord(tokens, index)) {
    const weakForm = getWeakForm(tokens, index, nextPhonemes);
return {phonemes: weakForm ?? lookUpWord(lexicon, token), isUnstressed: true, isStrongForm: !weakForm && hasWeakForm(token.word)};
  }
  const heteronym = findHeteronym(lexicon.heteronyms, token.word);
  return heteronym ? pronounceHeteronym(heteronym, tokens, index, taughtWord) : {phonemes: lookUpWord(lexicon, token)};
}

// The key "read" names a word's first occurrence in a clip, and "read#2" its second.
function attachOverrides(sentences, overrides) {
  const occurrenceCounts = new Map();
  const unusedOverrides = new Map(Object.entries(overrides));
  const attachOverride = token => {
    const occurrence = (occurrenceCounts.get(token.word) ?? 0) + 1;
    const key = occurrence === 1 ? token.word : `${token.word}#${occurrence}`;
    const override = unusedOverrides.get(key);
    occurrenceCounts.set(token.word, occurrence);
    unusedOverrides.delete(key);
    return {...token, override};
  };
  return {
    sentences: sentences.map(sentence => ({...sentence, tokens: tagTokens(sentence).map(attachOverride)})),
    errors: [...unusedOverrides.keys()].map(key => `the pronunciation override "${key}" matches no word`),
  };
}

/**
 * Resolves a clip's text to the phonemes from which both its IPA and its audio
 * are made. `sentences` is incomplete unless `errors` is empty.
 */
export function pronounceClip({text, taughtWord, isCitationForm}, lexicon, overrides = {}) {
  const {sentences, errors} = attachOverrides(parseSentences(text), overrides);

  function pronounceSentence(sentence) {
    const tokens = markCompounds(lexicon.compounds, sentence.tokens);
    const words = [];
    // Right to left, because "the" and "to" depend on the next sound.
    for (let index = tokens.length - 1; index >= 0; index -= 1) {
      const {word, endsClause} = tokens[index];
      try {
        words.unshift({word, endsClause, ...pronounceToken({lexicon, taughtWord}, tokens, index, words[0]?.phonemes)});
      } catch (error) {
        errors.push(error.message);
        words.unshift({word, endsClause, phonemes: []});
      }
    }
    const stressedWords = words.map((word, index) => applyCompoundStress(word, tokens[index]));
return {words: isCitationForm ? applyCitationStress(stressedWords) : stressedWords, isRising: hasRisingIntonation(sentence)};
  }

  return {sentences: sentences.map(pronounceSentence), errors};
}
