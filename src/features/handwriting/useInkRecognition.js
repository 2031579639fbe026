import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../services/ServicesContext.js';

// Longer than the pause between two strokes of a word.
export const RECOGNITION_DELAY_MS = 500;
export const RECOGNITION_TIMEOUT_MS = 10000;

const EMPTY_INK = {strokes: [], isPending: false};

async function recognizePendingInk(recognizer, inkByName) {
  const textsByName = {};
  for (const [name, {strokes, isPending}] of Object.entries(inkByName)) {
    if (isPending) {
      textsByName[name] =
        strokes.length > 0 ? await recognizer.recognizeText(strokes) : '';
    }
  }
  return textsByName;
}

function markRecognized(inkByName) {
  return Object.fromEntries(
    Object.entries(inkByName).map(([name, {strokes}]) => [
      name,
      {strokes, isPending: false},
    ]),
  );
}

/**
 * Holds the ink {strokes, isPending} of each field, and recognises pending ink
 * after a pause, or at once if isUrgent. A result for outdated ink is dropped.
 */
export function useInkRecognition({isUrgent, onResult, onFailure}) {
  const {handwritingRecognizer} = useServices();
  const [inkByName, setInkByName] = useState({});
  const isPending = Object.values(inkByName).some(ink => ink.isPending);

  const handleResult = useEffectEvent(textsByName => {
    onResult(textsByName);
    // A stroke that has not been rendered yet keeps the ink pending.
    setInkByName(latest =>
      latest === inkByName ? markRecognized(latest) : latest,
    );
  });
  const handleFailure = useEffectEvent(() => {
    onFailure();
    setInkByName({});
  });

  useEffect(() => {
    if (!isPending) {
      return;
    }
    let isCurrent = true;
    const isErased = Object.values(inkByName).every(
      ink => !ink.isPending || ink.strokes.length === 0,
    );
    const startTimer = setTimeout(
      () =>
        recognizePendingInk(handwritingRecognizer, inkByName).then(
          textsByName => isCurrent && handleResult(textsByName),
          () => isCurrent && handleFailure(),
        ),
      isUrgent || isErased ? 0 : RECOGNITION_DELAY_MS,
    );
    const timeoutTimer = setTimeout(
      () => handleFailure(),
      RECOGNITION_TIMEOUT_MS,
    );
    return () => {
      isCurrent = false;
      clearTimeout(startTimer);
      clearTimeout(timeoutTimer);
    };
  }, [handwritingRecognizer, inkByName, isPending, isUrgent]);

  return {
    isPending,
    getInk: name => inkByName[name] ?? EMPTY_INK,
    updateStrokes: (name, getStrokes) =>
      setInkByName(latest => ({
        ...latest,
        [name]: {
          strokes: getStrokes(latest[name]?.strokes ?? []),
          isPending: true,
        },
      })),
    discardInk: name =>
      setInkByName(latest => ({...latest, [name]: EMPTY_INK})),
  };
}
