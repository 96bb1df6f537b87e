import { requestNotificationPermission } from '@/actions/notificationPermission';
import { Button } from '@/components/core/Button';
import { Section } from '@/components/core/Section';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';

import { StatusCard } from './StatusCard';

export function NotificationSettings() {
  const driver = useDriver();
  const permission = useDriverState((state) => state.notificationPermission);
  // The system prompts only once. After a denial, only its settings can grant the permission.
  const isDenied = permission === 'denied';
  const enableAction = useAction(() =>
    isDenied ? driver.device.links.openSystemSettings() : requestNotificationPermission(driver),
  );
  if (permission === null) return null;

  return (
    <Section caption="Notifications">
      {permission === 'granted' ? (
        <StatusCard
          icon="notifications-active"
          tone="success"
          title="Notifications are on"
          subtitle="You’re told when dispatch changes your route."
        />
      ) : (
        <StatusCard
          icon="notifications-off"
          tone="warning"
          title="Notifications are off"
          subtitle="You won’t hear about route changes while you’re in another app."
        >
          <Button
            label={isDenied ? 'Turn on in phone settings' : 'Turn on notifications'}
            variant="tinted"
            onPress={enableAction.run}
          />
        </StatusCard>
      )}
    </Section>
  );
}
