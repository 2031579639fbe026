import Constants from 'expo-constants';
import {Platform} from 'react-native';

const DEV_SERVER_PORT = 8787;

/** Returns the address of dev/server.js, which runs on the Metro host. */
export function getDevCoachUrl() {
  if (Platform.OS === 'web') {
    const {hostname, search} = window.location;
    return (
      new URLSearchParams(search).get('coachUrl') ??
      `http://${hostname}:${DEV_SERVER_PORT}`
    );
  }
  const metroHost = Constants.expoConfig?.hostUri ?? 'localhost';
  return `http://${new URL(`http://${metroHost}`).hostname}:${DEV_SERVER_PORT}`;
}
