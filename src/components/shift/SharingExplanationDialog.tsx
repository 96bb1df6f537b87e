import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { Text } from '@/components/core/Text';
import { useDriver, useDriverState } from '@/hooks/useDriver';

/** What each system calls the background location permission. */
export const BACKGROUND_ACCESS_LABELS = { ios: 'Always', android: 'Allow all the time' };

interface SharingExplanationDialogProps {
  onContinue: () => void;
  onClose: () => void;
}

/** Comes before the system's permission prompts. */
export function SharingExplanationDialog({ onContinue, onClose }: SharingExplanationDialogProps) {
  const accessLabel = BACKGROUND_ACCESS_LABELS[useDriver().device.info.os];
  const tenantName = useDriverState((state) => state.session.tenant.name);
  return (
    <ConfirmDialog
      icon="share-location"
      title="Share your location on the clock"
      body={`Curbline sends your location to ${tenantName}, even when the app is closed, so dispatch and the customers you text can follow the delivery. It stops when you go off the clock.`}
      confirmLabel="Continue"
      cancelLabel="Not now"
      onConfirm={onContinue}
      onClose={onClose}
    >
      <Text color="textSecondary">
        When your phone asks, allow location, then choose <Text weight="bold">{accessLabel}</Text>.
        Allow notifications too, so you can stop sharing from any app.
      </Text>
    </ConfirmDialog>
  );
}
