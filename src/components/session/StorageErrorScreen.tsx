import { useState } from 'react';

import { archiveCorruptQueue, restoreSession } from '@/actions/signIn';
import { logOut } from '@/actions/signOut';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { ErrorText } from '@/components/core/ErrorText';
import { MessageScreen } from '@/components/core/MessageScreen';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

const READ_FAILURE_TEXT = {
  title: 'Can’t open your saved work',
  body: 'Nothing has been deleted. Check your phone’s free space, or restart it, then try again.',
};
const CORRUPT_QUEUE_TEXT = {
  title: 'Can’t read your unsent work',
  body: 'The work waiting on this phone is damaged. Everything already sent is safe with dispatch.',
};

export function StorageErrorScreen({ isQueueCorrupt }: { isQueueCorrupt: boolean }) {
  const services = useServices();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const logOutAction = useAction(() => logOut(services));
  const retryAction = useAction(async () => {
    setHasRetryFailed(false);
    await restoreSession(services);
    setHasRetryFailed(services.sessionStore.getState().status === 'storageError');
  });

  return (
    <MessageScreen
      icon="sd-card-alert"
      tone="danger"
      {...(isQueueCorrupt ? CORRUPT_QUEUE_TEXT : READ_FAILURE_TEXT)}
    >
      {hasRetryFailed && <ErrorText message="It still can’t be read." />}
      <Button
        label="Try again"
        icon="refresh"
        isLoading={retryAction.isPending}
        onPress={retryAction.run}
      />
      {isQueueCorrupt && (
        <Button
          label="Continue without it"
          variant="secondary"
          onPress={() => setIsConfirmingArchive(true)}
        />
      )}
      <Button
        label="Log out"
        variant="plain"
        isLoading={logOutAction.isPending}
        onPress={logOutAction.run}
      />
      {isConfirmingArchive && (
        <ConfirmDialog
          icon="warning"
          severity="danger"
          title="Continue without your unsent work?"
          body="Notes, photos, signatures and finished orders that were waiting won’t reach dispatch. Check your route for stops that you need to record again."
          confirmLabel="Continue"
          onConfirm={() => archiveCorruptQueue(services)}
          onClose={() => setIsConfirmingArchive(false)}
        />
      )}
    </MessageScreen>
  );
}
