import {useEffect, useState} from 'react';
import AppText from '../../components/AppText.js';
import ProgressRing from '../../components/ProgressRing.js';
import {formatCount} from '../../domain/text/formatText.js';

export const SESSION_SECONDS = 60;

const WARNING_SECONDS = 10;
const TICK_INTERVAL_MS = 200;

/** Reads the clock on each tick, so that a blocked thread cannot stretch the minute. */
function useRemainingSeconds(startTime) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (startTime !== null) {
      const timer = setInterval(
        () => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000)),
        TICK_INTERVAL_MS,
      );
      return () => {
        clearInterval(timer);
        setElapsedSeconds(0);
      };
    }
  }, [startTime]);
  return Math.min(
    SESSION_SECONDS,
    Math.max(0, SESSION_SECONDS - elapsedSeconds),
  );
}

/** Counts down from startTime, and stands still while that is null. */
const Countdown = ({startTime, size, onEnd}) => {
  const remainingSeconds = useRemainingSeconds(startTime);
  useEffect(() => {
    if (remainingSeconds === 0) {
      onEnd();
    }
  }, [remainingSeconds, onEnd]);

  return (
    <ProgressRing
      progress={remainingSeconds / SESSION_SECONDS}
      label={`${formatCount(remainingSeconds, 'second')} left`}
      size={size}
      thickness={size / 12}
      color={remainingSeconds <= WARNING_SECONDS ? 'accent' : 'primary'}
      trackColor="inverseOverlay">
      <AppText variant="display" color="onInverse" allowFontScaling={false}>
        {remainingSeconds}
      </AppText>
      <AppText
        variant="small"
        color="onInverseSecondary"
        allowFontScaling={false}>
        {remainingSeconds === 1 ? 'second' : 'seconds'}
      </AppText>
    </ProgressRing>
  );
};

export default Countdown;
