import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';

/** Calls the stable function stop on unmount, screen blur and app backgrounding. */
export function useStopOnLeave(stop) {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') {
          stop();
        }
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop]),
  );
}
