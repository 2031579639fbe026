import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../../services/ServicesContext.js';

/** requestPermission resolves to whether it was granted; isDenied follows a refusal. */
export function useMicrophonePermission() {
  const {microphone} = useServices();
  const [isDenied, setIsDenied] = useState(false);

  // The learner may have granted the permission in the system settings.
  useEffect(() => {
    if (isDenied) {
      const subscription = AppState.addEventListener('change', async () =>
        setIsDenied((await microphone.getPermission()) !== 'granted'),
      );
      return () => subscription.remove();
    }
  }, [isDenied, microphone]);

  async function requestPermission() {
    const isGranted = (await microphone.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    return isGranted;
  }

  return {isDenied, requestPermission};
}
