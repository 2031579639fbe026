import * as v from 'valibot';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

/** A range of the transcript; a wrong verb also has suggestion and note. */
const markedVerbSchema = v.object({
  startOffset: countSchema,
  endOffset: countSchema,
  correct: v.boolean(),
  suggestion: v.optional(v.string()),
  note: v.optional(v.string()),
});

export const fluencySessionSchema = v.object({
  id: v.string(),
  tense: v.picklist([
    'presentSimple',
    'pastSimple',
    'presentPerfect',
    'futureWill',
    'conditional',
  ]),
  prompt: v.string(),
  transcript: v.string(),
  verbs: v.array(markedVerbSchema),
  verbsTotal: countSchema,
  verbsCorrect: countSchema,
  isInterrupted: v.boolean(),
  at: dateTimeSchema,
});

/** One month of FluencySession records, oldest first. */
export const fluencyMonthSchema = v.array(fluencySessionSchema);
