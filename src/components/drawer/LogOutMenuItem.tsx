import { useState } from 'react';

import { logOut } from '@/actions/signOut';
import { LogOutDialog } from '@/components/session/LogOutDialog';
import { useAction } from '@/hooks/useAction';
import { useDriverState } from '@/hooks/useDriver';
import { useServices } from '@/hooks/useServices';
import { selectUnsentOpCount } from '@/store/selectors';

import { DrawerMenuItem } from './DrawerMenuItem';

export function LogOutMenuItem() {
  const services = useServices();
  // Offline, an accidental tap would lock the driver out of the route until the signal returns.
  const needsConfirmation = useDriverState(
    (state) => selectUnsentOpCount(state) > 0 || !state.isOnline,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const logOutAction = useAction(() => logOut(services));

  return (
    <>
      <DrawerMenuItem
        icon="logout"
        label="Log out"
        color="dangerText"
        isLoading={logOutAction.isPending}
        onPress={needsConfirmation ? () => setIsConfirming(true) : logOutAction.run}
      />
      {isConfirming && <LogOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
