import {useDeferredValue} from 'react';

/** Returns false in the first render, and true from a background render that follows it. */
export function useIsPastFirstFrame() {
  return useDeferredValue(true, false);
}
