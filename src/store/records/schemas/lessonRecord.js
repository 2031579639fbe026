import {z} from 'zod';
import {
  amountSchema,
  countSchema,
  dateTimeSchema,
  ratioSchema,
} from './commonSchemas.js';

const responseSchema = z.record(z.string(), z.unknown());

const lessonProgressSchema = z.object({
  lessonId: z.string(),
  state: z.enum(['notStarted', 'inProgress', 'finished']),
  furthestStepIndex: countSchema,
  currentStepIndex: countSchema,
  bonusState: z.enum(['none', 'pending', 'done']),
  updatedAt: dateTimeSchema,
});

const stepAnswerSchema = z.object({
  id: z.string(),
  lessonId: z.string(),
  stepId: z.string(),
  response: responseSchema,
  correct: z.boolean(),
  score: ratioSchema,
  attempts: countSchema,
  completedAt: dateTimeSchema,
});

export const lessonSchema = z.object({
  progress: lessonProgressSchema,
  answers: z.record(z.string(), stepAnswerSchema),
  minutes: amountSchema,
});

/** The unfinished input to one step. */
export const draftSchema = z.object({
  response: responseSchema,
  attemptCount: countSchema,
});
