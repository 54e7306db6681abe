import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps terminates an Android app that was built without a key as soon as a map mounts. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}
