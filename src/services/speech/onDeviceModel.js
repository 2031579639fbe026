import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {Platform} from 'react-native';

export const LOCALE = 'en-US';

const ANDROID_13_API_LEVEL = 33;
const QUERY_TIMEOUT_MS = 1500;

/** Android 12 and below have neither continuous nor on-device recognition. */
export function isLegacyAndroid() {
  return Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
}

/** Resolves to null if the recognition service rejects the query or never answers. */
function querySupportedLocales() {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, QUERY_TIMEOUT_MS, null);
    nativeModule
      .getSupportedLocales({})
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to "installed", "downloadable", "unsupported" or "unknown" for LOCALE. */
export async function getModelState() {
  // On iOS supportsOnDeviceRecognition() describes the system locale, not LOCALE.
  if (Platform.OS === 'ios') {
    return 'unknown';
  }
  if (isLegacyAndroid() || !nativeModule.supportsOnDeviceRecognition()) {
    return 'unsupported';
  }
  const support = await querySupportedLocales();
  if (!support) {
    return 'unknown';
  }
  if (support.installedLocales.includes(LOCALE)) {
    return 'installed';
  }
  return support.locales.includes(LOCALE) ? 'downloadable' : 'unsupported';
}

export function requestModelDownload() {
  nativeModule
    .androidTriggerOfflineModelDownload({locale: LOCALE})
    .catch(error =>
      console.warn(
        `androidTriggerOfflineModelDownload failed: ${error.message}`,
      ),
    );
}
