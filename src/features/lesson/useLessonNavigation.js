import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ROUTES} from '../../config/routeNames.js';
import {getLesson, getSteps} from '../../course/index.js';
import {
  findNextStepIndex,
  getResumeStepIndex,
  hasOnlySkippedStepsLeft,
} from '../../domain/lessonProgress.js';
import {useStoreApi} from '../../store/StoreContext.js';

/** Holds the step on screen during one visit to a lesson, and the ways to leave it. */
export function useLessonNavigation(lessonId, initialStepIndex) {
  const navigation = useNavigation();
  const store = useStoreApi();
  const lesson = getLesson(lessonId);
  const steps = getSteps(lessonId);
  const getRecord = () => store.getState().lessonsById[lessonId];

  const [stepIndex, setStepIndex] = useState(
    () => initialStepIndex ?? getResumeStepIndex(lesson, getRecord()),
  );
  const [passesAnsweredSteps] = useState(() =>
    hasOnlySkippedStepsLeft(lesson, getRecord()),
  );
  const passesSpeakStepsRef = useRef(false);

  useEffect(() => {
    store.getState().goToStep(lessonId, stepIndex);
  }, [store, lessonId, stepIndex]);

  function isStepShown(index) {
    const {id, type} = steps[index];
    return id in getRecord().answers
      ? !passesAnsweredSteps
      : !(type === 'speak' && passesSpeakStepsRef.current);
  }

  /** Leaves the current step, answered or skipped, for the next one or the Summary. */
  function advanceStep() {
    const nextStepIndex = findNextStepIndex(lesson, stepIndex, isStepShown);
    if (nextStepIndex !== undefined) {
      store.getState().skipStep(steps[nextStepIndex - 1]);
      setStepIndex(nextStepIndex);
    } else {
      navigation.replace(ROUTES.summary, {lessonId});
    }
  }

  function skipAllSpeaking() {
    passesSpeakStepsRef.current = true;
    advanceStep();
  }

  return {
    step: steps[stepIndex],
    showStep: setStepIndex,
    advanceStep,
    skipAllSpeaking,
  };
}
