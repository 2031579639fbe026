import path from 'node:path';
import {readJsonFile} from '../files.js';
import {parsePhonemes} from './phonemes.js';

const parseEntries = arpabetByKey => Object.entries(arpabetByKey).map(([key, arpabet]) => [key, parsePhonemes(arpabet)]);

// In "credit LIMIT" or "CASH flow", the word in capitals carries the main stress.
function parseCompound(text) {
  const stressedOffset = text.split(/[ -]/).findIndex(word => word === word.toUpperCase());
  if (stressedOffset === -1) {
    throw new Error(`compound "${text}" has no word in capitals`);
  }
  return [text.toLowerCase(), stressedOffset];
}

export function createLexicon({words = {}, names = {}, heteronyms = {}, compounds = []}) {
  return {
    words: new Map(parseEntries(words)),
    names: new Map(parseEntries(names)),
    heteronyms: new Map(Object.entries(heteronyms).map(([word, variants]) => [word, Object.fromEntries(parseEntries(variants))])),
    compounds: new Map(compounds.map(parseCompound)),
  };
}

export function loadLexicon(rootDirectory) {
  const readSection = name => [name, readJsonFile(path.join(rootDirectory, `content/lexicon/${name}.json`))];
  return createLexicon(Object.fromEntries(['words', 'names', 'heteronyms', 'compounds'].map(readSection)));
}
