import { AppState, Platform } from 'react-native';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
  /** Android only: calls `listener` when a window above the app, such as Quick Settings, closes. */
  onWindowFocus(listener: () => void): () => void;
}

export const expoAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  onWindowFocus(listener) {
    if (Platform.OS !== 'android') return () => {};
    const subscription = AppState.addEventListener('focus', listener);
    return () => subscription.remove();
  },
};
