import {DeviceType, deviceType} from 'expo-device';
import {Linking} from 'react-native';

export function createDevice() {
  return {
    isTablet: deviceType === DeviceType.TABLET,
    openSystemSettings: () => Linking.openSettings(),
  };
}
