import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../../services/ServicesContext.js';
import {useStoreApi} from '../../../store/StoreContext.js';
import {createChatController} from './createChatController.js';

/** Starts the chat on mount, and pauses it when the learner leaves the screen. */
export function useChatController(caseId) {
  const navigation = useNavigation();
  const services = useServices();
  const store = useStoreApi();
  const [controller] = useState(() =>
    createChatController({services, store, caseId}),
  );

  useEffect(() => {
    controller.startChat();
    return controller.cancelRequest;
  }, [controller]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        store.getState().pauseCoachSession(caseId),
      ),
    [caseId, navigation, store],
  );

  // The learner may return from the Paywall with a restored plan.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (
          controller.statusStore.getState().problem?.kind === 'planInactive'
        ) {
          controller.retryRequest();
        }
      }),
    [controller, navigation],
  );

  return controller;
}
