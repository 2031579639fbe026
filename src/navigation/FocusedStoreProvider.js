import {useMemo} from 'react';
import {StoreContext, useStoreApi} from '../store/StoreContext.js';

function createFocusedStore(store, navigation) {
  return {
    ...store,
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

/**
 * Tells a screen about store changes only while it has focus, and once when it
 * regains it. A keystroke in a lesson then costs the tabs beneath it nothing.
 */
const FocusedStoreProvider = ({navigation, children}) => {
  const store = useStoreApi();
  const focusedStore = useMemo(
    () => createFocusedStore(store, navigation),
    [store, navigation],
  );
  return <StoreContext value={focusedStore}>{children}</StoreContext>;
};

export default FocusedStoreProvider;
