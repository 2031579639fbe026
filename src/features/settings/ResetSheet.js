import {useRef, useState} from 'react';
import AppText from '../../components/AppText.js';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import Notice from '../../components/Notice.js';
import {useAppStore} from '../../store/StoreContext.js';

const ResetSheet = ({onClose}) => {
  const resetProgress = useAppStore(state => state.resetProgress);
  const [hasFailed, setHasFailed] = useState(false);
  const isResettingRef = useRef(false);

  // On success the app returns to onboarding, which unmounts this sheet.
  const confirmReset = async () => {
    if (isResettingRef.current) {
      return;
    }
    isResettingRef.current = true;
    try {
      await resetProgress();
    } catch {
      isResettingRef.current = false;
      setHasFailed(true);
    }
  };

  return (
    <BottomSheet title="Reset all progress?" onClose={onClose}>
      <AppText>
        This deletes your answers, words, streak, achievements, coach results
        and settings. You can’t undo it.
      </AppText>
      <AppText>If you have a paid plan, you keep it.</AppText>
      {hasFailed && (
        <Notice
          tone="error"
          icon="triangle-alert"
          title="We couldn’t reset your progress"
          message="Nothing was deleted. Free some space on your device and try again."
        />
      )}
      <Button
        variant="danger"
        label="Delete my progress"
        onPress={confirmReset}
      />
      <Button variant="secondary" label="Keep my progress" onPress={onClose} />
    </BottomSheet>
  );
};

export default ResetSheet;
