import { router, type ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/core/Button';
import { MessageScreen } from '@/components/core/MessageScreen';
import { UiProvider } from '@/components/core/UiProvider';

/** Replaces the root layout after a render error, so it mounts its own providers. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  function returnToRoute(): void {
    // `retry` alone reopens the launch URL, which can be the screen that failed.
    router.replace('/');
    void retry();
  }

  return (
    <UiProvider>
      <MessageScreen
        icon="build"
        title="Something went wrong"
        body="Everything you saved is still on this phone."
      >
        <Button label="Back to Route" icon="refresh" onPress={returnToRoute} />
      </MessageScreen>
    </UiProvider>
  );
}
