import {useEffect, useEffectEvent} from 'react';

// Lets the feedback sheet take its height before the scroll target is measured.
const SCROLL_DELAY_MS = 100;

/** Calls scroll when trigger gets a new truthy value. */
export function useAutoScroll(trigger, scroll) {
  const handleTimeout = useEffectEvent(scroll);
  useEffect(() => {
    if (trigger) {
      const timer = setTimeout(() => handleTimeout(), SCROLL_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [trigger]);
}
