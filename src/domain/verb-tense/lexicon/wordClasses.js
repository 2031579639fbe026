export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

export const MODALS = createWordSet(
  'will would shall should can could may might must',
);

export const NOMINATIVE_PRONOUNS = createWordSet('i he she we they');

export const SUBJECT_PRONOUNS = createWordSet('i he she we they you it');

export const OBJECT_PRONOUNS = createWordSet(`me him her us them myself yourself
  himself herself ourselves themselves something anything everything nothing`);

export const INDEFINITE_PRONOUNS = createWordSet(`everyone everybody everything
  someone somebody something anyone anybody anything nobody nothing`);

export const DETERMINERS = createWordSet(`the a an my your his her its our their
  this these those some any each every another no many several`);

export const QUESTION_WORDS = createWordSet(
  'what where when why how who which whatever whoever',
);

export const RELATIVE_PRONOUNS = createWordSet('that which who what');

export const COORDINATORS = createWordSet('and but or nor');

export const CONDITION_WORDS = createWordSet('if unless');

export const TIME_CONJUNCTIONS = createWordSet(
  'when whenever while before after until till once',
);

/** Words that a new clause can follow. */
export const CLAUSE_OPENERS = createWordSet(`and but or so because if unless
  when whenever while although though then whether where why well okay ok yes
  yeah now yesterday today tomorrow ago sorry`);

/** Words that can stand between a subject, its auxiliaries and its verb. */
export const MEDIAL_ADVERBS = createWordSet(`not never ever always usually often
  sometimes seldom just already also still even only then now soon first almost
  maybe perhaps however therefore rather all both once later again yet long
  too sure quite very thereby likely guys myself ourselves itself themselves`);

export const PARTICLES = createWordSet('up out off down back away over');

const TIME_NOUNS =
  createWordSet(`minute hour day week weekend month quarter year
  decade time morning afternoon evening night spring summer autumn winter sprint
  monday tuesday wednesday thursday friday saturday sunday january february
  march april may june july august september october november december`);

export function isTimeNoun(word) {
  return TIME_NOUNS.has(word) || TIME_NOUNS.has(word.replace(/s$/, ''));
}

/** Nouns that take a singular or a plural verb. */
export const VARIABLE_NUMBER_NOUNS = createWordSet(`team staff company family
  board management group committee department government crew audience couple
  class firm bank council police data media series species news sales majority
  rest half number lot percent personnel headquarters means public leadership
  panel jury agency club fish sheep aircraft crowd youth savings earnings
  operations accounts resources services states english japanese chinese french
  other first last best most same following rich poor young`);

export const IRREGULAR_PLURALS = createWordSet(
  'people men women children feet teeth criteria',
);

/** Nouns without an article that follow "have" and are spelled like a verb. */
export const MASS_NOUNS = createWordSet(`work access experience time control
  trouble lunch breakfast support help cash credit interest power respect trust
  hope doubt love need reason cause room space stock staff contact influence
  practice pay leave cover input research water value impact demand focus charge play sleep exercise supply care notice permit drive reach
  proof balance budget email mail training transport travel rent debt trade
  sound light smoke dance class school business profit progress stress lead
  seed test review sign report release design cost`);

/** People at work and at home; these nouns rarely begin a compound noun. */
export const ROLE_NOUNS = createWordSet(`manager boss supervisor director
  colleague coworker teammate friend wife husband mother father brother sister`);
