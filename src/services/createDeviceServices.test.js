import {getStoreBillingModule} from '../../modules/store-billing/index.js';
import {createTestServices} from '../../test/createTestServices.js';
import {createDeviceServices} from './createDeviceServices.js';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({addListener() {}}),
  setAudioModeAsync() {},
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({}),
}));
jest.mock('../../modules/store-billing/index.js', () => ({
  getStoreBillingModule: jest.fn(),
}));

test.each(Object.keys(createTestServices()))(
  '%s is the same object at every read',
  name => {
    const services = createDeviceServices();

    const service = services[name];

    expect(service).toEqual(expect.any(Object));
    expect(services[name]).toBe(service);
  },
);

test('the native billing module does not load before billing is read', () => {
  getStoreBillingModule.mockClear();

  createDeviceServices();

  expect(getStoreBillingModule).not.toHaveBeenCalled();
});
