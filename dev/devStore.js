import {create} from 'zustand';

const UNMOUNT_DELAY_MS = 300;

/** The dev panel's switches. */
export const useDevStore = create(() => ({
  isOffline: false,
  isPermissionDenied: false,
  areToolsHidden: false,
  isAppMounted: true,
}));

/** Unmounts the app, runs changeStorage, and launches the app again. */
export async function relaunchApp(changeStorage) {
  useDevStore.setState({isAppMounted: false});
  // The unmounting app stores its last minutes first.
  await new Promise(resolve => setTimeout(resolve, UNMOUNT_DELAY_MS));
  await changeStorage?.();
  useDevStore.setState({isAppMounted: true});
}
