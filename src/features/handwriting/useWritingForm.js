import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useReportInput} from '../../components/LearningTimer.js';
import {useServices} from '../../services/ServicesContext.js';
import {useAppStore} from '../../store/StoreContext.js';
import {useInkRecognition} from './useInkRecognition.js';

// From iOS 26 the back swipe can start anywhere on the screen, the canvas included.
function useBackSwipeLock(isLocked) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isLocked) {
      navigation.setOptions({gestureEnabled: false});
      return () => navigation.setOptions({gestureEnabled: true});
    }
  }, [isLocked, navigation]);
}

function useHandwritingInputType() {
  const {device, handwritingRecognizer} = useServices();
  const isHandwritingOn = useAppStore(state => state.settings.handwritingOn);
  return device.isTablet && isHandwritingOn
    ? handwritingRecognizer.getInputType()
    : 'none';
}

/**
 * Connects the text fields in textsByName to the pen or the keyboard.
 * onChange(changedTextsByName, method) reports new text, where method is
 * "pencil" or "typed". onInkChange precedes the recognition of changed strokes.
 * onCheck follows requestCheck once all strokes are recognised and no text is blank.
 */
export function useWritingForm({textsByName, onChange, onInkChange, onCheck}) {
  const reportInput = useReportInput();
  const handwritingInputType = useHandwritingInputType();
  const isTypingPreferred = useAppStore(state => state.isTypingPreferred);
  const setTypingPreferred = useAppStore(state => state.setTypingPreferred);
  const [isCheckWaiting, setIsCheckWaiting] = useState(false);
  const [hasRecognitionFailed, setHasRecognitionFailed] = useState(false);

  const {isPending, getInk, updateStrokes, discardInk} = useInkRecognition({
    isUrgent: isCheckWaiting,
    onResult: changedTextsByName => onChange(changedTextsByName, 'pencil'),
    onFailure() {
      setIsCheckWaiting(false);
      setHasRecognitionFailed(true);
      setTypingPreferred(true);
    },
  });

  const isHandwritingAvailable = handwritingInputType !== 'none';
  const inputType =
    isHandwritingAvailable && !isTypingPreferred
      ? handwritingInputType
      : 'keyboard';
  useBackSwipeLock(inputType === 'canvas');

  const hasInput = Object.entries(textsByName).every(([name, text]) => {
    const ink = getInk(name);
    return ink.isPending ? ink.strokes.length > 0 : text.trim() !== '';
  });

  const finishWaitingCheck = useEffectEvent(() => {
    setIsCheckWaiting(false);
    if (hasInput) {
      onCheck();
    }
  });
  useEffect(() => {
    if (isCheckWaiting && !isPending) {
      finishWaitingCheck();
    }
  }, [isCheckWaiting, isPending]);

  return {
    inputType,
    isHandwritingAvailable,
    hasRecognitionFailed,
    canCheck: hasInput && !isCheckWaiting,
    getInk,
    discardInk,
    requestCheck: () => (isPending ? setIsCheckWaiting(true) : onCheck()),

    updateStrokes(name, getStrokes) {
      // The canvas's gesture cancels the touches that LearningTimer observes.
      reportInput();
      setIsCheckWaiting(false);
      updateStrokes(name, getStrokes);
      onInkChange();
    },

    setText(name, text, method) {
      setIsCheckWaiting(false);
      discardInk(name);
      onChange({[name]: text}, method);
    },

    toggleTyping() {
      setHasRecognitionFailed(false);
      setTypingPreferred(!isTypingPreferred);
    },
  };
}
