import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Leads an unknown link to Route. Without a session, this group's guard leads it to Sign-in. */
export default function UnknownLinkRoute() {
  const router = useRouter();
  // `Redirect` would stack a second Route on top of the one that is already open.
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}
