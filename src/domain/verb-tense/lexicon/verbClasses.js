import {createWordSet} from './wordClasses.js';

/** Followed by an object and a base form: "let it run". */
export const CAUSATIVE_VERBS = createWordSet(
  'let make help have see watch hear feel notice do',
);

/** Followed by a subjunctive: "I suggest that he call". */
export const SUBJUNCTIVE_TRIGGERS = createWordSet(`suggest recommend insist
  demand propose request require ask advise urge prefer important essential
  vital necessary crucial critical imperative recommendation suggestion
  requirement condition lest rather`);

/** Followed by a clause that keeps its own tense: "I learned it takes time". */
export const REPORTING_VERBS = createWordSet(`say tell learn realize realise
  know understand explain discover show teach ask wonder hope wish believe
  notice sure decide promise see check mean confirm ensure`);

/** The speaker's comment on a story, valid in the present in any context. */
export const COMMENT_VERBS = createWordSet(`think guess suppose remember recall
  mean believe hope know wish bet reckon assume suspect gather`);

/** Acts that a first-person speaker performs by saying them. */
export const PERFORMATIVE_VERBS = createWordSet(
  'recommend suggest apologize apologise thank agree swear',
);

/** States, which can be true at the time of speaking in a story about any time. */
export const STATIVE_VERBS = new Set([
  ...COMMENT_VERBS,
  ...createWordSet(`be have like love hate enjoy prefer want need understand
    feel seem own owe appreciate depend matter cost miss doubt mind care expect
    consist contain include tend deserve sound regret respect value`),
]);

/** Usually describe a job or a home that still holds. */
export const BACKGROUND_VERBS = createWordSet('work live manage use speak');

/** Take the present simple for a fixed future: "the course starts tomorrow". */
export const TIMETABLE_VERBS = createWordSet(`start begin end finish open close
  leave arrive depart fly launch expire return meet move retire turn plan intend
  aim`);

/** Have no passive in everyday use. */
export const INTRANSITIVE_VERBS = createWordSet(`happen occur arrive die
  disappear come go live belong depend exist disagree`);

/** Followed by an indirect question, in which "if" means "whether". */
export const QUESTION_GOVERNORS = createWordSet(`ask know wonder see check tell
  decide confirm doubt sure unsure clear idea care explain date moment`);
