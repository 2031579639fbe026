import {z} from 'zod';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

/** One month of FluencySession records, oldest first. */
export const fluencyMonthSchema = z.array(
  z.object({
    id: z.string(),
    tense: z.enum([
      'presentSimple',
      'pastSimple',
      'presentPerfect',
      'futureWill',
      'conditional',
    ]),
    transcript: z.string(),
    verbsTotal: countSchema,
    verbsCorrect: countSchema,
    at: dateTimeSchema,
  }),
);
