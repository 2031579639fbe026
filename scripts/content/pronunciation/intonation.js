const WH_CLAUSE_PATTERN =
  /^((and|but|so|then|or|now|just|exactly|roughly|about|at|by|for|from|in|on|to|under|with) )*(what|when|where|which|who|whom|whose|why|how)\b/;
const INVERTED_CLAUSE_PATTERN =
  /^((and|but|so|then) )*(am|is|are|was|were|do|does|did|have|has|had|can|can't|could|will|won't|would|shall|should|may|might|must)(n't)? /;
// "Tea or coffee?" falls, but "any questions or comments?" and "a day or two?" rise.
const ALTERNATIVE_PATTERN = /^(?!.*\bany).*\bor (?!so\b|two\b|more\b|less\b)/;

/** Whether a sentence is a yes/no question, which ends on a rising pitch. */
export function hasRisingIntonation({tokens, isQuestion}) {
  if (!isQuestion) {
    return false;
  }
  const text = tokens.map(token => token.word + (token.endsClause ? ',' : '')).join(' ');
  const questionClause = text
    .split(', ')
    .findLast(clause => WH_CLAUSE_PATTERN.test(clause) || INVERTED_CLAUSE_PATTERN.test(clause));
  return !WH_CLAUSE_PATTERN.test(questionClause ?? '') && !ALTERNATIVE_PATTERN.test(text);
}
