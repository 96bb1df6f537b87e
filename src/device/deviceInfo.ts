export interface DeviceInfo {
  os: 'ios' | 'android';
  /** For example "18.4.1" on iOS. */
  osVersion: string;
  appVersion: string;
  /** BCP 47 language tag. */
  locale: string;
  distanceUnit: 'mile' | 'kilometer';
}
