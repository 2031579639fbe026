import {loadAsync as loadFonts} from 'expo-font';
import {Dimensions} from 'react-native';
import {createFakeHandwriting} from '../test/fakes/FakeHandwriting.js';
import {BROWSER_FONTS} from './browserFonts.js';
import {emulateFontScale} from './browserFontScale.js';
import {useDevStore} from './devStore.js';
import {createFakeMicrophone} from './FakeMicrophone.js';
import {createFakeSpeechRecognizer} from './FakeSpeechRecognizer.js';
import {applyScenario} from './seeds/scenarios.js';

const MIN_TABLET_SIDE = 700;
// expo-audio's browser player leaves these rejections of play() unhandled.
const PLAYBACK_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

/** Stand-ins for the capabilities that a browser lacks. */
export function createBrowserServices() {
  const {width, height} = Dimensions.get('window');
  return {
    microphone: createFakeMicrophone(),
    speechRecognizer: createFakeSpeechRecognizer(),
    handwritingRecognizer: createFakeHandwriting(),
    device: {
      isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
      openSystemSettings: () =>
        useDevStore.setState({isPermissionDenied: false}),
    },
  };
}

/** Applies the address's query (see docs/development.md) and exposes devTools to tests. */
export async function prepareBrowserPreview(services) {
  globalThis.devTools = {services, devStore: useDevStore};
  window.addEventListener(
    'unhandledrejection',
    event => {
      if (
        PLAYBACK_ERROR_NAMES.includes(event.reason?.name) &&
        event.reason.message.includes('play()')
      ) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    {capture: true},
  );

  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  useDevStore.setState({
    isOffline: query.network === 'offline',
    isPermissionDenied: query.permission === 'denied',
    areToolsHidden: query.tools === 'hidden',
  });
  await loadFonts(BROWSER_FONTS);
  if (query.fontScale) {
    emulateFontScale(Number(query.fontScale));
  }
  if (query.scenario) {
    await applyScenario(services, query);
    // A reload then continues from the stored records.
    const url = new URL(window.location.href);
    url.searchParams.delete('scenario');
    window.history.replaceState(null, '', url);
  }
}
