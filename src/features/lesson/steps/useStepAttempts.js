import {useState} from 'react';
import {Keyboard} from 'react-native';
import {gradeResponse} from '../../../domain/gradeResponse.js';
import {playResultHaptic} from '../../../services/haptics.js';
import {selectAnswer, selectDraft} from '../../../store/slices/lessonSlice.js';
import {useAppStore} from '../../../store/StoreContext.js';

/**
 * Holds a step's response and its graded attempt. attempt is null while the
 * learner edits, and starts as the saved answer on a completed step.
 */
export function useStepAttempts(step, emptyResponse) {
  const answer = useAppStore(state => selectAnswer(state, step));
  const draft = useAppStore(state => selectDraft(state, step));
  const saveDraft = useAppStore(state => state.saveDraft);
  const submitAttempt = useAppStore(state => state.submitAttempt);
  const [attempt, setAttempt] = useState(answer && !draft ? answer : null);
  const response = {
    ...emptyResponse,
    ...(attempt ?? draft ?? answer)?.response,
  };

  function updateResponse(changes) {
    saveDraft(step, {...response, ...changes});
    setAttempt(null);
  }

  function submitResponse(changes = {}) {
    const gradedAttempt = gradeResponse(step, {...response, ...changes});
    Keyboard.dismiss();
    submitAttempt(step, gradedAttempt);
    setAttempt(gradedAttempt);
    return gradedAttempt;
  }

  return {
    response,
    attempt,
    isAnswered: answer !== undefined,
    updateResponse,
    submitResponse,
    /** Submits the response and marks the result with a haptic. */
    checkResponse: changes => playResultHaptic(submitResponse(changes).correct),
    clearAttempt: () => setAttempt(null),
  };
}
