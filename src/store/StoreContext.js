import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const StoreContext = createContext(null);

/** Returns the store itself, to read state in a handler without subscribing. */
export function useStoreApi() {
  return useContext(StoreContext);
}

export function useAppStore(selector) {
  return useStore(useStoreApi(), selector);
}
