import {useStore} from 'zustand';
import {useServices} from './ServicesContext.js';

export function useIsOnline() {
  return useStore(useServices().networkMonitor, state => state.isOnline);
}
