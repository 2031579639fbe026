import {useEffect, useRef} from 'react';

// Lets the feedback sheet take its height before the scroll target is measured.
const SCROLL_DELAY_MS = 100;

/** Returns a scroll view ref; the view scrolls to its end when trigger gets a new truthy value. */
export function useScrollToEnd(trigger) {
  const scrollRef = useRef(null);
  useEffect(() => {
    if (trigger) {
      const timer = setTimeout(
        () => scrollRef.current?.scrollToEnd(),
        SCROLL_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [trigger]);
  return scrollRef;
}
