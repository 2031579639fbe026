import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import App from './App.js';
import {createAudioPlayer} from './src/services/audioPlayer.js';
import {createDevice} from './src/services/device.js';
import {createNetworkMonitor} from './src/services/networkMonitor.js';
import {createSpeechRecognizer} from './src/services/speech/speechRecognizer.js';

const services = {
  storage: AsyncStorage,
  audioPlayer: createAudioPlayer(),
  speechRecognizer: createSpeechRecognizer(),
  networkMonitor: createNetworkMonitor(),
  device: createDevice(),
};

registerRootComponent(() => <App services={services} />);
