import { logOut } from '@/actions/signOut';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/core/ConfirmDialog';
import { OfflineBanner } from '@/components/core/OfflineBanner';
import { useDriverState } from '@/hooks/useDriver';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/format';
import { selectUnsentOpCount } from '@/store/selectors';

export function LogOutDialog(dialogProps: Pick<ConfirmDialogProps, 'Container' | 'onClose'>) {
  const services = useServices();
  const unsentOpCount = useDriverState(selectUnsentOpCount);
  const isOnline = useDriverState((state) => state.isOnline);
  const hasUnsentOps = unsentOpCount > 0;

  return (
    <ConfirmDialog
      icon="logout"
      severity="danger"
      title={
        hasUnsentOps ? `Log out with ${formatCount(unsentOpCount, 'item')} not sent?` : 'Log out?'
      }
      body={
        hasUnsentOps
          ? 'Your unsent work stays on this phone. Dispatch won’t get it until you sign in here again.'
          : 'Dispatch has all of your work.'
      }
      confirmLabel="Log out"
      onConfirm={() => logOut(services)}
      {...dialogProps}
    >
      {!isOnline && <OfflineBanner body="You’ll need a connection to sign in again." />}
    </ConfirmDialog>
  );
}
