import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import App from './App.js';
import {getCoachUrl} from './src/config/coachUrl.js';
import {createAudioPlayer} from './src/services/audioPlayer.js';
import {createBillingService} from './src/services/billing/BillingService.js';
import {createCoachClient} from './src/services/coach/coachClient.js';
import {createDevice} from './src/services/device.js';
import {createHandwritingService} from './src/services/HandwritingService.js';
import {createMicrophone} from './src/services/microphone.js';
import {createNetworkMonitor} from './src/services/networkMonitor.js';
import {createSpeechRecognizer} from './src/services/speech/speechRecognizer.js';

const services = {
  storage: AsyncStorage,
  audioPlayer: createAudioPlayer(),
  microphone: createMicrophone(),
  speechRecognizer: createSpeechRecognizer(),
  handwritingRecognizer: createHandwritingService(),
  billing: createBillingService(),
  coachClient: createCoachClient({baseUrl: getCoachUrl()}),
  networkMonitor: createNetworkMonitor(),
  device: createDevice(),
};

registerRootComponent(() => <App services={services} />);
