import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface DeviceInfo {
  os: 'ios' | 'android';
  /** For example "18.4.1" on iOS. The API level on Android. */
  osVersion: string;
  appVersion: string;
  /** BCP 47 language tag. */
  locale: string;
  distanceUnit: 'mile' | 'kilometer';
}

export function readDeviceInfo(): DeviceInfo {
  const [{ languageTag, measurementSystem }] = getLocales();
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: String(Platform.Version),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    locale: languageTag,
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mile' : 'kilometer',
  };
}
