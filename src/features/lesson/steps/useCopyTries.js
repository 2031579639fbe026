import {useState} from 'react';
import {Keyboard} from 'react-native';
import {GUIDE_OPACITIES, checkCopy} from '../../../domain/copyCheck.js';
import {getSentenceLegibility} from '../../../domain/legibility.js';
import {isAttemptConclusive} from '../../../domain/lessonProgress.js';
import {playResultHaptic} from '../../../services/haptics.js';
import {useAppStore} from '../../../store/StoreContext.js';
import {useStepAttempts} from './useStepAttempts.js';

// tries holds the concluded tries; text, its method and attemptCount belong to the current one.
const EMPTY_RESPONSE = {tries: [], text: '', attemptCount: 0};

/** Holds the four tries of a fading copy. tryResult is null while the learner writes. */
export function useCopyTries(step) {
  const {response, attempt, isAnswered, updateResponse, submitResponse} =
    useStepAttempts(step, EMPTY_RESPONSE);
  const addHandwritingSample = useAppStore(state => state.addHandwritingSample);
  const [latestResult, setLatestResult] = useState(null);
  const {word, clip} = step.payload;
  const {tries, method} = response;

  const createTryResult = (text, tryIndex) => ({
    ...checkCopy(clip.text, text),
    text,
    tryIndex,
  });

  function checkTry() {
    const result = createTryResult(response.text, tries.length);
    const {text, passed, accuracy} = result;
    const attempts = response.attemptCount + 1;
    const isConcluded = isAttemptConclusive({correct: passed}, attempts);
    const changes = isConcluded
      ? {
          ...EMPTY_RESPONSE,
          tries: [...tries, {text, passed, accuracy, attempts}],
        }
      : {attemptCount: attempts};
    if (changes.tries?.length === GUIDE_OPACITIES.length) {
      submitResponse(changes);
    } else {
      updateResponse(changes);
    }
    addHandwritingSample({
      wordId: word.id,
      legibility: getSentenceLegibility(clip.text, text),
      method,
    });
    Keyboard.dismiss();
    playResultHaptic(passed);
    setLatestResult(result);
  }

  const tryResult = attempt
    ? createTryResult(tries.at(-1).text, tries.length - 1)
    : latestResult;

  return {
    text: tryResult?.text ?? response.text,
    tryIndex: tryResult?.tryIndex ?? tries.length,
    concludedTryCount: tries.length,
    tryResult,
    isAnswered,
    checkTry,
    dismissResult: () => setLatestResult(null),
    setText: (text, inputMethod) => {
      setLatestResult(null);
      updateResponse({text, method: inputMethod});
    },
  };
}
