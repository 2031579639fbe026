import {randomUUID} from 'expo-crypto';
import {getLocalDate, getMonthKey} from '../../domain/localDate.js';

export function createHandwritingSlice(set, get) {
  return {
    // These two flags last until the app closes; they are not stored.
    isTypingPreferred: false,
    isStylusDetected: false,

    setTypingPreferred: isTypingPreferred => set({isTypingPreferred}),
    markStylusDetected: () => set({isStylusDetected: true}),

    /** Appends a HandwritingSample to its month; method is "pencil" or "typed". */
    addHandwritingSample({
      wordId,
      legibility,
      method = 'typed',
      at = new Date().toISOString(),
    }) {
      const sample = {id: randomUUID(), wordId, legibility, method, at};
      const {handwritingByMonth} = get();
      const month = getMonthKey(getLocalDate(at));
      set({
        handwritingByMonth: {
          ...handwritingByMonth,
          [month]: [...(handwritingByMonth[month] ?? []), sample],
        },
      });
    },
  };
}
