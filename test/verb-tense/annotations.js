// In an annotated transcript, [text] is a verb marked right and
// {text>suggestion} is a verb marked wrong.
import {analyzeVerbTense} from '../../src/domain/verb-tense/index.js';

export function removeAnnotations(annotatedText) {
  return annotatedText.replace(/>[^}]*|[[\]{}]/g, '');
}

/** Returns annotatedText as a recogniser without punctuation transcribes it. */
export function removePunctuation(annotatedText) {
  return annotatedText.toLowerCase().replace(/[.,?!]/g, '');
}

/** Analyses the transcript of annotatedText and annotates it with the result. */
export function reannotate(annotatedText, tense) {
  const transcript = removeAnnotations(annotatedText);
  let output = '';
  let offset = 0;
  for (const verb of analyzeVerbTense(transcript, tense).verbs) {
    output += transcript.slice(offset, verb.startOffset);
    output += verb.correct
      ? `[${verb.text}]`
      : `{${verb.text}>${verb.suggestion}}`;
    offset = verb.endOffset;
  }
  return output + transcript.slice(offset);
}
