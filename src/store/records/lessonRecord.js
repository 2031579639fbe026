import * as v from 'valibot';
import {
  amountSchema,
  countSchema,
  dateTimeSchema,
  ratioSchema,
} from './commonSchemas.js';

const responseSchema = v.record(v.string(), v.unknown());

const lessonProgressSchema = v.object({
  lessonId: v.string(),
  state: v.picklist(['notStarted', 'inProgress', 'finished']),
  furthestStepIndex: countSchema,
  currentStepIndex: countSchema,
  bonusState: v.picklist(['none', 'pending', 'done']),
  updatedAt: dateTimeSchema,
});

const stepAnswerSchema = v.object({
  id: v.string(),
  lessonId: v.string(),
  stepId: v.string(),
  response: responseSchema,
  correct: v.boolean(),
  score: ratioSchema,
  attempts: countSchema,
  completedAt: dateTimeSchema,
});

export const lessonSchema = v.object({
  progress: lessonProgressSchema,
  answers: v.record(v.string(), stepAnswerSchema),
  minutes: amountSchema,
});

/** The unfinished input to one step. */
export const draftSchema = v.object({
  response: responseSchema,
  attemptCount: countSchema,
});
