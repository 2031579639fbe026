import {z} from 'zod';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

export const settingsSchema = z.object({
  deviceId: z.uuid(),
  // Null until onboarding ends.
  freeFieldId: z.string().nullable(),
  currentFieldId: z.string().nullable(),
  dailyGoalMin: countSchema.min(1),
  handwritingOn: z.boolean(),
  // The AI provider that the learner agreed to send text and voice to.
  consentedProviderName: z.string().nullable(),
  createdAt: dateTimeSchema,
});
