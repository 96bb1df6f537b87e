import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  title: string;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardDialog({ title, onDiscard, onClose }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      icon="delete-outline"
      severity="danger"
      title={title}
      body="It hasn’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
