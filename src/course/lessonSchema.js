import {z} from 'zod';

const MAX_TITLE_LENGTH = 40;
const MAX_TAUGHT_WORD_COUNT = 4;
const OPTION_COUNT = 3;
const SPEAK_WORD_COUNT = 3;
const SITUATION_TAGS = [
  'meeting',
  'client call',
  'email',
  'presentation',
  'negotiation',
  'planning',
  'feedback',
  'disagreeing',
  'reporting',
  'explaining',
  'asking for help',
  'solving problems',
  'bad news',
  'small talk',
  'interview',
  'selling',
  'buying',
  'leading',
  'travel',
];

const isDistinct = values => new Set(values).size === values.length;
const hasDistinctIds = records => isDistinct(records.map(record => record.id));

const text = z
  .string()
  .regex(/^\S(.*\S)?$/s, 'Expected non-empty text without outer whitespace');
const id = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
const voice = z.enum(['female', 'male']);
const answerIndex = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);
const spokenText = text
  .regex(
    /^[\p{Script=Latin}\d .,?!:;'"$%&-]+$/u,
    'Spoken text allows letters, digits, straight quotes and . , ? ! : ; - $ % & only',
  )
  .refine(value => !value.includes('..'), 'Spoken text allows no ellipsis');

const word = z
  .strictObject({
    id,
    text: spokenText
      .refine(
        value => value.split(' ').length <= MAX_TAUGHT_WORD_COUNT,
        `Expected at most ${MAX_TAUGHT_WORD_COUNT} words`,
      )
      .refine(
        value => !/\b(someone|something|one's)\b/i.test(value),
        'Expected no placeholder such as "someone"',
      ),
    partOfSpeech: z.enum(['noun', 'verb', 'adjective', 'adverb', 'phrase']),
    definition: text,
    synonym: text,
    acceptedSynonyms: z.array(text).min(1),
    usageNote: text,
    exampleSentence: spokenText,
    practiceType: z.enum(['speak', 'fadingCopy']),
  })
  .refine(value => value.acceptedSynonyms.includes(value.synonym), {
    path: ['synonym'],
    error: 'Expected one of acceptedSynonyms',
  })
  .refine(
    value =>
      value.acceptedSynonyms.every(
        synonym => synonym.toLowerCase() !== value.text.toLowerCase(),
      ),
    {
      path: ['acceptedSynonyms'],
      error: 'Expected synonyms that differ from text',
    },
  );

const conversationQuestion = z.strictObject({
  id,
  prompt: spokenText,
  instruction: text,
  sentenceStarter: text,
  keywordGroups: z.array(z.array(text).min(1)).min(1),
  modelAnswer: spokenText,
  acceptedExamples: z.array(text).min(2),
  rejectedExamples: z.array(text).min(2),
});

const quizQuestion = z.strictObject({
  prompt: text,
  options: z
    .array(text)
    .length(OPTION_COUNT)
    .refine(isDistinct, 'Expected distinct options'),
  answerIndex,
  explanation: text,
});

const speaker = z.strictObject({name: text, voice});
const line = z.strictObject({speakerIndex: z.int().min(0), text: spokenText});

function defineContext(kind, speakerCount, extraShape) {
  return z.strictObject({
    kind: z.literal(kind),
    ...extraShape,
    speakers: z.array(speaker).length(speakerCount),
    lines: z
      .array(
        line.extend({
          speakerIndex: z
            .int()
            .min(0)
            .max(speakerCount - 1),
        }),
      )
      .min(3)
      .max(6),
    question: quizQuestion,
  });
}

const context = z.discriminatedUnion('kind', [
  defineContext('chat', 2),
  defineContext('email', 1, {subject: text}),
  defineContext('update', 1),
]);

const dialogue = z.strictObject({
  speakers: z
    .array(speaker)
    .length(2)
    .refine(
      speakers => isDistinct(speakers.map(value => value.voice)),
      'Expected one female and one male voice',
    ),
  lines: z
    .array(line.extend({speakerIndex: z.literal([0, 1])}))
    .min(6)
    .max(10),
  questions: z.array(quizQuestion).length(2),
  toneQuestion: z.strictObject({
    prompt: text,
    options: z
      .array(z.strictObject({text, reaction: text}))
      .length(OPTION_COUNT),
    answerIndex,
  }),
});

const email = z.strictObject({
  recipient: text,
  task: text,
  minWordCount: z.int().positive(),
  requiredPoints: z
    .array(
      z.strictObject({
        label: text,
        sentenceStarter: text,
        keywords: z.array(text).min(1),
      }),
    )
    .min(2)
    .max(3),
  // Greeting, one or more body lines, sign-off, name.
  modelAnswer: z.array(spokenText).min(4),
  acceptedExamples: z.array(text).optional(),
});

const coachCase = z.strictObject({
  mode: z.enum(['chat', 'call']),
  aiRole: z.enum(['client', 'boss', 'colleague']),
  characterName: text,
  jobTitle: text,
  voice,
  learnerRole: text,
  brief: text,
  goal: text,
  initialMessage: text,
  personaInstructions: text,
  hiddenFacts: z.array(text).min(1).max(3),
  successCriteria: z.array(text).min(2).max(3),
});

/** An authored file of content/lessons/. Used by the content scripts, not by the app. */
export const lessonSchema = z.strictObject({
  title: text.max(MAX_TITLE_LENGTH),
  objective: text,
  situationTags: z
    .array(z.enum(SITUATION_TAGS))
    .min(1)
    .max(3)
    .refine(isDistinct, 'Expected distinct tags'),
  grammarNote: z.strictObject({
    title: text,
    explanation: text,
    incorrectExample: text,
    correctExample: text,
  }),
  keyPhrases: z
    .array(z.strictObject({text: spokenText, purpose: text}))
    .length(3),
  words: z
    .array(word)
    .length(5)
    .refine(hasDistinctIds, 'Expected distinct word ids')
    .refine(
      words =>
        words.filter(value => value.practiceType === 'speak').length ===
        SPEAK_WORD_COUNT,
      `Expected ${SPEAK_WORD_COUNT} words with practiceType "speak"`,
    ),
  questions: z
    .array(conversationQuestion)
    .length(2)
    .refine(hasDistinctIds, 'Expected distinct question ids'),
  context,
  dialogue,
  email,
  coachCase,
});
