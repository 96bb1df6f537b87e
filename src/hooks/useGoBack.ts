import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen: back, or to Route when there is no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
