import {randomUUID} from 'expo-crypto';
import {getLocalDate, getMonthKey} from '../../domain/localDate.js';

/** Moves the samples of each date before todayDate into their month. */
function mergePastDates(samplesByPeriod, todayDate) {
  const mergedPeriods = {...samplesByPeriod};
  const pastDates = Object.keys(samplesByPeriod).filter(
    period => period !== getMonthKey(period) && period < todayDate,
  );
  for (const date of pastDates.sort()) {
    const month = getMonthKey(date);
    const monthSamples = mergedPeriods[month] ?? [];
    // An app killed during an earlier merge leaves a sample in both records.
    const mergedIds = new Set(monthSamples.map(sample => sample.id));
    mergedPeriods[month] = [
      ...monthSamples,
      ...samplesByPeriod[date].filter(sample => !mergedIds.has(sample.id)),
    ];
    delete mergedPeriods[date];
  }
  return mergedPeriods;
}

/**
 * A new sample is stored under its date, so a check rewrites one day's samples.
 * Each launch merges past dates into their month, so the keys stay few.
 */
export function createHandwritingSlice(set, get) {
  return {
    // These two flags last until the app closes; they are not stored.
    isTypingPreferred: false,
    isStylusDetected: false,

    setTypingPreferred: isTypingPreferred => set({isTypingPreferred}),
    markStylusDetected: () => set({isStylusDetected: true}),

    /** Appends a HandwritingSample; method is "pencil" or "typed". */
    addHandwritingSample({
      wordId,
      legibility,
      method = 'typed',
      at = new Date().toISOString(),
    }) {
      const sample = {id: randomUUID(), wordId, legibility, method, at};
      const {handwritingByPeriod} = get();
      const date = getLocalDate(at);
      set({
        handwritingByPeriod: {
          ...handwritingByPeriod,
          [date]: [...(handwritingByPeriod[date] ?? []), sample],
        },
      });
    },

    mergePastHandwriting() {
      set({
        handwritingByPeriod: mergePastDates(
          get().handwritingByPeriod,
          getLocalDate(Date.now()),
        ),
      });
    },
  };
}
