import * as Linking from 'expo-linking';

export interface Links {
  /** Whether an installed app handles `url`. Never rejects. */
  canOpenUrl(url: string): Promise<boolean>;
  /** Resolves to false when no app opened `url`. Never rejects. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}

export const expoLinks: Links = {
  // iOS rejects for a scheme that LSApplicationQueriesSchemes does not list.
  canOpenUrl: (url) => Linking.canOpenURL(url).catch(() => false),
  openUrl: (url) => Linking.openURL(url).catch(() => false),
  openSystemSettings: () => Linking.openSettings(),
};
