import {z} from 'zod';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

/** A range of the transcript; a wrong verb also has suggestion and note. */
const markedVerbSchema = z.object({
  startOffset: countSchema,
  endOffset: countSchema,
  correct: z.boolean(),
  suggestion: z.string().optional(),
  note: z.string().optional(),
});

export const fluencySessionSchema = z.object({
  id: z.string(),
  tense: z.enum([
    'presentSimple',
    'pastSimple',
    'presentPerfect',
    'futureWill',
    'conditional',
  ]),
  prompt: z.string(),
  transcript: z.string(),
  verbs: z.array(markedVerbSchema),
  verbsTotal: countSchema,
  verbsCorrect: countSchema,
  isInterrupted: z.boolean(),
  at: dateTimeSchema,
});

/** One month of FluencySession records, oldest first. */
export const fluencyMonthSchema = z.array(fluencySessionSchema);
