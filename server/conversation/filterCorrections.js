import {getLearnerTurns} from './turns.js';

function normalizeTypography(text) {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function normalizeQuotation(text) {
  return normalizeTypography(text).toLowerCase();
}

// A transcript's capitals and punctuation are the transcriber's, not the learner's.
function normalizeSpeech(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Keeps the corrections that quote a learner turn and change it, once each. */
export function filterCorrections(corrections, {turns, mode}) {
  const normalize = mode === 'call' ? normalizeSpeech : normalizeTypography;
  const learnerTexts = getLearnerTurns(turns).map(turn =>
    normalizeQuotation(turn.text),
  );
  const keptCorrections = new Map();

  for (const correction of corrections) {
    const quotation = normalizeQuotation(correction.original);
    const isQuoted =
      quotation !== '' && learnerTexts.some(text => text.includes(quotation));
    const isChanged =
      normalize(correction.original) !== normalize(correction.corrected);
    if (isQuoted && isChanged && !keptCorrections.has(quotation)) {
      keptCorrections.set(quotation, correction);
    }
  }
  return [...keptCorrections.values()];
}
