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
