import {SYLLABLE_BOUNDARY} from './phonemes.js';

// RHVoice ignores a comma that follows <phoneme/>.
const CLAUSE_BREAK = '<break strength="medium"/>';

// RHVoice has no secondary stress. After the main stress it becomes 0, because
// a 1 there would take the pitch accent: "cash FLOW" in place of "CASH flow".
function formatPhones({phonemes, followsMainStress}) {
  const primaryIndex = phonemes.findIndex(phoneme => phoneme.endsWith('1'));
  return phonemes
    .map((phoneme, index) => {
      const isPostTonic = followsMainStress || (primaryIndex !== -1 && index > primaryIndex);
      return phoneme === 'AH0' ? 'ax0' : phoneme.toLowerCase().replace('2', isPostTonic ? '0' : '1');
    })
    .filter(phone => phone !== SYLLABLE_BOUNDARY)
    .join(' ');
}

// RHVoice reduces a function word only if it sees the spelling; it accents
// every <phoneme/> as a content word.
function formatWord(word) {
  return word.isUnstressed && !word.isStrongForm ? word.word : `<phoneme ph="${formatPhones(word)}"/>`;
}

export function formatSsml({words}) {
  const body = words
    .map((word, index) => formatWord(word) + (word.endsClause && index < words.length - 1 ? CLAUSE_BREAK : ''))
    .join(' ');
  return `<speak xml:lang="en-US">${body}</speak>`;
}
