import {NavigationContext} from '@react-navigation/native';
import {useContext, useId} from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

// Shared by all controls, because the two taps can land on different screens.
let lastTap = null;

/** Tells whether tap completes a double tap on a control that replaced the first one. */
function isStrayTap({controlId, pageX, pageY, timestamp}) {
  return (
    lastTap !== null &&
    controlId !== lastTap.controlId &&
    Math.abs(timestamp - lastTap.timestamp) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns onPress without the presses that the learner did not aim: those on a
 * screen that has lost focus, and the second half of a double tap when another
 * control, or another label, has taken the position of the first.
 */
export function useGuardedPress(onPress, label) {
  const navigation = useContext(NavigationContext);
  const controlId = `${useId()}:${label}`;

  return event => {
    // The native timestamp is unaffected by a busy JavaScript thread.
    const {pageX, pageY, timestamp} = event?.nativeEvent ?? {};
    const tap = {controlId, pageX, pageY, timestamp};
    if (navigation?.isFocused() === false || isStrayTap(tap)) {
      return;
    }
    // A press by a keyboard or a screen reader has no position.
    lastTap = pageX ? tap : null;
    onPress?.(event);
  };
}
