import {useFocusEffect} from '@react-navigation/native';
import {createContext, useCallback, useContext, useMemo} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {useServices} from '../services/ServicesContext.js';
import {createMinuteCounter} from '../store/createMinuteCounter.js';
import {useStoreApi} from '../store/StoreContext.js';

const ReportInputContext = createContext(() => {});

/** Returns the function that reports typing or speech to the enclosing timer. */
export function useReportInput() {
  return useContext(ReportInputContext);
}

/** Counts foreground time on its screen toward the daily goal, and toward lessonId if given. */
const LearningTimer = ({lessonId, children}) => {
  const store = useStoreApi();
  const {audioPlayer} = useServices();
  const counter = useMemo(
    () => createMinuteCounter(store, lessonId),
    [store, lessonId],
  );

  useFocusEffect(
    useCallback(() => {
      if (AppState.currentState !== 'background') {
        counter.start();
      }
      const unsubscribeFromPlayback = audioPlayer.playbackStore.subscribe(
        counter.reportInput,
      );
      const subscription = AppState.addEventListener('change', appState =>
        appState === 'active' ? counter.start() : counter.stop(),
      );
      return () => {
        subscription.remove();
        unsubscribeFromPlayback();
        counter.stop();
      };
    }, [audioPlayer, counter]),
  );

  // Observes every touch without becoming the responder.
  const handleTouchCapture = () => {
    counter.reportInput();
    return false;
  };

  return (
    <ReportInputContext value={counter.reportInput}>
      <View
        style={styles.area}
        onStartShouldSetResponderCapture={handleTouchCapture}>
        {children}
      </View>
    </ReportInputContext>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1},
});

export default LearningTimer;
