import {z} from 'zod';
import {dateTimeSchema} from './commonSchemas.js';

export const settingsSchema = z.object({
  deviceId: z.uuid(),
  // Null until onboarding ends.
  freeFieldId: z.string().nullable(),
  currentFieldId: z.string().nullable(),
  dailyGoalMin: z.int().positive(),
  handwritingOn: z.boolean(),
  // The AI provider that the learner agreed to send text and voice to.
  consentedProviderName: z.string().nullable(),
  createdAt: dateTimeSchema,
});

export function createSettings(deviceId) {
  return {
    deviceId,
    freeFieldId: null,
    currentFieldId: null,
    dailyGoalMin: 10,
    handwritingOn: true,
    consentedProviderName: null,
    createdAt: new Date().toISOString(),
  };
}
