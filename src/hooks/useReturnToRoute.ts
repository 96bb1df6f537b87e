import { useRouter } from 'expo-router';

import { useShowToast } from './useShowToast';

/** Returns a function that leaves an order after its outcome, and confirms that in a toast. */
export function useReturnToRoute(): (confirmation: string) => void {
  const router = useRouter();
  const showToast = useShowToast();

  return (confirmation) => {
    router.dismissTo('/');
    showToast({ tone: 'success', title: confirmation });
  };
}
