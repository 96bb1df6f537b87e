import { AppState } from 'react-native';

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` each time the app enters the foreground. Returns the unsubscribe function. */
  onForeground(listener: () => void): () => void;
}

export const expoAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
