import {randomUUID} from 'expo-crypto';
import * as v from 'valibot';
import {getLocalDate, getMonthKey} from '../../domain/localDate.js';
import {fluencySessionSchema} from '../records/fluencyRecord.js';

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
      const session = v.parse(fluencySessionSchema, {
        id: randomUUID(),
        tense,
        prompt,
        transcript,
        verbs: verbs.map(toMarkedVerb),
        verbsTotal: verbs.length,
        verbsCorrect: verbs.filter(verb => verb.correct).length,
        isInterrupted,
        at,
      });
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
