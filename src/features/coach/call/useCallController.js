import {useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useReportInput} from '../../../components/LearningTimer.js';
import {useStopOnLeave} from '../../../components/useStopOnLeave.js';
import {getLevel} from '../../../domain/coachPcm.js';
import {useServices} from '../../../services/ServicesContext.js';
import {useIsOnline} from '../../../services/useIsOnline.js';
import {useStoreApi} from '../../../store/StoreContext.js';
import {createCallController} from './createCallController.js';

/** Starts the call on mount, and closes it on leaving, backgrounding or network loss. */
export function useCallController(caseId) {
  const services = useServices();
  const store = useStoreApi();
  const reportInput = useReportInput();
  const isOnline = useIsOnline();
  const level = useSharedValue(0);
  const [controller] = useState(() =>
    createCallController({
      services,
      store,
      caseId,
      onAudioFrame(samples) {
        level.set(getLevel(samples));
        reportInput();
      },
    }),
  );

  useEffect(() => {
    controller.startCall();
  }, [controller]);
  useStopOnLeave(controller.disconnectCall);
  useEffect(() => {
    if (!isOnline) {
      controller.disconnectCall();
    }
  }, [controller, isOnline]);

  return {controller, level};
}
