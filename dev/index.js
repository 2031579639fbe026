import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {createAudioPlayer} from '../src/services/audioPlayer.js';
import {createCoachClient} from '../src/services/coach/coachClient.js';
import {createDevice} from '../src/services/device.js';
import {createHandwritingService} from '../src/services/HandwritingService.js';
import {createMicrophone} from '../src/services/microphone.js';
import {createNetworkMonitor} from '../src/services/networkMonitor.js';
import {createSpeechRecognizer} from '../src/services/speech/speechRecognizer.js';
import {
  createBrowserServices,
  prepareBrowserPreview,
} from './browserPreview.js';
import DevRoot from './DevRoot.js';
import {addNetworkOverride, addPermissionOverride} from './deviceOverrides.js';
import {createFakeBilling} from './FakeBilling.js';
import {getDevCoachUrl} from './getDevCoachUrl.js';

const isBrowser = Platform.OS === 'web';

const createPhoneServices = () => ({
  microphone: createMicrophone(),
  speechRecognizer: createSpeechRecognizer(),
  handwritingRecognizer: createHandwritingService(),
  device: createDevice(),
});

const deviceServices = isBrowser
  ? createBrowserServices()
  : createPhoneServices();

const services = {
  ...deviceServices,
  microphone: addPermissionOverride(deviceServices.microphone),
  speechRecognizer: addPermissionOverride(deviceServices.speechRecognizer),
  storage: AsyncStorage,
  audioPlayer: createAudioPlayer(),
  billing: createFakeBilling(AsyncStorage),
  coachClient: createCoachClient({baseUrl: getDevCoachUrl()}),
  networkMonitor: addNetworkOverride(createNetworkMonitor()),
};

const preparation = isBrowser
  ? prepareBrowserPreview(services)
  : Promise.resolve();

registerRootComponent(() => (
  <DevRoot services={services} preparation={preparation} />
));
