import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

export default function NotFoundRoute() {
  const router = useRouter();
  // `Redirect` would stack a second Route on top of one that is already open.
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}
