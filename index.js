import {registerRootComponent} from 'expo';
import App from './App.js';
import {createDeviceServices} from './src/services/createDeviceServices.js';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
