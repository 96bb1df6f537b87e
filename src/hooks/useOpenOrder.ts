import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

/** Returns a function that opens Order detail. A double tap opens it once. */
export function useOpenOrder(): (orderId: string) => void {
  const router = useRouter();
  return useCallback(
    (orderId) => {
      Keyboard.dismiss();
      router.navigate({ pathname: '/order/[id]', params: { id: orderId } });
    },
    [router],
  );
}
