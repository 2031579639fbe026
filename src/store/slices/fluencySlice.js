import {randomUUID} from 'expo-crypto';
import {getLocalDate, getMonthKey} from '../../domain/localDate.js';
import {validateFluencyMonth} from '../records/validators.generated.js';

/** Returns every FluencySession, newest first. */
export function getFluencySessions(fluencyByMonth) {
  return Object.keys(fluencyByMonth)
    .sort()
    .flatMap(month => fluencyByMonth[month])
    .reverse();
}

export function selectFluencySession(state, sessionId) {
  return getFluencySessions(state.fluencyByMonth).find(
    session => session.id === sessionId,
  );
}

function toMarkedVerb({startOffset, endOffset, correct, suggestion, note}) {
  return {startOffset, endOffset, correct, ...(!correct && {suggestion, note})};
}

export function createFluencySlice(set, get) {
  return {
    /** Stores a session with the verbs that analyzeVerbTense marked, and returns its id. */
    addFluencySession({
      tense,
      prompt,
      transcript,
      verbs,
      isInterrupted = false,
      at = new Date().toISOString(),
    }) {
      const session = {
        id: randomUUID(),
        tense,
        prompt,
        transcript,
        verbs: verbs.map(toMarkedVerb),
        verbsTotal: verbs.length,
        verbsCorrect: verbs.filter(verb => verb.correct).length,
        isInterrupted,
        at,
      };
      // At the next launch, one invalid session would invalidate its whole month.
      if (!validateFluencyMonth([session])) {
        const [{instancePath, keyword}] = validateFluencyMonth.errors;
        throw new Error(`FluencySession fails "${keyword}" at ${instancePath}`);
      }
      const {fluencyByMonth} = get();
      const month = getMonthKey(getLocalDate(at));
      set({
        fluencyByMonth: {
          ...fluencyByMonth,
          [month]: [...(fluencyByMonth[month] ?? []), session],
        },
      });
      return session.id;
    },
  };
}
