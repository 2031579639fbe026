import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCoachUrl} from '../config/coachUrl.js';
import {createAudioPlayer} from './audioPlayer.js';
import {createBillingService} from './billing/BillingService.js';
import {createCoachClient} from './coach/coachClient.js';
import {createDevice} from './device.js';
import {createHandwritingService} from './HandwritingService.js';
import {createMicrophone} from './microphone.js';
import {createNetworkMonitor} from './networkMonitor.js';
import {createSpeechRecognizer} from './speech/speechRecognizer.js';

/** Returns a phone's services. Those that Home does not use are created at their first read. */
export function createDeviceServices() {
  const cache = {};
  return {
    storage: AsyncStorage,
    device: createDevice(),
    // The audio mode and the network state are asynchronous, and must precede their first use.
    audioPlayer: createAudioPlayer(),
    networkMonitor: createNetworkMonitor(),

    get microphone() {
      return (cache.microphone ??= createMicrophone());
    },
    get speechRecognizer() {
      return (cache.speechRecognizer ??= createSpeechRecognizer());
    },
    get handwritingRecognizer() {
      return (cache.handwritingRecognizer ??= createHandwritingService());
    },
    get billing() {
      return (cache.billing ??= createBillingService());
    },
    get coachClient() {
      return (cache.coachClient ??= createCoachClient({
        baseUrl: getCoachUrl(),
      }));
    },
  };
}
