import { useAction, type ActionState } from './useAction';
import { useDriver } from './useDriver';
import { useShowToast } from './useShowToast';

/** Pulls the route at the driver's request, and reports a failure in a toast. */
export function useRefreshRoute(): ActionState<[]> {
  const { store, sync } = useDriver();
  const showToast = useShowToast();

  return useAction(async () => {
    try {
      await sync.pullOrders();
    } catch (error) {
      if (store.getState().isOnline) throw error;
      showToast({
        tone: 'warning',
        icon: 'cloud-off',
        title: 'You’re offline',
        body: 'Your route will update when you’re back in range.',
      });
    }
  });
}
