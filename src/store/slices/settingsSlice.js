export function createSettingsSlice(set, get) {
  const updateSettings = changes =>
    set({settings: {...get().settings, ...changes}});

  return {
    completeOnboarding({fieldId, dailyGoalMin}) {
      updateSettings({
        freeFieldId: get().settings.freeFieldId ?? fieldId,
        currentFieldId: fieldId,
        dailyGoalMin,
        createdAt: new Date().toISOString(),
      });
    },

    setDailyGoal(dailyGoalMin) {
      updateSettings({dailyGoalMin});
      get().reevaluateTodayGoal();
    },

    setCurrentField: currentFieldId => updateSettings({currentFieldId}),
    setHandwritingOn: handwritingOn => updateSettings({handwritingOn}),
    setConsentedProvider: consentedProviderName =>
      updateSettings({consentedProviderName}),
  };
}
