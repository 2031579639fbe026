import * as v from 'valibot';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

export const settingsSchema = v.object({
  deviceId: v.pipe(v.string(), v.uuid()),
  // Null until onboarding ends.
  freeFieldId: v.nullable(v.string()),
  currentFieldId: v.nullable(v.string()),
  dailyGoalMin: v.pipe(countSchema, v.minValue(1)),
  handwritingOn: v.boolean(),
  // The AI provider that the learner agreed to send text and voice to.
  consentedProviderName: v.nullable(v.string()),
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
