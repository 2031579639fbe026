// Function words whose stress depends on their grammatical role. Each rule returns a form:
// "stressed", "unstressed" (the full vowel) or "weak" (the reduced vowel).

const createWordPattern = text => new RegExp(`^(${text.trim().split(/\s+/).join('|')})$`);

const SUBJECT_PRONOUN_PATTERN = createWordPattern('i you we they he she');
const SUBJECT_PATTERN = createWordPattern('i you we they he she it that nobody');
const MODAL_PATTERN = createWordPattern(
  String.raw`to can can't cannot will won't may might must (would|could|should)(n't)? \w+'ll \w+'d`,
);
const INFINITIVE_CUE_PATTERN = createWordPattern(String.raw`to can will would could should must let's \w+n't \w+'ll \w+'d`);
const BE_PATTERN = createWordPattern("(is|are|was|were)(n't)?");
const EXISTENTIAL_VERB_PATTERN = createWordPattern("(is|are|was|were|has|have|had|would)(n't)? will won't may might must");
const BEFORE_DEMONSTRATIVE_PATTERN = createWordPattern(
  'about above after as at before for from in like of on to with if how since until what does did do will would should',
);
const AFTER_OBJECT_PATTERN = createWordPattern('as at away back before first for in now off on out sooner to too with yet');

function getNeighbors(tokens, index) {
  return {
    previousToken: tokens[index - 1]?.endsClause === false ? tokens[index - 1] : undefined,
    nextToken: tokens[index].endsClause ? undefined : tokens[index + 1],
  };
}

// "Is that okay?", but not "The idea is that you sign up".
function followsClauseInitialBe(tokens, index) {
  const {previousToken} = getNeighbors(tokens, index);
  return BE_PATTERN.test(previousToken?.word) && !getNeighbors(tokens, index - 1).previousToken;
}

function getThatForm(tokens, index) {
  const {previousToken, nextToken} = getNeighbors(tokens, index);
  if (!previousToken || !nextToken) {
    return 'stressed';
  }
  // The tagger takes "stores" in "a company that stores files" for a noun, but "that" never determines a plural.
  const hasAntecedent = previousToken.tag === 'NOUN' && (nextToken.tag === 'VERB' || /[^sui]s$/.test(nextToken.word));
  if (previousToken.word === 'not' || hasAntecedent) {
    return 'weak';
  }
  if (tokens[index].tag === 'DET' || nextToken.word === 'much') {
    return 'stressed';
  }
  const isPronoun =
    BEFORE_DEMONSTRATIVE_PATTERN.test(previousToken.word) ||
    AFTER_OBJECT_PATTERN.test(nextToken.word) ||
    followsClauseInitialBe(tokens, index);
  return isPronoun ? 'unstressed' : 'weak';
}

function getThatIsForm(tokens, index) {
  const {previousToken} = getNeighbors(tokens, index);
  return previousToken?.tag === 'NOUN' || previousToken?.word.endsWith('thing') ? 'weak' : 'stressed';
}

function getDoForm(tokens, index) {
  const {word, tag} = tokens[index];
  const {previousToken, nextToken} = getNeighbors(tokens, index);
  if (!nextToken || tag === 'VERB' || (word === 'do' && INFINITIVE_CUE_PATTERN.test(previousToken?.word))) {
    return 'stressed';
  }
  const isAuxiliary = nextToken.word === 'not' || SUBJECT_PRONOUN_PATTERN.test(nextToken.word);
  return !isAuxiliary && SUBJECT_PATTERN.test(previousToken?.word) ? 'stressed' : 'unstressed';
}

// Before a noun object, the main verb can stay unstressed: "I have a problem".
function getHaveForm(tokens, index) {
  const {word, tag} = tokens[index];
  const {previousToken, nextToken} = getNeighbors(tokens, index);
  if (!nextToken || nextToken.word === 'to') {
    return 'stressed';
  }
  if (word === 'have' && MODAL_PATTERN.test(previousToken?.word) && ['VERB', 'AUX'].includes(nextToken.tag)) {
    return 'weak';
  }
  const hasPronounObject = ['it', 'them'].includes(nextToken.word) && previousToken && previousToken.tag !== 'CCONJ';
  return tag === 'VERB' || hasPronounObject ? 'stressed' : 'unstressed';
}

function getSomeForm(tokens, index) {
  const {previousToken, nextToken} = getNeighbors(tokens, index);
  if (!nextToken) {
    return previousToken?.tag === 'VERB' ? 'unstressed' : 'stressed';
  }
  return index === 0 || nextToken.word === 'of' ? 'stressed' : 'weak';
}

function getThereForm(tokens, index) {
  const {nextToken} = getNeighbors(tokens, index);
  const isExistential =
    nextToken &&
    (EXISTENTIAL_VERB_PATTERN.test(nextToken.word) || /^(an?|any\w*)$/.test(nextToken.word) || followsClauseInitialBe(tokens, index));
  return isExistential ? 'unstressed' : 'stressed';
}

const RULES_BY_WORD = new Map([
  ['that', getThatForm],
  ["that's", getThatIsForm],
  ['do', getDoForm],
  ['does', getDoForm],
  ['did', getDoForm],
  ['have', getHaveForm],
  ['has', getHaveForm],
  ['had', getHaveForm],
  ['some', getSomeForm],
  ['there', getThereForm],
]);

export const AMBIGUOUS_WEAK_FORMS = new Map([
  ['that', 'DH AH0 T'],
  ["that's", 'DH AH0 T S'],
  ['have', 'HH AH0 V'],
  ['some', 'S AH0 M'],
]);

/** Returns the form of the token at `index`, or undefined if no rule covers its word. */
export function chooseAmbiguousForm(tokens, index) {
  return RULES_BY_WORD.get(tokens[index].word)?.(tokens, index);
}
